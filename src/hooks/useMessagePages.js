import { useMemo } from 'react';
import {
  buildMessagesAfterQuery,
  buildMessagesQuery,
  buildMessagesUntilQuery,
} from '../services/queries/messages.js';
import { usePagedQuery } from './usePagedQuery.js';

// Both hooks return a range of a stream: its consecutive `messages`, oldest first, and the paged
// results that extend it, `olderResult` and (unless it always ends at the latest) `newerResult`.

export function useLatestRange({ conversationId, threadMessageId }) {
  const olderResult = usePagedQuery(buildMessagesQuery(conversationId, threadMessageId));
  const messages = useMemo(() => [...(olderResult.data ?? [])].reverse(), [olderResult.data]);
  return { messages, olderResult };
}

/** Returns the range around `anchorTime`, or null if that is null or the range has not loaded. */
export function useAnchoredRange({ conversationId, threadMessageId }, anchorTime) {
  const hasAnchor = anchorTime !== null;
  const olderResult = usePagedQuery(
    hasAnchor ? buildMessagesUntilQuery(conversationId, threadMessageId, anchorTime) : null,
  );
  const newerResult = usePagedQuery(
    hasAnchor ? buildMessagesAfterQuery(conversationId, threadMessageId, anchorTime) : null,
  );
  const olderMessages = olderResult.data;
  const newerMessages = newerResult.data;
  const messages = useMemo(
    () => olderMessages && newerMessages && [...olderMessages].reverse().concat(newerMessages),
    [newerMessages, olderMessages],
  );
  return messages ? { messages, olderResult, newerResult } : null;
}
