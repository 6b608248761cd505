import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { getTargetRoute, isTargetRoute } from '../navigation/targetRoutes.js';
import { useServices } from './useServices.js';

/**
 * Opens the target of a tapped notification, and hides an alert about the screen that is showing.
 * A tap while `userId` is null waits for the sign-in. Another user's notifications are ignored.
 */
export function useNotificationRouting(userId) {
  const { pushGateway } = useServices();
  const navigationContainer = use(NavigationContainerRefContext);

  useEffect(() => {
    if (!userId) return undefined;

    function shouldPresentAlert(notification) {
      return (
        notification.userId === userId &&
        !isTargetRoute(navigationContainer.getCurrentRoute(), notification.target)
      );
    }

    function openTarget(notification) {
      if (notification.userId !== userId) return;
      const { name, params } = getTargetRoute(notification.target);
      const tabName =
        notification.target.targetType === 'conversation' ? 'MessagesTab' : 'InboxTab';
      // `initial: false` keeps the tab's root beneath the target, so that Back leads there.
      navigationContainer.navigate(tabName, { screen: name, params, initial: false });
    }

    const unsubscribeFunctions = [
      pushGateway.onReceive(shouldPresentAlert),
      pushGateway.onTap(openTarget),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [navigationContainer, pushGateway, userId]);
}
