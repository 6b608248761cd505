import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import { getReactionId } from '../../domain/conversations.js';
import { buildReactionFields, REACTION_LABELS } from '../../domain/reactions.js';
import {
  buildTestMessage,
  CONVERSATION_IDS,
  READERS_BY_CONVERSATION,
  setUpConversationRulesTest,
} from '../support/conversationRules.js';
import { MEMBER_ACTORS } from '../support/rules.js';

const { getFirestoreAs, listAllowedActors, seedDocuments } = setUpConversationRulesTest();
const CREATED_AT = new Timestamp(1_800_000_000, 123_987_000);

/** Seeds a message, and returns the `path` and `fields` of a reaction to it. */
async function prepareReaction({ conversationName = 'channel', id, ...overrides }) {
  const conversationId = CONVERSATION_IDS[conversationName];
  const message = { id: randomUUID(), replyToId: null, createdAt: CREATED_AT.toMillis() };
  await seedDocuments({
    [`conversations/${conversationId}/messages/${message.id}`]: buildTestMessage(
      conversationId,
      'engineer',
      { createdAt: CREATED_AT },
    ),
  });
  const fields = {
    ...buildReactionFields(message, { userId: 'engineer', emoji: '👍' }),
    ...overrides,
  };
  return {
    path: `conversations/${conversationId}/reactions/${id ?? getReactionId(fields)}`,
    fields,
  };
}

async function createReaction(firestore, options) {
  const { path, fields } = await prepareReaction(options);
  await setDoc(doc(firestore, path), fields);
}

async function seedReaction(options) {
  const { path, fields } = await prepareReaction(options);
  await seedDocuments({ [path]: fields });
  return path;
}

test.each(Object.entries(READERS_BY_CONVERSATION))(
  'reactions of %s are read by %j',
  async (name, expectedActors) => {
    const actors = await listAllowedActors((firestore) =>
      getDocs(collection(firestore, 'conversations', CONVERSATION_IDS[name], 'reactions')),
    );

    expect(actors).toEqual(expectedActors);
  },
);

test.each([
  ['announcements', MEMBER_ACTORS],
  ['archivedChannel', []],
  ['direct', ['engineer', 'stakeholder']],
])('%s takes reactions from %j', async (conversationName, expectedActors) => {
  const actors = await listAllowedActors((firestore, userId) =>
    createReaction(firestore, { conversationName, userId }),
  );

  expect(actors).toEqual(expectedActors);
});

test.each(Object.keys(REACTION_LABELS))('accepts %s', (emoji) =>
  assertSucceeds(createReaction(getFirestoreAs('engineer'), { emoji })),
);

test.each([
  ['another user', { userId: 'manager' }],
  ['an id that its fields do not give', { id: 'duplicate' }],
  ['text as the emoji', { emoji: 'spam' }],
  ['a missing message', { messageId: 'missing' }],
  ['another thread', { replyToId: 'other' }],
  ['another message time', { messageTime: 1 }],
  ['an unknown field', { count: 5 }],
])('rejects %s', (description, fields) =>
  assertFails(createReaction(getFirestoreAs('engineer'), fields)),
);

test('only its owner removes a reaction', async () => {
  const actors = await listAllowedActors(async (firestore) =>
    deleteDoc(doc(firestore, await seedReaction({ userId: 'engineer' }))),
  );

  expect(actors).toEqual(['engineer']);
});

test('an owner removes a reaction only while they can read', async () => {
  const actors = await listAllowedActors(async (firestore, userId) =>
    deleteDoc(doc(firestore, await seedReaction({ userId }))),
  );

  expect(actors).toEqual(MEMBER_ACTORS);
});

test('no client updates a reaction', async () => {
  const path = await seedReaction({ userId: 'engineer' });

  expect(
    await listAllowedActors((firestore) => updateDoc(doc(firestore, path), { emoji: '🎉' })),
  ).toEqual([]);
});
