import { ALERT_PUSH, BADGE_ONLY_PUSH } from '../../../tests/support/pushFixtures.js';
import { createFcmSender } from './fcmSender.js';

const PUSH_TOKEN = { userId: 'ana', token: 'device-token', platform: 'android' };

function createFailingSender(code) {
  return createFcmSender({ send: () => Promise.reject(Object.assign(new Error(code), { code })) });
}

test('sends a data-only message with the keys of expo-notifications', async () => {
  const messaging = { send: jest.fn() };

  await createFcmSender(messaging).deliverPush(PUSH_TOKEN, ALERT_PUSH);

  expect(messaging.send).toHaveBeenCalledWith({
    token: 'device-token',
    android: { priority: 'high' },
    data: {
      title: 'web-checkout #482 failed',
      message: 'FAIL cart/total.test.js',
      body: '{"userId":"ana","target":{"targetType":"buildRun","targetId":"run-482","projectId":"checkout"}}',
      channelId: 'activity',
      tag: expect.stringMatching(/^[\w-]{43}$/),
      badge: '3',
    },
  });
});

test('sends nothing for a badge-only push', async () => {
  const messaging = { send: jest.fn() };

  await createFcmSender(messaging).deliverPush(PUSH_TOKEN, BADGE_ONLY_PUSH);

  expect(messaging.send).not.toHaveBeenCalled();
});

test.each([
  ['messaging/registration-token-not-registered', 'unregistered'],
  ['messaging/server-unavailable', 'unavailable'],
  ['app/network-error', 'unavailable'],
])('reports %s as %s', async (code, expectedStatus) => {
  expect(await createFailingSender(code).deliverPush(PUSH_TOKEN, ALERT_PUSH)).toBe(expectedStatus);
});

test('rethrows invalid-argument, which a valid token can also cause', async () => {
  await expect(
    createFailingSender('messaging/invalid-argument').deliverPush(PUSH_TOKEN, ALERT_PUSH),
  ).rejects.toThrow('messaging/invalid-argument');
});
