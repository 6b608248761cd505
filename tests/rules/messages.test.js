import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { DELETED_MESSAGE_FIELDS } from '../../domain/messages.js';
import {
  buildTestMessage,
  CONVERSATION_IDS,
  READERS_BY_CONVERSATION,
  setUpConversationRulesTest,
} from '../support/conversationRules.js';
import { MEMBER_ACTORS } from '../support/rules.js';

const { getFirestoreAs, listAllowedActors, seedDocuments } = setUpConversationRulesTest();
const CHANNEL_ID = CONVERSATION_IDS.channel;
const EDIT_FIELDS = { body: 'Edited', mentions: [] };

function getMessagePath(conversationId, messageId = randomUUID()) {
  return `conversations/${conversationId}/messages/${messageId}`;
}

function createAsEngineer(fields, messageId) {
  const messageRef = doc(getFirestoreAs('engineer'), getMessagePath(CHANNEL_ID, messageId));
  return setDoc(messageRef, buildTestMessage(CHANNEL_ID, 'engineer', fields));
}

/** Seeds a message, by default the engineer's, and has `actor` write `fields` to it. */
async function updateMessage(fields, { actor = 'engineer', ...storedFields } = {}) {
  const path = getMessagePath(CHANNEL_ID);
  await seedDocuments({ [path]: buildTestMessage(CHANNEL_ID, 'engineer', storedFields) });
  await updateDoc(doc(getFirestoreAs(actor), path), { editedAt: serverTimestamp(), ...fields });
}

beforeAll(() =>
  seedDocuments({
    [getMessagePath(CHANNEL_ID, 'parent')]: buildTestMessage(CHANNEL_ID, 'engineer'),
    [getMessagePath(CHANNEL_ID, 'reply')]: buildTestMessage(CHANNEL_ID, 'engineer', {
      replyToId: 'parent',
    }),
  }),
);

test.each(Object.entries(READERS_BY_CONVERSATION))(
  'messages of %s are read by %j',
  async (name, expectedActors) => {
    const actors = await listAllowedActors((firestore) =>
      getDocs(collection(firestore, 'conversations', CONVERSATION_IDS[name], 'messages')),
    );

    expect(actors).toEqual(expectedActors);
  },
);

describe('create', () => {
  test.each([
    ['announcements', ['manager']],
    ['channel', ['manager', 'engineer']],
    ['archivedChannel', []],
    ['projectThread', ['manager', 'engineer']],
    ['changeRequestThread', MEMBER_ACTORS],
    ['direct', ['engineer', 'stakeholder']],
  ])('%s takes messages from %j', async (name, expectedActors) => {
    const conversationId = CONVERSATION_IDS[name];

    const actors = await listAllowedActors((firestore, actor) =>
      setDoc(
        doc(firestore, getMessagePath(conversationId)),
        buildTestMessage(conversationId, actor),
      ),
    );

    expect(actors).toEqual(expectedActors);
  });

  test.each([
    ['4,000 characters', { body: 'é'.repeat(4000) }],
    ['a top-level parent', { replyToId: 'parent' }],
    ['a change request', { changeRequestId: 'first' }],
  ])('accepts %s', (description, fields) => assertSucceeds(createAsEngineer(fields)));

  test.each([
    ['another author', { authorId: 'manager' }],
    ['another conversation', { conversationId: CONVERSATION_IDS.announcements }],
    ['an empty body', { body: '', mentions: [] }],
    ['4,001 characters', { body: 'a'.repeat(4001) }],
    ['mentions that are no list', { mentions: 'manager' }],
    ['mentions longer than the body', { mentions: ['a'.repeat(100)] }],
    ['a missing parent', { replyToId: 'missing' }],
    ['a reply as the parent', { replyToId: 'reply' }],
    ['a path as the change request', { changeRequestId: 'a/b' }],
    ['a deleted message', { isDeleted: true }],
    ['a client’s time', { createdAt: new Date(0) }],
    ['a reply count', { replyCount: 5 }],
  ])('rejects %s', (description, fields) => assertFails(createAsEngineer(fields)));

  test('rejects an id that contains the id separator', () =>
    assertFails(createAsEngineer({}, 'a~b')));
});

describe('edit', () => {
  test('only its author edits a message', async () => {
    expect(
      await listAllowedActors((firestore, actor) => updateMessage(EDIT_FIELDS, { actor })),
    ).toEqual(['engineer']);
  });

  test('an author edits only while they can post', async () => {
    const actors = await listAllowedActors((firestore, actor) =>
      updateMessage(EDIT_FIELDS, { actor, authorId: actor }),
    );

    expect(actors).toEqual(['manager', 'engineer']);
  });

  test.each([
    ['an empty body', { body: '' }],
    ['a new author', { authorId: 'manager' }],
    ['a reply count', { replyCount: 5 }],
    ['a client’s time', { editedAt: new Date(0) }],
  ])('rejects %s', (description, fields) =>
    assertFails(updateMessage({ ...EDIT_FIELDS, ...fields })),
  );

  test('rejects a deleted message', () =>
    assertFails(updateMessage(EDIT_FIELDS, DELETED_MESSAGE_FIELDS)));
});

describe('delete', () => {
  test('only its author deletes a message', async () => {
    const actors = await listAllowedActors((firestore, actor) =>
      updateMessage(DELETED_MESSAGE_FIELDS, { actor }),
    );

    expect(actors).toEqual(['engineer']);
  });

  test('an author deletes for as long as they can read', async () => {
    const actors = await listAllowedActors((firestore, actor) =>
      updateMessage(DELETED_MESSAGE_FIELDS, { actor, authorId: actor }),
    );

    expect(actors).toEqual(MEMBER_ACTORS);
  });

  test.each([
    ['an unset flag', { isDeleted: false }],
    ['a remaining body', { body: 'Hello' }],
    ['remaining mentions', { mentions: ['manager'] }],
    ['a remaining change request', { changeRequestId: 'first' }],
    ['a new author', { authorId: 'manager' }],
  ])('rejects %s', (description, fields) =>
    assertFails(updateMessage({ ...DELETED_MESSAGE_FIELDS, ...fields })),
  );

  test('no client removes a message’s document', async () => {
    const actors = await listAllowedActors((firestore) =>
      deleteDoc(doc(firestore, getMessagePath(CHANNEL_ID, 'parent'))),
    );

    expect(actors).toEqual([]);
  });
});
