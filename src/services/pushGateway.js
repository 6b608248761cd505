import { getIosPushNotificationServiceEnvironmentAsync } from 'expo-application';
import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getDevicePushTokenAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  setBadgeCountAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications';
import { ANDROID_CHANNEL_ID } from '../../domain/pushTokens.js';
import { createPushTokenRegistry } from './pushTokenRegistry.js';

// Android 13 shows its permission dialog only once a channel exists. On iOS this does nothing.
function createAndroidChannel() {
  return setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Messages and activity',
    importance: AndroidImportance.HIGH,
  });
}

/** Returns `granted`, `requestable`, or `denied` when only Settings can change it. */
function parsePermission({ status, granted, canAskAgain }) {
  if (status === 'granted') return 'granted';
  // Android can report `granted` while the app's notifications are switched off.
  return canAskAgain && !granted ? 'requestable' : 'denied';
}

async function requestPermission() {
  await createAndroidChannel();
  return parsePermission(await requestPermissionsAsync());
}

/** `handler({ userId, target })` runs in the foreground and returns whether to present the alert. */
function onReceive(handler) {
  setNotificationHandler({
    async handleNotification({ request }) {
      const isPresented = handler(request.content.data);
      return {
        shouldShowBanner: isPresented,
        shouldShowList: isPresented,
        shouldPlaySound: isPresented,
        shouldSetBadge: false,
      };
    },
  });
  return () => setNotificationHandler(null);
}

/** `handler({ userId, target })` runs once for each tap, including the one that started the app. */
function onTap(handler) {
  function handleResponse({ notification }) {
    clearLastNotificationResponse();
    handler(notification.request.content.data);
  }

  const initialResponse = getLastNotificationResponse();
  if (initialResponse) handleResponse(initialResponse);
  const subscription = addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createPushGateway(services) {
  const tokenRegistry = createPushTokenRegistry(services);

  async function register(userId) {
    await createAndroidChannel();
    const { type: platform, data: token } = await getDevicePushTokenAsync();
    const apnsEnvironment =
      platform === 'ios' ? await getIosPushNotificationServiceEnvironmentAsync() : null;
    await tokenRegistry.saveToken(userId, { token, platform, apnsEnvironment });
  }

  return {
    register,
    onReceive,
    onTap,
    requestPermission,
    unregister: tokenRegistry.releaseToken,
    getPermission: async () => parsePermission(await getPermissionsAsync()),
    setBadge: (count) => setBadgeCountAsync(count),
    dismissNotifications: dismissAllNotificationsAsync,
  };
}
