import {
  getAnnouncementsId,
  getChangeRequestThreadId,
  getDirectConversationId,
} from '../../domain/conversations.js';
import { buildBodyFields, DELETED_MESSAGE_FIELDS } from '../../domain/messages.js';
import { formatUserToken } from '../../domain/text.js';
import { ensureChangeRequestThread } from '../../functions/src/messages/changeRequestThreads.js';
import { createIsolatedMessageServer } from '../support/isolatedMessageServer.js';

const server = createIsolatedMessageServer();

function listPushedBodies(userId) {
  return server.listNotifications(userId).map(({ body }) => body);
}

function deliverMention(team, userId = team.readerId) {
  return server.deliverMessage({ ...team, body: `Hi ${formatUserToken(userId)}` });
}

async function seedDirectConversation() {
  const team = await server.seedTeam();
  const conversationId = getDirectConversationId(team.authorId, team.readerId);
  await server.createClient(team.authorId).callFunction('ensureConversation', { conversationId });
  return { ...team, conversationId };
}

test('a channel message’s push names the channel, project and author', async () => {
  const team = await server.seedTeam();

  await server.deliverMessage(team);

  expect(server.listNotifications(team.readerId)).toMatchObject([
    {
      title: 'general · Checkout',
      body: 'Ana Ruiz: Hello',
      target: { targetId: team.conversationId },
    },
  ]);
});

test('a direct message’s push is titled with its author', async () => {
  const team = await seedDirectConversation();

  await server.deliverMessage(team);

  expect(server.listNotifications(team.readerId)).toMatchObject([
    { title: 'Ana Ruiz', body: 'Hello' },
  ]);
});

test('a handler that runs twice concurrently pushes once', async () => {
  const team = await server.seedTeam();
  const event = await server.createMessage(team);

  await Promise.all([event, event].map(server.runMessageTrigger));

  expect(listPushedBodies(team.readerId)).toEqual(['Ana Ruiz: Hello']);
});

test('an author is not pushed for mentioning themselves', async () => {
  const team = await server.seedTeam();

  await deliverMention(team, team.authorId);

  expect(server.listDeliveries(team.authorId)).toEqual([]);
});

test('an edit pushes nothing further', async () => {
  const team = await server.seedTeam();

  await server.deliverUpdate(await server.deliverMessage(team), buildBodyFields('Edited'));

  expect(listPushedBodies(team.readerId)).toEqual(['Ana Ruiz: Hello']);
});

test('an announcement is pushed with Focus on', async () => {
  const team = await server.seedTeam({ focusOn: true });

  await server.deliverMessage({ ...team, conversationId: getAnnouncementsId(team.projectId) });

  expect(listPushedBodies(team.readerId)).toEqual(['Ana Ruiz: Hello']);
});

test('a muted channel pushes only mentions', async () => {
  const team = await server.seedTeam();
  await server.deliverReadMark(team, { isMuted: true });

  await server.deliverMessage(team);
  await deliverMention(team);

  expect(listPushedBodies(team.readerId)).toEqual(['Ana Ruiz: Hi @Zoé Test']);
});

test.each([
  ['reading', { lastReadAt: new Date('2199-01-01') }],
  ['muting', { isMuted: true }],
])('%s a channel clears the app badge on the user’s devices', async (description, fields) => {
  const team = await server.seedTeam();
  await server.deliverMessage(team);

  await server.deliverReadMark(team, fields);

  expect(server.listDeliveries(team.readerId).map(({ badgeCount }) => badgeCount)).toEqual([1, 0]);
});

test('a reply is pushed to the author of its parent', async () => {
  const team = await server.seedTeam();
  const parent = await server.deliverMessage({ ...team, authorId: team.readerId });

  await server.deliverMessage({ ...team, replyToId: parent.id });

  expect(server.listNotifications(team.readerId)).toMatchObject([
    { target: { threadMessageId: parent.id } },
  ]);
});

test('replies are pushed to a member only once they have taken part', async () => {
  const team = await server.seedTeam();
  const { id: replyToId } = (await server.createMessage(team)).data.after;

  await server.deliverMessage({ ...team, replyToId, body: 'Before' });
  await server.deliverMessage({ ...team, replyToId, authorId: team.readerId });
  await server.deliverMessage({ ...team, replyToId, body: 'After' });

  expect(listPushedBodies(team.readerId)).toEqual(['Ana Ruiz replied: After']);
});

test('a comment on a change request is pushed to its proposer', async () => {
  const { projectId, authorId, readerId } = await server.seedTeam();
  await ensureChangeRequestThread(server.database, {
    projectId,
    changeRequestId: 'first',
    title: 'Second provider',
    proposerId: readerId,
  });

  await server.deliverMessage({
    authorId,
    conversationId: getChangeRequestThreadId(projectId, 'first'),
  });

  expect(server.listNotifications(readerId)).toMatchObject([
    { title: 'Second provider · Checkout' },
  ]);
});

describe('a mention', () => {
  test('adds an Inbox entry', async () => {
    const team = await server.seedTeam();

    await deliverMention(team);

    expect(await server.fetchInbox(team.readerId)).toMatchObject([
      { kind: 'conversation.mentioned', targetId: team.conversationId },
    ]);
  });

  test('loses its Inbox entry when the message is deleted', async () => {
    const team = await server.seedTeam();

    await server.deliverUpdate(await deliverMention(team), DELETED_MESSAGE_FIELDS);

    expect(await server.fetchInbox(team.readerId)).toEqual([]);
  });

  test('adds no Inbox entry in a direct conversation', async () => {
    const team = await seedDirectConversation();

    await deliverMention(team);

    expect(await server.fetchInbox(team.readerId)).toEqual([]);
  });

  test.each([
    ['a channel', server.seedTeam],
    ['a direct conversation', seedDirectConversation],
  ])('does not reach someone who cannot read %s', async (description, seedConversation) => {
    const [team, outsider] = await Promise.all([seedConversation(), server.seedUser()]);

    await deliverMention(team, outsider.id);

    expect(server.listDeliveries(outsider.id)).toEqual([]);
    expect(await server.fetchInbox(outsider.id)).toEqual([]);
  });
});
