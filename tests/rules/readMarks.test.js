import { randomUUID } from 'node:crypto';
import { assertFails } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDocs, serverTimestamp, setDoc } from 'firebase/firestore';
import { CONVERSATION_IDS, setUpConversationRulesTest } from '../support/conversationRules.js';
import { MEMBER_ACTORS } from '../support/rules.js';

const { getFirestoreAs, listAllowedActors, seedDocuments } = setUpConversationRulesTest();

const READ_MARK = {
  projectId: 'alpha',
  conversationId: CONVERSATION_IDS.channel,
  lastReadAt: new Date(2000),
  isMuted: false,
  updatedAt: serverTimestamp(),
};

function createMark(firestore, { userId = 'engineer', ...fields } = {}) {
  return setDoc(doc(firestore, `users/${userId}/readMarks/${randomUUID()}`), {
    ...READ_MARK,
    ...fields,
  });
}

async function updateMark(firestore, { userId = 'engineer', ...fields } = {}) {
  const path = `users/${userId}/readMarks/${randomUUID()}`;
  await seedDocuments({ [path]: READ_MARK });
  await setDoc(doc(firestore, path), { ...READ_MARK, ...fields });
}

describe.each([
  ['create', createMark],
  ['update', updateMark],
])('%s', (operationName, writeMark) => {
  test('only its owner writes a read mark', async () => {
    expect(await listAllowedActors((firestore) => writeMark(firestore))).toEqual(['engineer']);
  });

  test('only readers of a conversation mark it', async () => {
    expect(
      await listAllowedActors((firestore, userId) => writeMark(firestore, { userId })),
    ).toEqual(MEMBER_ACTORS);
  });

  test.each([
    ['another project', { projectId: 'beta' }],
    ['a future read time', { lastReadAt: new Date('2199-01-01') }],
    ['text as the read time', { lastReadAt: 'now' }],
    ['text as the mute flag', { isMuted: 'yes' }],
    ['a client’s update time', { updatedAt: new Date(0) }],
    ['an unknown field', { count: 0 }],
  ])('rejects %s', (description, fields) =>
    assertFails(writeMark(getFirestoreAs('engineer'), fields)),
  );
});

test('a read mark does not move backwards', () =>
  assertFails(updateMark(getFirestoreAs('engineer'), { lastReadAt: new Date(1000) })));

describe.each(['readMarks', 'unreadCounts'])('%s', (collectionName) => {
  const collectionPath = `users/engineer/${collectionName}`;

  test('are read only by their owner', async () => {
    expect(
      await listAllowedActors((firestore) => getDocs(collection(firestore, collectionPath))),
    ).toEqual(['engineer']);
  });

  test('are deleted by no client', async () => {
    expect(
      await listAllowedActors((firestore) => deleteDoc(doc(firestore, collectionPath, 'stream'))),
    ).toEqual([]);
  });
});

test('no client writes an unread count', async () => {
  const actors = await listAllowedActors((firestore) =>
    setDoc(doc(firestore, 'users/engineer/unreadCounts/stream'), { count: 0 }),
  );

  expect(actors).toEqual([]);
});
