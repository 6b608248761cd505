import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { buildMessagesQuery } from '../services/queries/messages.js';
import { selectUnsentMessageEntries } from '../store/messageEntries.js';
import { usePagedQuery } from './usePagedQuery.js';

/** Unsent messages go last, in queue order, whatever the device's clock gave them as `createdAt`. */
function appendUnsentMessages(newestFirstMessages, unsentEntries) {
  const unsentMessages = unsentEntries
    .filter(({ operation }) => operation === 'create')
    .map(({ record }) => record);
  const sentMessages = newestFirstMessages.filter(
    (message) => !unsentMessages.some(({ id }) => id === message.id),
  );
  return [...sentMessages.reverse(), ...unsentMessages];
}

/** Returns a stream's paged `queryResult`, and its `messages` oldest first, unsent ones included. */
export function useMessages({ conversationId, threadMessageId }) {
  const queryResult = usePagedQuery(buildMessagesQuery(conversationId, threadMessageId));
  const unsentEntries = useSelector(selectUnsentMessageEntries);

  const messages = useMemo(() => {
    const streamEntries = unsentEntries.filter(
      ({ record }) =>
        record.conversationId === conversationId && record.replyToId === threadMessageId,
    );
    return appendUnsentMessages(queryResult.data ?? [], streamEntries);
  }, [conversationId, queryResult.data, threadMessageId, unsentEntries]);

  return { queryResult, messages };
}
