import { useEffect, useState } from 'react';
import { useInitialReadState } from './useInitialReadState.js';
import { useAnchoredRange, useLatestRange } from './useMessagePages.js';

/**
 * Returns the range of a stream to show: the latest one, or the one around the read mark if the
 * unread messages exceed a page. `showLatest` leaves the latter. `firstUnreadId` stays fixed for
 * the visit once it is found.
 */
export function useMessageRange(stream) {
  const { readTime, wasUnread } = useInitialReadState(stream);
  // `initial`, `anchored`, or `latest` once the user has asked for the latest messages.
  const [position, setPosition] = useState('initial');
  const [firstUnreadId, setFirstUnreadId] = useState(null);
  const latestRange = useLatestRange(stream);
  const anchoredRange = useAnchoredRange(stream, position === 'anchored' ? readTime : null);
  const range = anchoredRange ?? latestRange;

  const unreadMessage = firstUnreadId === null && range.messages.find(wasUnread);
  if (unreadMessage) {
    const reachesReadTime = !range.olderResult.hasMore || range.messages[0].createdAt <= readTime;
    if (reachesReadTime) setFirstUnreadId(unreadMessage.id);
    else if (position === 'initial') setPosition('anchored');
  }

  // A page after the read mark can hold only the user's own messages and deleted ones.
  const needsNewerPage = Boolean(anchoredRange) && firstUnreadId === null;
  const loadNewerPage = anchoredRange?.newerResult.loadMore;
  useEffect(() => {
    if (needsNewerPage) loadNewerPage();
  }, [loadNewerPage, needsNewerPage]);

  return {
    ...range,
    latestMessages: latestRange.messages,
    firstUnreadId,
    isReadMarkLoaded: readTime !== null,
    showLatest: () => setPosition('latest'),
  };
}
