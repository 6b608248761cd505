import { screen, userEvent } from '@testing-library/react-native';
import MessageBubble from '../../src/components/messages/MessageBubble.js';
import { buildMessagesQuery, buildReactionsQuery } from '../../src/services/queries/messages.js';
import { fillField, pressButton, pressControl, pressDialogButton } from '../support/app.js';
import { createTestMember } from '../support/clients.js';
import { createTestChannel, postMessage } from '../support/messages.js';
import {
  openMessageActions,
  renderConversation,
  sendThroughComposer,
} from '../support/messageSteps.js';
import { waitForDocuments } from '../support/queries.js';

// Records renders and changes no behavior. Each render of a row renders its bubble.
jest.mock('../../src/components/messages/MessageBubble.js', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../src/components/messages/MessageBubble.js').default),
}));

/** Shows the manager a channel that holds `bodies`, written by the member with `authorRole`. */
async function openChannel(authorRole, ...bodies) {
  const channel = await createTestChannel();
  const { manager, engineer, conversationId } = channel;
  for (const body of bodies) await postMessage(channel[authorRole], conversationId, body);
  const { device } = renderConversation(manager, conversationId);
  await screen.findByLabelText('Message general');

  const waitForMessages = (isExpected) =>
    waitForDocuments(engineer, buildMessagesQuery(conversationId), isExpected);
  return { ...channel, device, waitForMessages };
}

test('picking the second of two similar names mentions only that member', async () => {
  const channel = await openChannel('engineer');
  const secondMember = await createTestMember(channel, 'engineer', 'Zoé Test-Two');

  await fillField('Message general', '@zoe');
  await screen.findByRole('button', { name: 'Mention Zoé Test' });
  await pressButton('Mention Zoé Test-Two');
  await pressButton('Send');

  expect(await channel.waitForMessages()).toMatchObject([{ mentions: [secondMember.userId] }]);
});

test('a message over the limit shows a counter and is not cut', async () => {
  await openChannel('engineer');

  await fillField('Message general', 'a'.repeat(4001));

  expect(await screen.findByText('Too long to send: 4,001 of 4,000 characters')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message general')).toHaveDisplayValue('a'.repeat(4001));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('a link opens in the browser', async () => {
  const { device } = await openChannel('engineer', 'See https://example.com/spec.');

  await pressControl('link', 'https://example.com/spec');

  expect(device.openUrl).toHaveBeenCalledWith('https://example.com/spec');
});

test('an author’s name opens their profile', async () => {
  const { engineer } = await openChannel('engineer', 'Shipped');

  await pressButton(/^Zoé Test/);

  expect(await screen.findByText(engineer.email)).toBeOnTheScreen();
});

describe('a reaction', () => {
  async function addReaction() {
    const { engineer, conversationId } = await openChannel('engineer', 'Shipped');
    await openMessageActions('Shipped');
    await pressControl('checkbox', 'Celebrate');
    return {
      waitForReactions: (isExpected) =>
        waitForDocuments(engineer, buildReactionsQuery(conversationId), isExpected),
    };
  }

  test('is added by a long press', async () => {
    const { waitForReactions } = await addReaction();

    expect(await waitForReactions()).toMatchObject([{ emoji: '🎉' }]);
  });

  test('is removed by its chip', async () => {
    const { waitForReactions } = await addReaction();
    await waitForReactions();

    await pressControl('checkbox', 'Celebrate, 1');

    expect(await waitForReactions(({ length }) => length !== 1)).toEqual([]);
  });
});

test('a reply stays in its thread, which shows its reply count', async () => {
  await openChannel('engineer', 'Shipped');

  await openMessageActions('Shipped');
  await pressButton('Reply in thread');
  await sendThroughComposer('Well done', 'Reply in thread');
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: '1 reply' })).toBeOnTheScreen();
  expect(screen.queryByText('Well done')).toBeNull();
});

test('Copy text copies the message', async () => {
  const { device } = await openChannel('engineer', 'Shipped');

  await openMessageActions('Shipped');
  await pressButton('Copy text');

  expect(device.copyText).toHaveBeenCalledWith('Shipped');
});

test('a teammate’s message cannot be edited or deleted', async () => {
  await openChannel('engineer', 'Shipped');

  await openMessageActions('Shipped');
  await screen.findByRole('button', { name: 'Copy text' });

  expect(screen.queryByRole('button', { name: /^(Edit|Delete) message$/ })).toBeNull();
});

test('an edit reaches teammates', async () => {
  const { waitForMessages } = await openChannel('manager', 'Ship on Monday');

  await openMessageActions('Ship on Monday');
  await pressButton('Edit message');
  await fillField('Edit message', 'Ship on Tuesday');
  await pressButton('Save');

  expect(await waitForMessages(([message]) => message.editedAt)).toMatchObject([
    { body: 'Ship on Tuesday' },
  ]);
});

test('a deletion removes the text for teammates', async () => {
  const { waitForMessages } = await openChannel('manager', 'Wrong channel');

  await openMessageActions('Wrong channel');
  await pressButton('Delete message');
  await pressDialogButton('Delete');

  expect(await waitForMessages(([message]) => message.isDeleted)).toMatchObject([{ body: '' }]);
});

describe('with ten rows on screen', () => {
  async function openTenRows() {
    const channel = await openChannel(
      'engineer',
      ...Array.from({ length: 10 }, (_, index) => `Row ${index}`),
    );
    await screen.findByRole('button', { name: 'Row 9' });
    await screen.findByText('Checkout · 2 members');
    expect(countRenderedRows()).toBe(10);
    MessageBubble.mockClear();
    return channel;
  }

  function countRenderedRows() {
    return new Set(MessageBubble.mock.calls.map(([{ message }]) => message.id)).size;
  }

  beforeEach(() => MessageBubble.mockClear());

  test('a received message renders at most three rows', async () => {
    const { engineer, conversationId } = await openTenRows();

    await postMessage(engineer, conversationId, 'Received');
    await screen.findByRole('button', { name: 'Received' });

    expect(countRenderedRows()).toBeLessThanOrEqual(3);
  });

  test('a sent message renders at most three rows', async () => {
    await openTenRows();

    await sendThroughComposer('Sent');
    await screen.findByRole('button', { name: 'Sent' });

    expect(countRenderedRows()).toBeLessThanOrEqual(3);
  });

  test('typing renders no row', async () => {
    await openTenRows();

    await userEvent.type(screen.getByLabelText('Message general'), 'Hello @z');

    expect(countRenderedRows()).toBe(0);
  });
});
