import { ALERT_PUSH } from '../../../tests/support/pushFixtures.js';
import { createServerPushGateway } from './pushGateway.js';
import { readApnsSettings } from './settings.js';

const IOS_TOKEN = { userId: 'ana', token: 'a1b2', platform: 'ios' };

function createSenderLoader() {
  return jest.fn(async () => ({ deliverPush: async () => 'delivered' }));
}

afterEach(() => jest.restoreAllMocks());

test('loads no sender of another platform', async () => {
  const senderLoaders = { android: createSenderLoader(), ios: createSenderLoader() };

  await createServerPushGateway(senderLoaders).deliverPush(IOS_TOKEN, ALERT_PUSH);

  expect(senderLoaders.android).not.toHaveBeenCalled();
});

test('loads a sender once for concurrent pushes', async () => {
  const loadSender = createSenderLoader();
  const { deliverPush } = createServerPushGateway({ ios: loadSender });

  await Promise.all([deliverPush(IOS_TOKEN, ALERT_PUSH), deliverPush(IOS_TOKEN, ALERT_PUSH)]);

  expect(loadSender).toHaveBeenCalledTimes(1);
});

test('logs missing settings by name instead of throwing', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementation();
  const { deliverPush } = createServerPushGateway({
    ios: async () =>
      readApnsSettings({ APNS_BUNDLE_ID: 'app.milepost', APNS_KEY_ID: 'KEY1234567' }),
  });

  expect(await deliverPush(IOS_TOKEN, ALERT_PUSH)).toBe('failed');
  expect(logError).toHaveBeenCalledWith(
    expect.stringContaining('Missing settings: APNS_TEAM_ID, APNS_PRIVATE_KEY'),
  );
});
