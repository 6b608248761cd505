import { screen } from '@testing-library/react-native';
import { getDirectConversationId, getGeneralChannelId } from '../../domain/conversations.js';
import { AppError } from '../../domain/errors.js';
import { pressButton, renderApp, restartApp } from '../support/app.js';
import { createTestProject } from '../support/clients.js';
import { createTestChannel, waitForMessageBodies } from '../support/messages.js';
import { renderConversation, sendThroughComposer } from '../support/messageSteps.js';
import { registerPushDevice, waitForPushDeliveries } from '../support/push.js';

/** Returns a database service whose first write runs `setDocumentOnce` instead. */
function replaceFirstWrite(database, setDocumentOnce) {
  return {
    ...database,
    setDocument: jest.fn(database.setDocument).mockImplementationOnce(setDocumentOnce),
  };
}

function failFirstWrite(database, code) {
  return replaceFirstWrite(database, () =>
    Promise.reject(new AppError(code, 'injected write failure')),
  );
}

test('a message that committed before the app ended is not sent again', async () => {
  const { manager, engineer, conversationId } = await createTestChannel();
  await registerPushDevice(engineer);
  const writeWithoutReply = (...args) =>
    manager.database.setDocument(...args).then(() => new Promise(() => {}));
  const services = renderConversation(manager, conversationId, {
    database: replaceFirstWrite(manager.database, writeWithoutReply),
  });
  await sendThroughComposer('Only once');
  await waitForMessageBodies(engineer, conversationId, 1);

  await restartApp(
    { ...services, database: manager.database },
    { path: `conversation/${conversationId}` },
  );

  // A message is a button only once it is neither pending nor rejected.
  expect(await screen.findAllByRole('button', { name: 'Only once' })).toHaveLength(1);
  expect(await waitForPushDeliveries(engineer.userId)).toMatchObject([
    { body: 'Ana Manager: Only once' },
  ]);
});

test('queued messages keep their order after a restart and a failed write', async () => {
  const { manager, engineer, conversationId } = await createTestChannel();
  const services = renderConversation(manager, conversationId, { isOnline: false });
  for (const text of ['1', '2', '3']) await sendThroughComposer(text);

  await restartApp(services, { database: failFirstWrite(manager.database, 'unavailable') });

  expect(await waitForMessageBodies(engineer, conversationId, 3)).toEqual(['1', '2', '3']);
});

test('a message to a project that the user has lost keeps its text and blocks no other', async () => {
  const { projectId, manager, engineer, conversationId } = await createTestChannel();
  const ownChannelId = getGeneralChannelId(
    (await createTestProject({ manager: engineer, name: 'Own' })).projectId,
  );
  const services = renderConversation(engineer, conversationId, { isOnline: false });
  await sendThroughComposer('For the lost project');
  await pressButton('Back');
  await pressButton(/^general, Own/);
  await sendThroughComposer('For my own project');
  await manager.callFunction('removeMember', { projectId, memberId: engineer.userId });

  await restartApp(services, { path: 'messages' });
  await screen.findByRole('button', { name: /^general, You: For my own project/ });
  await pressButton('Review');

  expect(await screen.findByText('For the lost project')).toBeOnTheScreen();
  expect(await waitForMessageBodies(engineer, ownChannelId, 1)).toEqual(['For my own project']);
});

describe('a rejected message', () => {
  async function sendRejectedMessage() {
    const channel = await createTestChannel();
    const database = failFirstWrite(channel.manager.database, 'permission-denied');
    renderConversation(channel.manager, channel.conversationId, { database });
    await sendThroughComposer('Keep this text');
    await screen.findByText(/^Not sent/);
    return channel;
  }

  test('is delivered by Try again', async () => {
    const { engineer, conversationId } = await sendRejectedMessage();

    await pressButton('Try again');

    expect(await waitForMessageBodies(engineer, conversationId, 1)).toEqual(['Keep this text']);
  });

  test('is removed by Discard', async () => {
    await sendRejectedMessage();

    await pressButton('Discard');

    expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('a direct conversation that is started offline', () => {
  async function sendFirstMessageOffline() {
    const channel = await createTestChannel();
    const { device } = renderApp(channel.manager, { path: 'messages' });
    await screen.findByRole('button', { name: /^general/ });
    await pressButton('New message');
    await pressButton('Zoé Test');
    device.setIsOnline(false);
    await sendThroughComposer('Got a minute?', 'Message Zoé Test');
    return { ...channel, device };
  }

  test('is listed with its pending message', async () => {
    await sendFirstMessageOffline();

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'Zoé Test, Pending: Got a minute?' }),
    ).toBeOnTheScreen();
  });

  test('is delivered on reconnection', async () => {
    const { manager, engineer, device } = await sendFirstMessageOffline();

    device.setIsOnline(true);

    const conversationId = getDirectConversationId(manager.userId, engineer.userId);
    expect(await waitForMessageBodies(engineer, conversationId, 1)).toEqual(['Got a minute?']);
  });
});
