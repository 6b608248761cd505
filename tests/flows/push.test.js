import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakePushGateway } from '../../dev/fakePushGateway.js';
import { createRecord } from '../../dev/projectActions.js';
import { formatUserToken } from '../../domain/text.js';
import { buildRecordQuery } from '../../src/services/queries/descriptors.js';
import { pressButton, pressControl, renderApp, restartApp } from '../support/app.js';
import { createTestUser, TEST_PASSWORD } from '../support/clients.js';
import { createFakeStorage } from '../support/fakeStorage.js';
import { createTestChannel, postMessage } from '../support/messages.js';
import {
  fetchPushTokens,
  registerPushDevice,
  waitForPushDeliveries,
  waitForPushTokens,
} from '../support/push.js';
import { waitForDocuments } from '../support/queries.js';
import { submitSignInForm, waitForSignInScreen } from '../support/signIn.js';

/** Renders the app on a phone that allows notifications, unless `gatewayOptions` say otherwise. */
function renderAppWithPush(user, { path = 'account', ...gatewayOptions } = {}) {
  const storage = createFakeStorage();
  const pushGateway = createFakePushGateway(
    { ...user, storage },
    { permission: 'granted', ...gatewayOptions },
  );
  return renderApp(user, { path, storage, pushGateway });
}

function waitForRegistration({ pushGateway }, { userId }) {
  return waitFor(() => expect(pushGateway.state.registeredUserIds).toContain(userId));
}

async function signOut({ device }, { isOnline }) {
  await act(async () => device.setIsOnline(isOnline));
  await pressButton('Sign out');
  await waitForSignInScreen();
}

async function turnOnSwitch(name) {
  const switchElement = await screen.findByRole('switch', { name });
  await act(async () => fireEvent(switchElement, 'valueChange', true));
}

/** A teammate's copy of a profile changes only after the server has stored the change. */
async function waitForMembership(teammate, { projectId, userId }, isExpected) {
  const [membership] = await waitForDocuments(
    teammate,
    buildRecordQuery(projectId, 'memberships', userId),
    (memberships) => memberships.some(isExpected),
  );
  return membership;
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

describe('notifications', () => {
  test('a tap that starts the app opens its target above the Inbox', async () => {
    const { projectId, manager } = await createTestChannel();
    const targetId = await createRecord(manager, projectId, 'backlogItems', {
      title: 'Autocomplete',
    });
    const target = { targetType: 'backlogItem', targetId, projectId };

    renderAppWithPush(manager, { path: null, initialTap: { userId: manager.userId, target } });

    await screen.findByDisplayValue('Autocomplete');
    await pressButton('Back');
    expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeOnTheScreen();
  });

  test('a tap on a reply opens its thread', async () => {
    const { projectId, conversationId, manager, engineer } = await createTestChannel();
    const threadMessageId = await postMessage(engineer, conversationId, 'Is staging up?');
    await postMessage(manager, conversationId, 'Since noon', { replyToId: threadMessageId });
    const { pushGateway } = renderAppWithPush(engineer);
    await screen.findByRole('heading', { name: 'Account' });
    const target = {
      targetType: 'conversation',
      targetId: conversationId,
      projectId,
      threadMessageId,
    };

    await act(async () => pushGateway.tapNotification({ userId: engineer.userId, target }));

    expect(await screen.findByText('Since noon')).toBeOnTheScreen();
  });

  test('in the foreground, only the user’s alerts about other screens are presented', async () => {
    const { conversationId, engineer } = await createTestChannel();
    const services = renderAppWithPush(engineer, { path: `conversation/${conversationId}` });
    await waitForRegistration(services, engineer);
    const receiveAlert = (userId, targetId) =>
      services.pushGateway.receiveNotification({
        userId,
        target: { targetType: 'conversation', targetId },
      });

    receiveAlert(engineer.userId, conversationId);
    receiveAlert(engineer.userId, 'design');
    receiveAlert('earlier-user', 'release');

    expect(services.pushGateway.state.presentedNotifications).toMatchObject([
      { target: { targetId: 'design' } },
    ]);
  });

  test('the app badge is the sum of the two tab badges', async () => {
    const { conversationId, manager, engineer } = await createTestChannel();
    await postMessage(engineer, conversationId, 'One');
    await postMessage(engineer, conversationId, 'Two');

    const { pushGateway } = renderAppWithPush(manager);

    await screen.findByRole('tab', { name: 'Messages, 2 unread' });
    await screen.findByRole('tab', { name: 'Inbox, 1 unread' });
    await waitFor(() => expect(pushGateway.state.badgeCount).toBe(3));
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

describe('Focus', () => {
  test('the switch turns a teammate’s message into a badge-only push', async () => {
    const { projectId, conversationId, manager, engineer } = await createTestChannel();
    await waitForRegistration(renderAppWithPush(engineer), engineer);

    await turnOnSwitch('Focus');
    await waitForMembership(
      manager,
      { projectId, userId: engineer.userId },
      ({ focusOn }) => focusOn,
    );
    await postMessage(manager, conversationId, 'Lunch?');

    expect(await waitForPushDeliveries(engineer.userId)).toMatchObject([
      { isBadgeOnly: true, badgeCount: 1 },
    ]);
  });

  test('quiet hours save a picked time', async () => {
    const { projectId, manager, engineer } = await createTestChannel();
    renderAppWithPush(engineer);

    await turnOnSwitch('Quiet hours');
    await pressButton(/^From 10:00\sPM/);
    await pressControl('radio', /^9\sPM/);
    await pressControl('radio', ':30');
    await pressButton(/^Set to 9:30\sPM/);

    const membership = await waitForMembership(
      manager,
      { projectId, userId: engineer.userId },
      ({ quietStart }) => quietStart === '21:30',
    );
    expect(membership).toMatchObject({ quietStart: '21:30', quietEnd: '07:00' });
  });
});
