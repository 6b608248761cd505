import { createPushTokenRegistry } from '../src/services/pushTokenRegistry.js';

/**
 * A PushGateway with no phone behind it. It stores its token as the real one does, records what the
 * app asks of it in `state`, and adds `receiveNotification` and `tapNotification`, which take
 * `{ userId, target }`. `initialTap` is a notification that started the app.
 */
export function createFakePushGateway(
  services,
  {
    permission = 'requestable',
    permissionAnswer = 'granted',
    token = services.database.generateId(),
    initialTap = null,
  } = {},
) {
  const state = {
    permission,
    token,
    registeredUserIds: [],
    presentedNotifications: [],
    badgeCount: null,
  };
  const tokenRegistry = createPushTokenRegistry(services);
  let receiveHandler = null;
  let tapHandler = null;
  let pendingTap = initialTap;

  async function register(userId) {
    await tokenRegistry.saveToken(userId, { token, platform: 'android', apnsEnvironment: null });
    state.registeredUserIds.push(userId);
  }

  async function requestPermission() {
    state.permission = permissionAnswer;
    return state.permission;
  }

  async function setBadge(count) {
    state.badgeCount = count;
  }

  async function dismissNotifications() {
    state.presentedNotifications = [];
  }

  function receiveNotification(notification) {
    if (receiveHandler?.(notification)) state.presentedNotifications.push(notification);
  }

  function tapNotification(notification) {
    pendingTap = tapHandler ? null : notification;
    tapHandler?.(notification);
  }

  function onReceive(handler) {
    receiveHandler = handler;
    return () => {
      receiveHandler = null;
    };
  }

  function onTap(handler) {
    tapHandler = handler;
    if (pendingTap) tapNotification(pendingTap);
    return () => {
      tapHandler = null;
    };
  }

  return {
    register,
    onReceive,
    onTap,
    requestPermission,
    setBadge,
    dismissNotifications,
    unregister: tokenRegistry.releaseToken,
    getPermission: async () => state.permission,
    state,
    receiveNotification,
    tapNotification,
  };
}
