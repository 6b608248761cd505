import { screen } from '@testing-library/react-native';
import { formatUserToken } from '../../domain/text.js';
import { updateProfile } from '../../src/services/profile.js';
import { fillField, pressButton, renderApp } from '../support/app.js';
import { createTestChannel, postMessage } from '../support/messages.js';
import { renderConversation, sendThroughComposer } from '../support/messageSteps.js';
import { registerPushDevice, waitForPushDeliveries } from '../support/push.js';

/** The engineer has Focus on. */
async function createFocusedChannel() {
  const channel = await createTestChannel();
  await updateProfile(channel.engineer, channel.engineer.userId, { focusOn: true });
  await registerPushDevice(channel.engineer);
  return channel;
}

test('a mention is pushed to a teammate who has Focus on', async () => {
  const { manager, engineer, conversationId } = await createFocusedChannel();
  renderConversation(manager, conversationId);

  await fillField('Message general', 'Over to @zo');
  await pressButton('Mention Zoé Test');
  await pressButton('Send');

  expect(await waitForPushDeliveries(engineer.userId)).toMatchObject([
    { body: 'Ana Manager: Over to @Zoé Test' },
  ]);
});

test('the mentioned teammate has an unread count of 1', async () => {
  const { manager, engineer, conversationId } = await createFocusedChannel();
  renderApp(engineer, { path: 'messages' });

  await postMessage(manager, conversationId, formatUserToken(engineer.userId));

  expect(
    await screen.findByRole('button', { name: /^general, 1 unread, 1 mention/ }),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Messages, 1 unread' })).toBeOnTheScreen();
  expect(screen.getByText('Focus on')).toBeOnTheScreen();
});

test('a plain message updates only the badge', async () => {
  const { manager, engineer, conversationId } = await createFocusedChannel();
  renderConversation(manager, conversationId);

  await sendThroughComposer('Lunch at noon');

  expect(await waitForPushDeliveries(engineer.userId)).toMatchObject([
    { isBadgeOnly: true, badgeCount: 1 },
  ]);
});
