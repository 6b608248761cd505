import { useEffect } from 'react';
import { useNotificationRouting } from '../../hooks/useNotificationRouting.js';
import { usePushRegistration } from '../../hooks/usePushRegistration.js';
import { useServices } from '../../hooks/useServices.js';
import { useSession } from '../../hooks/useSession.js';
import AppBadgeUpdater from './AppBadgeUpdater.js';

/** Connects the push gateway to the session and to navigation. It draws nothing. */
export default function PushController() {
  const { pushGateway } = useServices();
  const userId = useSession()?.userId ?? null;
  usePushRegistration(userId);
  useNotificationRouting(userId);

  useEffect(() => {
    if (userId) return;
    pushGateway.setBadge(0);
    pushGateway.dismissNotifications();
  }, [pushGateway, userId]);

  return userId && <AppBadgeUpdater userId={userId} />;
}
