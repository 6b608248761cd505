import { act, screen, waitFor } from '@testing-library/react-native';
import { formatUserToken } from '../../domain/text.js';
import { pressButton, restartApp } from '../support/app.js';
import { createTestUser, TEST_PASSWORD } from '../support/clients.js';
import { createTestChannel, postMessage } from '../support/messages.js';
import {
  fetchPushTokens,
  registerPushDevice,
  waitForPushDeliveries,
  waitForPushTokens,
} from '../support/push.js';
import { renderAppWithPush, waitForRegistration } from '../support/pushApp.js';
import { submitSignInForm, waitForSignInScreen } from '../support/signIn.js';

async function signOut({ device }, { isOnline }) {
  await act(async () => device.setIsOnline(isOnline));
  await pressButton('Sign out');
  await waitForSignInScreen();
}

describe('permission', () => {
  test('allowing notifications from the Inbox registers the device', async () => {
    const user = await createTestUser();
    const { pushGateway } = renderAppWithPush(user, { path: 'inbox', permission: 'requestable' });

    await pressButton('Turn on notifications');

    expect(await waitForPushTokens(user.userId)).toMatchObject([
      { token: pushGateway.state.token },
    ]);
  });

  test('after a denial the Inbox still works and offers Settings', async () => {
    const { manager } = await createTestChannel();
    const { device } = renderAppWithPush(manager, {
      path: 'inbox',
      permission: 'requestable',
      permissionAnswer: 'denied',
    });

    await pressButton('Turn on notifications');
    await pressButton('Open Settings');

    expect(device.openSettings).toHaveBeenCalledTimes(1);
    expect(await screen.findByText('Zoé joined the project')).toBeOnTheScreen();
  });
});

describe('a shared phone', () => {
  test.each([
    ['online', true],
    ['offline', false],
  ])('gets no push for a user who signed out %s', async (description, isOnline) => {
    const { conversationId, manager, engineer } = await createTestChannel();
    const nextUser = await createTestUser('Bo Next');
    const tabletToken = await registerPushDevice(engineer);
    const phone = renderAppWithPush(engineer);
    await waitForRegistration(phone, engineer);

    await signOut(phone, { isOnline });
    await act(async () => phone.device.setIsOnline(true));
    await submitSignInForm(nextUser.email, TEST_PASSWORD);
    await waitForRegistration(phone, nextUser);
    await postMessage(manager, conversationId, `${formatUserToken(engineer.userId)} please review`);

    expect(await waitForPushDeliveries(engineer.userId)).toMatchObject([{ token: tabletToken }]);
    expect(await fetchPushTokens(engineer.userId)).toMatchObject([{ token: tabletToken }]);
  });

  test('keeps nothing of a user who signed out offline, once it restarts with a connection', async () => {
    const user = await createTestUser();
    const phone = renderAppWithPush(user);
    await waitForRegistration(phone, user);
    await signOut(phone, { isOnline: false });

    await restartApp(phone);

    await waitFor(() => expect(JSON.stringify([...phone.storage.rows])).not.toContain(user.userId));
    expect(await fetchPushTokens(user.userId)).toEqual([]);
  });

  test('takes over a token that a user left behind before a reinstall', async () => {
    const [earlierUser, user] = await Promise.all([createTestUser(), createTestUser()]);
    const token = await registerPushDevice(earlierUser);

    renderAppWithPush(user, { token });

    expect(await waitForPushTokens(user.userId)).toMatchObject([{ token }]);
  });

  test('clears the app badge at sign-out', async () => {
    const { manager } = await createTestChannel();
    const phone = renderAppWithPush(manager);
    await waitFor(() => expect(phone.pushGateway.state.badgeCount).toBe(1));

    await signOut(phone, { isOnline: true });

    expect(phone.pushGateway.state.badgeCount).toBe(0);
  });
});
