import { useEffect } from 'react';
import { useIsInForeground } from '../../hooks/useIsInForeground.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useNewEventCount } from '../../hooks/useNewEventCount.js';
import { useServices } from '../../hooks/useServices.js';
import { useUnreadMessageCount } from '../../hooks/useUnreadMessageCount.js';
import { buildUnreadCountsQuery } from '../../services/queries/messages.js';

/** Keeps the app icon's badge at the sum of the Messages and Inbox tab badges. */
export default function AppBadgeUpdater({ userId }) {
  const { pushGateway } = useServices();
  const isInForeground = useIsInForeground();
  const unreadCountsStatus = useLiveQuery(buildUnreadCountsQuery(userId)).status;
  const unreadMessageCount = useUnreadMessageCount();
  const newEventCount = useNewEventCount();
  // On Android, a zero that only means "not loaded" would dismiss every notification.
  const areCountsKnown = unreadCountsStatus === 'ready' && newEventCount !== undefined;

  // In the background, pushes set the badge.
  useEffect(() => {
    if (areCountsKnown && isInForeground) pushGateway.setBadge(unreadMessageCount + newEventCount);
  }, [areCountsKnown, isInForeground, newEventCount, pushGateway, unreadMessageCount]);

  return null;
}
