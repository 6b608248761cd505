import { useEffect, useState } from 'react';
import { getStreamId, parseConversationId } from '../../domain/conversations.js';
import { buildReadMarkQuery } from '../services/queries/messages.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useOwnMemberships } from './useOwnProjects.js';
import { useServices } from './useServices.js';
import { useSession } from './useSession.js';

// Bounds the reads of opening a conversation that has thousands of unread messages.
const MAX_SEARCHED_MESSAGES = 160;

/** Returns the time up to which the stream was read when it opened, or null until that is known. */
function useInitialReadTime(stream) {
  const { userId } = useSession();
  const { projectId } = parseConversationId(stream.conversationId);
  const memberships = useOwnMemberships();
  const readMark = useLiveQuery(buildReadMarkQuery(userId, getStreamId(stream)));
  const [readTime, setReadTime] = useState(null);

  if (readTime === null && readMark.status !== 'loading' && memberships.status !== 'loading') {
    const joinedAt = memberships.data?.find((entry) => entry.projectId === projectId)?.joinedAt;
    setReadTime(Math.max(readMark.data?.lastReadAt ?? 0, joinedAt ?? 0));
  }
  return readTime;
}

/**
 * Finds the first message that was unread when the stream opened, loading older pages to reach it.
 * `firstUnreadId` then stays fixed for the visit. `isReadMarkLoaded` is false before the search.
 */
export function useFirstUnreadId(stream, { queryResult, messages }) {
  const { userId } = useSession();
  const { clock } = useServices();
  const [openedTime] = useState(() => clock.getCurrentTime().getTime());
  const readTime = useInitialReadTime(stream);
  const [firstUnreadId, setFirstUnreadId] = useState(null);

  const isSearching = readTime !== null && firstUnreadId === null;
  const firstUnread =
    isSearching &&
    messages.find(
      ({ authorId, createdAt, isDeleted }) =>
        authorId !== userId && !isDeleted && createdAt > readTime && createdAt <= openedTime,
    );
  const needsOlderPage =
    Boolean(firstUnread) &&
    queryResult.hasMore &&
    messages[0].createdAt > readTime &&
    messages.length < MAX_SEARCHED_MESSAGES;
  if (firstUnread && !needsOlderPage) setFirstUnreadId(firstUnread.id);

  const { loadMore } = queryResult;
  useEffect(() => {
    if (needsOlderPage) loadMore();
  }, [loadMore, needsOlderPage]);

  return { firstUnreadId, isReadMarkLoaded: readTime !== null };
}
