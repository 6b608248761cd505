import { useEffect, useMemo } from 'react';
import { groupReactions } from '../../domain/reactions.js';
import { buildMessageReactionsQuery, buildReactionsQuery } from '../services/queries/messages.js';
import { useLiveQuery } from './useLiveQuery.js';
import { usePagedQuery } from './usePagedQuery.js';

const PAGE_SIZE = 100;

/**
 * Returns reaction groups by message id: those of a stream, back to the message created at
 * `oldestTime`, and those of its parent message.
 */
export function useReactions({ conversationId, threadMessageId }, oldestTime) {
  const { data: reactions, loadMore } = usePagedQuery(
    buildReactionsQuery(conversationId, threadMessageId),
    PAGE_SIZE,
  );
  const parentReactions = useLiveQuery(
    threadMessageId && buildMessageReactionsQuery(conversationId, threadMessageId),
  ).data;
  const mayBeIncomplete = reactions?.at(-1)?.messageTime >= Math.floor(oldestTime);

  useEffect(() => {
    if (mayBeIncomplete) loadMore();
  }, [loadMore, mayBeIncomplete]);

  return useMemo(
    () => groupReactions([...(parentReactions ?? []), ...(reactions ?? [])]),
    [parentReactions, reactions],
  );
}
