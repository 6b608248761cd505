import { getLatestUnreadTime } from '../../domain/unreadCounts.js';
import { markStreamRead } from '../services/readMarks.js';
import { useOnlineAction } from './useOnlineAction.js';
import { useServices } from './useServices.js';
import { useSession } from './useSession.js';

/** Returns `markAllRead(unreadCounts)`, for entries of useUnreadCounts. */
export function useMarkAllRead() {
  const services = useServices();
  const { userId } = useSession();

  function markCountRead(unreadCount) {
    const { conversationId, threadMessageId } = unreadCount;
    // A stored `time` is rounded down to the millisecond.
    const messageTime = getLatestUnreadTime(unreadCount) + 1;
    return markStreamRead(services, { userId, conversationId, threadMessageId, messageTime });
  }

  const [markAllRead] = useOnlineAction((unreadCounts) =>
    Promise.all(unreadCounts.map(markCountRead)),
  );
  return markAllRead;
}
