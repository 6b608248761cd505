import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { buildRecordQuery } from '../../src/services/queries/descriptors.js';
import { fillField, pressButton, pressControl } from '../support/app.js';
import { createTestProject, createTestUser } from '../support/clients.js';
import { createTestChannel, postMessage } from '../support/messages.js';
import { waitForPushDeliveries } from '../support/push.js';
import { renderAppWithPush, waitForRegistration } from '../support/pushApp.js';
import { waitForDocuments } from '../support/queries.js';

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

describe('notifications', () => {
  test('a tap that starts the app opens its target above the Inbox', async () => {
    const { projectId, manager } = await createTestProject();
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

  test('a tap keeps the text of an open form', async () => {
    const { projectId, manager } = await createTestProject();
    const targetId = await createRecord(manager, projectId, 'backlogItems', {
      title: 'Autocomplete',
    });
    const { pushGateway } = renderAppWithPush(manager, { path: 'backlog/item' });
    await fillField('Title', 'Half a thought');
    const target = { targetType: 'backlogItem', targetId, projectId };

    await act(async () => pushGateway.tapNotification({ userId: manager.userId, target }));
    await screen.findByDisplayValue('Autocomplete');
    await pressButton('Back');

    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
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

  test('the switch can be turned back before its first change is saved', async () => {
    const user = await createTestUser();
    const updateDocument = jest.fn(user.database.updateDocument);
    renderAppWithPush({ ...user, database: { ...user.database, updateDocument } });
    const focusSwitch = await screen.findByRole('switch', { name: 'Focus' });

    await act(() =>
      Promise.all([true, false].map((isOn) => fireEvent(focusSwitch, 'valueChange', isOn))),
    );

    expect(updateDocument).toHaveBeenLastCalledWith(`users/${user.userId}`, { focusOn: false });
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
