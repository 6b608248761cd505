import apn from '@parse/node-apn';
import { decodeJwt, decodeProtectedHeader } from 'jose';
import { startFakeApnsServer } from '../../../tests/support/fakeApnsServer.js';
import { ALERT_PUSH, BADGE_ONLY_PUSH } from '../../../tests/support/pushFixtures.js';
import { createApnsSender } from './apnsSender.js';
import { readApnsSettings } from './settings.js';

let server;
let sender;

beforeAll(async () => {
  server = await startFakeApnsServer();
  const settings = readApnsSettings({
    APNS_BUNDLE_ID: 'app.milepost',
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    APNS_PRIVATE_KEY: server.signingKey,
  });
  sender = createApnsSender(apn, { ...settings, ...server.connectionOptions });
});

afterAll(async () => {
  await sender.closeConnections();
  server.closeServer();
});

function deliverPush(token, push = ALERT_PUSH) {
  return sender.deliverPush({ userId: 'ana', token, apnsEnvironment: 'production' }, push);
}

async function captureRequest(token, push) {
  await deliverPush(token, push);
  return server.requests.at(-1);
}

test('posts an alert for the app’s topic to the device’s path', async () => {
  const { headers } = await captureRequest('a1b2');

  expect(headers).toMatchObject({
    ':method': 'POST',
    ':path': '/3/device/a1b2',
    'apns-push-type': 'alert',
    'apns-topic': 'app.milepost',
  });
});

test('authenticates with the team’s key', async () => {
  const { headers } = await captureRequest('a1b2');
  const providerToken = headers.authorization.replace('bearer ', '');

  expect(decodeProtectedHeader(providerToken)).toMatchObject({ alg: 'ES256', kid: 'KEY1234567' });
  expect(decodeJwt(providerToken).iss).toBe('TEAM123456');
});

test('puts the target in a top-level body object, where expo-notifications reads it', async () => {
  const { payload } = await captureRequest('a1b2');

  expect(payload).toEqual({
    aps: {
      alert: { title: 'web-checkout #482 failed', body: 'FAIL cart/total.test.js' },
      badge: 3,
      sound: 'default',
      'thread-id': 'run-482',
    },
    body: {
      userId: 'ana',
      target: { targetType: 'buildRun', targetId: 'run-482', projectId: 'checkout' },
    },
  });
});

test('a badge-only push has no alert and no sound', async () => {
  const { payload } = await captureRequest('a1b2', BADGE_ONLY_PUSH);

  expect(payload).toEqual({ aps: { badge: 3 } });
});

test('a token cannot add segments to the path', async () => {
  const { headers } = await captureRequest('a1/b2');

  expect(headers[':path']).toBe('/3/device/a1%2Fb2');
});

test.each([
  ['a1b2', 'delivered'],
  ['410-Unregistered', 'unregistered'],
  ['429-TooManyRequests', 'unavailable'],
  ['503-ServiceUnavailable', 'unavailable'],
])('reports the reply to %s as %s', async (token, expectedStatus) => {
  expect(await deliverPush(token)).toBe(expectedStatus);
});

test('names the reason of a rejected request', async () => {
  await expect(deliverPush('400-BadDeviceToken')).rejects.toThrow(
    'status 400, reason BadDeviceToken',
  );
});

test.each([
  ['development', false],
  ['production', true],
  [null, true],
])(
  'a token with apnsEnvironment %s uses a provider with production %s',
  async (apnsEnvironment, expected) => {
    const send = jest.fn(async () => ({ failed: [] }));
    const Provider = jest.fn(({ production }) => ({ production, send }));

    await createApnsSender({ ...apn, Provider }, {}).deliverPush(
      { token: 'a1b2', apnsEnvironment },
      ALERT_PUSH,
    );

    expect(send.mock.contexts[0].production).toBe(expected);
  },
);
