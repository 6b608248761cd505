import { randomUUID } from 'node:crypto';
import {
  getAnnouncementsId,
  getChangeRequestThreadId,
  getChannelId,
  getDirectConversationId,
  getGeneralChannelId,
} from '../../domain/conversations.js';
import { ROLES } from '../../domain/permissions.js';
import { createTestClient } from '../support/clients.js';
import { createIsolatedMessageServer } from '../support/isolatedMessageServer.js';

const server = createIsolatedMessageServer();
const userIds = {};
let projectId;

beforeAll(async () => {
  const members = await Promise.all(ROLES.map((role) => server.seedUser({ role })));
  const outsider = await server.seedUser({ role: 'manager' });
  members.forEach(({ role, id }) => (userIds[role] = id));
  userIds.outsider = outsider.id;
  ({ projectId } = await server.seedChannel(members));
  await server.seedChannel([outsider]);
});

function getClient(actor) {
  return actor === 'signedOut' ? createTestClient() : server.createClient(userIds[actor]);
}

function createChannel(actor, fields) {
  const input = { projectId, channelKey: randomUUID(), title: randomUUID(), ...fields };
  return getClient(actor).callFunction('createChannel', input);
}

/** Calls `functionName` on a new channel, and returns the channel afterwards. */
async function updateNewChannel(actor, functionName, fields) {
  const { conversationId } = await createChannel('manager');
  await getClient(actor).callFunction(functionName, { conversationId, ...fields });
  return server.fetchConversation(conversationId);
}

async function ensureConversation(actor, conversationId) {
  await getClient(actor).callFunction('ensureConversation', { conversationId });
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

describe.each([
  ['stakeholder', 'permission-denied'],
  ['outsider', 'permission-denied'],
  ['signedOut', 'unauthenticated'],
])('%s', (actor, code) => {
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

    await expect(
      getClient('manager').callFunction('setChannelArchived', input),
    ).rejects.toMatchObject({ code });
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

describe('ensureConversation', () => {
  test('creates a direct conversation when both teammates call at once', async () => {
    const conversationId = getDirectConversationId(userIds.stakeholder, userIds.engineer);

    const conversations = await Promise.all(
      ['stakeholder', 'engineer'].map((actor) => ensureConversation(actor, conversationId)),
    );

    expect(conversations).toMatchObject([{ kind: 'direct' }, { kind: 'direct' }]);
  });

  test.each([
    ['with someone who shares no project', ['manager', 'outsider']],
    ['between two other people', ['engineer', 'stakeholder']],
    ['with oneself', ['manager', 'manager']],
  ])('rejects a direct conversation %s', async (description, [first, second]) => {
    const result = ensureConversation(
      'manager',
      getDirectConversationId(userIds[first], userIds[second]),
    );

    await expect(result).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test.each(ROLES)('creates a change request’s thread for the %s', async (role) => {
    await server.database
      .doc(`projects/${projectId}/changeRequests/${role}`)
      .set({ title: 'Second provider', proposerId: userIds.engineer });

    expect(await ensureConversation(role, getChangeRequestThreadId(projectId, role))).toMatchObject(
      { title: 'Second provider' },
    );
  });

  test.each([
    ['manager', 'not-found'],
    ['outsider', 'permission-denied'],
  ])('answers the %s with %s for an unknown change request', async (actor, code) => {
    await expect(
      ensureConversation(actor, getChangeRequestThreadId(projectId, 'missing')),
    ).rejects.toMatchObject({ code });
  });

  test('rejects an id that is a path', () =>
    expect(ensureConversation('manager', `${userIds.manager}~a/messages/b`)).rejects.toMatchObject({
      code: 'invalid-argument',
    }));
});
