import * as notifications from 'expo-notifications';
import { createPushGateway } from './pushGateway.js';
import { createPushTokenRegistry } from './pushTokenRegistry.js';

jest.mock('./pushTokenRegistry.js');
jest.mock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: async () => 'development',
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const DATA = { userId: 'ana', target: { targetType: 'bug', targetId: 'bug-1' } };
const NOTIFICATION = { request: { content: { data: DATA } } };

const saveToken = jest.fn();
let gateway;

beforeEach(() => {
  jest.resetAllMocks();
  createPushTokenRegistry.mockReturnValue({ saveToken });
  gateway = createPushGateway({});
});

test.each([
  ['ios', 'development'],
  ['android', null],
])('registers an %s token with apnsEnvironment %s', async (platform, apnsEnvironment) => {
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: 'a1b2' });

  await gateway.register('ana');

  expect(saveToken).toHaveBeenCalledWith('ana', { token: 'a1b2', platform, apnsEnvironment });
});

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'denied', granted: true, canAskAgain: true }, 'denied'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reports the permission %j as %s', async (response, expected) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await gateway.getPermission()).toBe(expected);
});

test('reports a tap while the app is running', () => {
  const handleTap = jest.fn();
  gateway.onTap(handleTap);
  const [listener] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

  listener({ notification: NOTIFICATION });

  expect(handleTap.mock.calls).toEqual([[DATA]]);
});

test('reports the tap that started the app only once', () => {
  notifications.getLastNotificationResponse.mockReturnValue({ notification: NOTIFICATION });
  notifications.clearLastNotificationResponse.mockImplementation(() =>
    notifications.getLastNotificationResponse.mockReturnValue(null),
  );
  const handleTap = jest.fn();

  gateway.onTap(handleTap);
  gateway.onTap(handleTap);

  expect(handleTap.mock.calls).toEqual([[DATA]]);
});

test.each([
  ['ana', true],
  ['zoe', false],
])(
  'a handler that accepts user %s sets shouldShowBanner to %s',
  async (acceptedUserId, expected) => {
    gateway.onReceive(({ userId }) => userId === acceptedUserId);
    const [{ handleNotification }] = notifications.setNotificationHandler.mock.lastCall;

    expect(await handleNotification(NOTIFICATION)).toMatchObject({ shouldShowBanner: expected });
  },
);
