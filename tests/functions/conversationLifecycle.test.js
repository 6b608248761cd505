import { getChangeRequestThreadId, getDirectConversationId } from '../../domain/conversations.js';
import { ensureChangeRequestThread } from '../../functions/src/messages/changeRequestThreads.js';
import {
  deleteProjectConversations,
  eraseUserFromConversations,
  removeMemberMessageState,
} from '../../functions/src/messages/conversationCleanup.js';
import { copyProfileToDirectConversations } from '../../functions/src/messages/participantProfiles.js';
import { createIsolatedMessageServer } from '../support/isolatedMessageServer.js';

const server = createIsolatedMessageServer();
const { database } = server;
let team;
let directId;

// The reader has one unread message in the channel and one in a direct conversation.
beforeEach(async () => {
  team = await server.seedTeam();
  directId = getDirectConversationId(team.authorId, team.readerId);
  await server
    .createClient(team.authorId)
    .callFunction('ensureConversation', { conversationId: directId });
  await server.deliverMessage(team);
  await server.deliverMessage({ ...team, conversationId: directId });
});

async function ensureThread(title, projectId = team.projectId) {
  await ensureChangeRequestThread(database, {
    projectId,
    changeRequestId: 'first',
    title,
    proposerId: team.authorId,
  });
  return server.fetchConversation(getChangeRequestThreadId(projectId, 'first'));
}

test('a change request’s thread takes its new title', async () => {
  await ensureThread('First title');

  expect(await ensureThread('Second title')).toMatchObject({ title: 'Second title' });
});

test('no thread is created in a deleted project', async () => {
  expect(await ensureThread('Title', 'deleted-project')).toBeNull();
});

test('deleting a project removes its conversations with their messages', async () => {
  await deleteProjectConversations(database, team.projectId);

  expect(await server.fetchConversation(team.conversationId)).toBeNull();
  expect(await server.fetchCollection(`conversations/${team.conversationId}/messages`)).toEqual([]);
});

test('deleting a project removes only its own unread counts', async () => {
  await deleteProjectConversations(database, team.projectId);

  expect(await server.fetchUnreadCounts(team.readerId)).toMatchObject([{ id: directId }]);
});

test('removing a member removes only that project’s unread counts', async () => {
  await removeMemberMessageState(database, { projectId: team.projectId, userId: team.readerId });

  expect(await server.fetchUnreadCounts(team.readerId)).toMatchObject([{ id: directId }]);
});

test('a direct conversation takes a participant’s new name', async () => {
  await database.doc(`users/${team.authorId}`).update({ displayName: 'Ana Berg' });

  await copyProfileToDirectConversations(database, team.authorId);

  expect((await server.fetchConversation(directId)).participants[team.authorId].displayName).toBe(
    'Ana Berg',
  );
});

test('a direct conversation holds only names once its participants share no project', async () => {
  await database.doc(`projects/${team.projectId}/memberships/${team.readerId}`).delete();

  await copyProfileToDirectConversations(database, team.readerId);

  expect((await server.fetchConversation(directId)).participants).toEqual({
    [team.authorId]: { displayName: 'Ana Ruiz' },
    [team.readerId]: { displayName: 'Zoé Test' },
  });
});

describe('erasing a user', () => {
  test('leaves a direct conversation read-only and without their name', async () => {
    await eraseUserFromConversations(database, team.authorId);

    const conversation = await server.fetchConversation(directId);
    expect(conversation.isArchived).toBe(true);
    expect(JSON.stringify(conversation)).not.toContain('Ana Ruiz');
  });

  test('is not undone by a late profile trigger', async () => {
    await eraseUserFromConversations(database, team.authorId);

    await copyProfileToDirectConversations(database, team.authorId);

    expect(Object.keys((await server.fetchConversation(directId)).participants)).toEqual([
      team.readerId,
    ]);
  });

  test('deletes a direct conversation that has no participant left', async () => {
    await eraseUserFromConversations(database, team.authorId);
    await eraseUserFromConversations(database, team.readerId);

    expect(await server.fetchConversation(directId)).toBeNull();
  });

  test('deletes their reactions', async () => {
    const reactionsPath = `conversations/${team.conversationId}/reactions`;
    await database.collection(reactionsPath).add({ userId: team.authorId });
    await database.collection(reactionsPath).add({ userId: team.readerId });

    await eraseUserFromConversations(database, team.authorId);

    expect(await server.fetchCollection(reactionsPath)).toMatchObject([{ userId: team.readerId }]);
  });
});
