import { screen, waitFor } from '@testing-library/react-native';
import { addMember } from '../../dev/projectActions.js';
import { getGeneralChannelId, getProjectThreadId } from '../../domain/conversations.js';
import {
  fillField,
  pressButton,
  pressDialogButton,
  renderApp,
  restartApp,
  setWindowSize,
  WINDOW_SIZES,
} from '../support/app.js';
import { createTestMember, createTestProject } from '../support/clients.js';
import { createTestChannel, postMessage, waitForUnreadCounts } from '../support/messages.js';
import { renderConversation } from '../support/messageSteps.js';

function findMessagesTab(unreadCount) {
  return screen.findByLabelText(unreadCount > 0 ? `Messages, ${unreadCount} unread` : 'Messages');
}

test('the tab and app badges follow a removal, a read and an own message', async () => {
  const { manager, engineer, conversationId } = await createTestChannel();
  const { projectId: otherProjectId } = await createTestProject({ manager, name: 'Other' });
  await addMember(manager, otherProjectId, engineer, 'engineer');
  const otherChannelId = getGeneralChannelId(otherProjectId);
  const replyToId = await postMessage(engineer, otherChannelId, 'Question');
  await postMessage(manager, otherChannelId, 'Answer', { replyToId });
  await postMessage(manager, conversationId, 'First');
  await postMessage(manager, conversationId, 'Second');
  const { pushGateway } = renderApp(engineer, { path: 'messages' });

  async function expectBadges(expectedCount) {
    await findMessagesTab(expectedCount);
    await waitFor(() => expect(pushGateway.state.badgeCount).toBe(expectedCount));
  }

  await expectBadges(3);
  await manager.callFunction('removeMember', {
    projectId: otherProjectId,
    memberId: engineer.userId,
  });
  await expectBadges(2);
  await pressButton(/^general, 2 unread/);
  await screen.findByRole('button', { name: 'Second' });
  await pressButton('Back');
  await expectBadges(0);
  await postMessage(engineer, conversationId, 'Third');
  await screen.findByRole('button', { name: /^general, You: Third/ });
  await expectBadges(0);
});

test('an unread reply is found from the list, under a New line', async () => {
  const { manager, engineer, conversationId } = await createTestChannel();
  const replyToId = await postMessage(manager, conversationId, 'Question');
  await postMessage(engineer, conversationId, 'Answer', { replyToId });
  renderApp(manager, { path: 'messages' });

  await pressButton(/^Thread in general, 1 unread, Question/);

  expect(await screen.findByRole('button', { name: 'Answer' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'New' })).toBeOnTheScreen();
});

test('a thread that was opened directly leads to its conversation', async () => {
  const { manager, conversationId } = await createTestChannel();
  const messageId = await postMessage(manager, conversationId, 'Question');
  renderApp(manager, { path: `conversation/${conversationId}/thread/${messageId}` });

  await pressButton('Open conversation');

  expect(await screen.findByLabelText('Message general')).toBeOnTheScreen();
});

test('Mark as read clears an unread project thread on the server', async () => {
  const { projectId, manager, engineer } = await createTestChannel();
  await postMessage(engineer, getProjectThreadId(projectId), 'Is the scope final?');
  renderApp(manager, { path: 'messages' });
  await screen.findByRole('button', { name: /^Project thread, 1 unread/ });

  await pressButton('Mark as read');

  expect(await waitForUnreadCounts(manager, ({ length }) => length !== 1)).toEqual([]);
});

test('a muted channel shows its count in the list, but not on the tab', async () => {
  const { manager, engineer, conversationId } = await createTestChannel();
  renderConversation(manager, conversationId);
  await pressButton('Conversation menu');
  await pressButton('Mute channel');
  await pressButton('Back');

  await postMessage(engineer, conversationId, 'Lunch?');

  expect(
    await screen.findByRole('button', { name: /^general, muted, 1 unread/ }),
  ).toBeOnTheScreen();
  expect(await findMessagesTab(0)).toBeOnTheScreen();
});

describe('a new channel', () => {
  beforeEach(async () => {
    renderApp((await createTestProject()).manager, { path: 'messages/new' });
    await pressButton('New channel');
    await fillField('Name', 'design');
    await pressButton('Create channel');
    await pressButton('Conversation menu');
  });

  test('can be renamed', async () => {
    await pressButton('Rename channel');
    await fillField('Name', 'mockups');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'mockups' })).toBeOnTheScreen();
  });

  test('can be archived', async () => {
    await pressButton('Archive channel');
    await pressDialogButton('Archive');

    expect(await screen.findByText('This channel is archived.')).toBeOnTheScreen();
  });
});

test('a stakeholder is told why the project thread has no composer', async () => {
  renderApp(await createTestMember(await createTestProject(), 'stakeholder'));

  await pressButton('Project menu');
  await pressButton('Project thread');

  expect(await screen.findByText(/^Managers and engineers post here/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send' })).toBeNull();
});

describe('a draft', () => {
  const DRAFT_TEXT = 'One\nTwo\nThree\nFour\nFive';

  async function typeDraft(options) {
    const services = renderApp((await createTestProject()).manager, {
      path: 'messages',
      ...options,
    });
    await pressButton(/^general/);
    await fillField('Message general', DRAFT_TEXT);
    return services;
  }

  test('stays when a tablet rotates into two panes', async () => {
    await typeDraft({ windowSize: WINDOW_SIZES.tabletPortrait });

    setWindowSize(WINDOW_SIZES.tabletLandscape);

    expect(
      await screen.findByRole('button', { name: /^general/, selected: true }),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('Message general')).toHaveProp('value', DRAFT_TEXT);
  });

  test('to a teammate with no conversation shows in the list', async () => {
    const { manager } = await createTestChannel();
    renderApp(manager, { path: 'messages/new' });
    await pressButton('Zoé Test');
    await fillField('Message Zoé Test', 'Got a minute?');

    await pressButton('Back');

    expect(
      await screen.findByRole('button', { name: 'Zoé Test, Draft: Got a minute?' }),
    ).toBeOnTheScreen();
  });

  test('shows in the list after a restart', async () => {
    await restartApp(await typeDraft(), { path: 'messages' });

    expect(
      await screen.findByRole('button', { name: 'general, Draft: One Two Three Four Five' }),
    ).toBeOnTheScreen();
  });
});
