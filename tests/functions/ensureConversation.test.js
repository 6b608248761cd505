import { getChangeRequestThreadId, getDirectConversationId } from '../../domain/conversations.js';
import { ROLES } from '../../domain/permissions.js';
import { NON_MEMBER_CASES, seedConversationActors } from '../support/conversationActors.js';

let server;
let projectId;
let clients;

beforeAll(async () => {
  ({ server, projectId, clients } = await seedConversationActors());
});

async function ensureConversation(actor, conversationId) {
  await clients[actor].callFunction('ensureConversation', { conversationId });
  return server.fetchConversation(conversationId);
}

/** Returns the id of the new change request's thread. */
async function seedChangeRequest() {
  const { id } = await server.database
    .collection(`projects/${projectId}/changeRequests`)
    .add({ title: 'Second provider', proposerId: clients.engineer.userId });
  return getChangeRequestThreadId(projectId, id);
}

test('creates a direct conversation when both teammates call at once', async () => {
  const conversationId = getDirectConversationId(
    clients.stakeholder.userId,
    clients.engineer.userId,
  );

  const conversations = await Promise.all(
    ['stakeholder', 'engineer'].map((actor) => ensureConversation(actor, conversationId)),
  );

  expect(conversations).toMatchObject([{ kind: 'direct' }, { kind: 'direct' }]);
});

test.each([
  ['with someone who shares no project', ['manager', 'outsider']],
  ['with a removed member', ['manager', 'removedMember']],
  ['between two other people', ['engineer', 'stakeholder']],
  ['with oneself', ['manager', 'manager']],
])('rejects a direct conversation %s', async (description, [first, second]) => {
  const result = ensureConversation(
    'manager',
    getDirectConversationId(clients[first].userId, clients[second].userId),
  );

  await expect(result).rejects.toMatchObject({ code: 'permission-denied' });
});

test.each(ROLES)('creates a change request’s thread for the %s', async (role) => {
  const threadId = await seedChangeRequest();

  expect(await ensureConversation(role, threadId)).toMatchObject({ title: 'Second provider' });
});

test.each(NON_MEMBER_CASES)('rejects a change request’s thread for %s', async (actor, code) => {
  const threadId = await seedChangeRequest();

  await expect(ensureConversation(actor, threadId)).rejects.toMatchObject({ code });
});

test('rejects the thread of an unknown change request', () =>
  expect(
    ensureConversation('manager', getChangeRequestThreadId(projectId, 'missing')),
  ).rejects.toMatchObject({ code: 'not-found' }));

test('rejects an id that is a path', () =>
  expect(
    ensureConversation('manager', `${clients.manager.userId}~a/messages/b`),
  ).rejects.toMatchObject({
    code: 'invalid-argument',
  }));
