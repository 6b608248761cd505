import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { getStreamId } from '../../domain/conversations.js';
import { buildReadMarkQuery } from '../services/queries/messages.js';
import { markStreamRead } from '../services/readMarks.js';
import { useIsInForeground } from './useIsInForeground.js';
import { useLiveQuery } from './useLiveQuery.js';
import { useServices } from './useServices.js';
import { useSession } from './useSession.js';

/** Marks a stream's `messages` read for as long as its screen is in front of the user. */
export function useReadMarking({ conversationId, threadMessageId }, messages) {
  const services = useServices();
  const { userId } = useSession();
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const readMark = useLiveQuery(
    buildReadMarkQuery(userId, getStreamId({ conversationId, threadMessageId })),
  );
  // A denied write rolls the mark back, which must not start another write.
  const writtenTimeRef = useRef(0);

  const messageTime = messages.findLast(({ authorId }) => authorId !== userId)?.createdAt;
  const hasUnreadMessage =
    readMark.status !== 'loading' && messageTime > (readMark.data?.lastReadAt ?? 0);
  const shouldMarkRead = hasUnreadMessage && isFocused && isInForeground;

  useEffect(() => {
    if (!shouldMarkRead || messageTime <= writtenTimeRef.current) return;
    writtenTimeRef.current = messageTime;
    markStreamRead(services, { userId, conversationId, threadMessageId, messageTime });
  }, [conversationId, messageTime, services, shouldMarkRead, threadMessageId, userId]);
}
