import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { getRouteDefinition } from '../navigation/routes/index.js';
import { getTargetRoute, isTargetRoute } from '../navigation/targetRoutes.js';
import { useServices } from './useServices.js';

function openTarget(navigationContainer, target) {
  const currentRoute = navigationContainer.getCurrentRoute();
  if (isTargetRoute(currentRoute, target)) return;

  const { name, params } = getTargetRoute(target);
  if (getRouteDefinition(currentRoute?.name)?.isDetail) {
    // `navigate` would replace an open form of the same route, and lose its typed text.
    navigationContainer.dispatch(StackActions.push(name, params));
    return;
  }
  const tabName = target.targetType === 'conversation' ? 'MessagesTab' : 'InboxTab';
  // `initial: false` keeps the tab's root beneath the target, so that Back leads there.
  navigationContainer.navigate(tabName, { screen: name, params, initial: false });
}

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

    function handleTap(notification) {
      if (notification.userId === userId) openTarget(navigationContainer, notification.target);
    }

    const unsubscribeFunctions = [
      pushGateway.onReceive(shouldPresentAlert),
      pushGateway.onTap(handleTap),
    ];
    return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  }, [navigationContainer, pushGateway, userId]);
}
