import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectUnsentMessageEntries } from '../store/messageEntries.js';
import { useMessageRange } from './useMessageRange.js';

/** Unsent messages go last, in queue order, whatever the device's clock gave them as `createdAt`. */
function appendUnsentMessages(messages, unsentEntries) {
  const unsentMessages = unsentEntries
    .filter(({ operation }) => operation === 'create')
    .map(({ record }) => record);
  const sentMessages = messages.filter(
    (message) => !unsentMessages.some(({ id }) => id === message.id),
  );
  return [...sentMessages, ...unsentMessages];
}

/** Like useMessageRange, with the stream's unsent messages at the end of `messages`. */
export function useMessages({ conversationId, threadMessageId }) {
  const range = useMessageRange({ conversationId, threadMessageId });
  const unsentEntries = useSelector(selectUnsentMessageEntries);

  const messages = useMemo(() => {
    const streamEntries = unsentEntries.filter(
      ({ record }) =>
        record.conversationId === conversationId && record.replyToId === threadMessageId,
    );
    return appendUnsentMessages(range.messages, streamEntries);
  }, [conversationId, range.messages, threadMessageId, unsentEntries]);

  return { ...range, messages };
}
