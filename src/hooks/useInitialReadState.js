import { useState } from 'react';
import { getStreamId, parseConversationId } from '../../domain/conversations.js';
import { buildReadMarkQuery } from '../services/queries/messages.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useOwnMemberships } from './useOwnProjects.js';
import { useServices } from './useServices.js';
import { useSession } from './useSession.js';

/**
 * Returns the `readTime` up to which the stream was read when it opened (null until that is known),
 * and `wasUnread(message)`. Both ignore the read marks that this visit writes.
 */
export function useInitialReadState(stream) {
  const { userId } = useSession();
  const { clock } = useServices();
  const { projectId } = parseConversationId(stream.conversationId);
  const memberships = useOwnMemberships();
  const readMark = useLiveQuery(buildReadMarkQuery(userId, getStreamId(stream)));
  const [openedTime] = useState(() => clock.getCurrentTime().getTime());
  const [readTime, setReadTime] = useState(null);

  if (readTime === null && readMark.status !== 'loading' && memberships.status !== 'loading') {
    const joinedAt = memberships.data?.find((entry) => entry.projectId === projectId)?.joinedAt;
    setReadTime(Math.max(readMark.data?.lastReadAt ?? 0, joinedAt ?? 0));
  }

  function wasUnread({ authorId, createdAt, isDeleted }) {
    if (readTime === null || authorId === userId || isDeleted) return false;
    return createdAt > readTime && createdAt <= openedTime;
  }

  return { readTime, wasUnread };
}
