import { screen } from '@testing-library/react-native';
import { waitForTextRemoval } from '../support/app.js';
import { createTestChannel, waitForMessageBodies } from '../support/messages.js';
import { renderConversation, sendThroughComposer } from '../support/messageSteps.js';

test('a message sent offline is pending, then delivered once on reconnect', async () => {
  const { manager, engineer, conversationId } = await createTestChannel();
  const { device } = renderConversation(manager, conversationId);
  await screen.findByText('No messages yet');
  device.setIsOnline(false);

  await sendThroughComposer('On the train');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(await waitForMessageBodies(engineer, conversationId, 0)).toEqual([]);

  device.setIsOnline(true);
  await waitForTextRemoval('Pending');
  expect(await waitForMessageBodies(engineer, conversationId, 1)).toEqual(['On the train']);
});
