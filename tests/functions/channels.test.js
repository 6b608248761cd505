import { randomUUID } from 'node:crypto';
import {
  getAnnouncementsId,
  getChannelId,
  getGeneralChannelId,
} from '../../domain/conversations.js';
import { NON_MEMBER_CASES, seedConversationActors } from '../support/conversationActors.js';

let server;
let projectId;
let clients;

beforeAll(async () => {
  ({ server, projectId, clients } = await seedConversationActors());
});

function createChannel(actor, fields) {
  const input = { projectId, channelKey: randomUUID(), title: randomUUID(), ...fields };
  return clients[actor].callFunction('createChannel', input);
}

/** Calls `functionName` on a new channel, and returns the channel afterwards. */
async function updateNewChannel(actor, functionName, fields) {
  const { conversationId } = await createChannel('manager');
  await clients[actor].callFunction(functionName, { conversationId, ...fields });
  return server.fetchConversation(conversationId);
}

describe.each(['manager', 'engineer'])('the %s', (actor) => {
  test('creates a channel', async () => {
    const { conversationId } = await createChannel(actor, { title: ` ${actor} ` });

    expect(await server.fetchConversation(conversationId)).toMatchObject({
      projectId,
      kind: 'channel',
      title: actor,
    });
  });

  test('renames a channel', async () => {
    const title = `renamed by ${actor}`;

    expect(await updateNewChannel(actor, 'renameChannel', { title })).toMatchObject({ title });
  });

  test('archives a channel', async () => {
    expect(await updateNewChannel(actor, 'setChannelArchived', { isArchived: true })).toMatchObject(
      { isArchived: true },
    );
  });
});

describe.each([['stakeholder', 'permission-denied'], ...NON_MEMBER_CASES])('%s', (actor, code) => {
  test('cannot create a channel', () =>
    expect(createChannel(actor)).rejects.toMatchObject({ code }));

  test.each([
    ['renameChannel', { title: 'renamed' }],
    ['setChannelArchived', { isArchived: true }],
  ])('cannot call %s', (functionName, fields) =>
    expect(updateNewChannel(actor, functionName, fields)).rejects.toMatchObject({ code }),
  );
});

describe('channels', () => {
  const DUPLICATE_ERROR = {
    details: { fieldErrors: { title: 'This project already has a channel with this name.' } },
  };

  test('a repeated create returns the same channel', async () => {
    const fields = { channelKey: 'repeated', title: 'repeated' };
    await createChannel('manager', fields);

    expect(await createChannel('manager', fields)).toEqual({
      conversationId: `${projectId}~channel~repeated`,
    });
  });

  test('a new channel cannot take a name in use', () =>
    expect(createChannel('manager', { title: 'Général' })).rejects.toMatchObject(DUPLICATE_ERROR));

  test('a renamed channel cannot take a name in use', () =>
    expect(
      updateNewChannel('manager', 'renameChannel', { title: 'general' }),
    ).rejects.toMatchObject(DUPLICATE_ERROR));

  test.each([
    ['the general channel', getGeneralChannelId, 'invalid-argument'],
    ['announcements', getAnnouncementsId, 'invalid-argument'],
    ['a missing channel', (id) => getChannelId(id, 'missing'), 'not-found'],
  ])('%s cannot be archived', async (description, getConversationId, code) => {
    const input = { conversationId: getConversationId(projectId), isArchived: true };

    await expect(clients.manager.callFunction('setChannelArchived', input)).rejects.toMatchObject({
      code,
    });
  });

  test('a project has at most 200 channels', async () => {
    const team = await server.seedTeam();
    const batch = server.database.batch();
    for (let index = 1; index < 200; index += 1) {
      batch.create(server.database.doc(`conversations/${getChannelId(team.projectId, index)}`), {
        projectId: team.projectId,
        kind: 'channel',
        title: `${index}`,
      });
    }
    await batch.commit();

    const result = server.createClient(team.authorId).callFunction('createChannel', {
      projectId: team.projectId,
      channelKey: 'extra',
      title: 'extra',
    });

    await expect(result).rejects.toMatchObject({ code: 'limit-exceeded' });
  });
});
