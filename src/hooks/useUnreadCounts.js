import { useMemo } from 'react';
import { summarizeUnreadMessages } from '../../domain/unreadCounts.js';
import { buildRecentReadMarksQuery, buildUnreadCountsQuery } from '../services/queries/messages.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useSession } from './useSession.js';

function applyReadMarks(unreadCount, readMarks) {
  const readMark = readMarks?.find(({ id }) => id === unreadCount.id);
  return {
    ...unreadCount,
    ...summarizeUnreadMessages(unreadCount.unreadMessages, readMark?.lastReadAt),
    isMuted: readMark?.isMuted ?? unreadCount.isMuted,
  };
}

/**
 * Returns the unread count of each stream that has one. The latest read marks are applied on the
 * device too, so a badge clears without waiting for the server's trigger.
 */
export function useUnreadCounts() {
  const { userId } = useSession();
  const unreadCounts = useLiveQuery(buildUnreadCountsQuery(userId)).data;
  const readMarks = useLiveQuery(buildRecentReadMarksQuery(userId)).data;

  return useMemo(
    () =>
      (unreadCounts ?? [])
        .map((unreadCount) => applyReadMarks(unreadCount, readMarks))
        .filter(({ count }) => count > 0),
    [unreadCounts, readMarks],
  );
}
