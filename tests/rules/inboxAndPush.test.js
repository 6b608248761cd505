import { createHash, randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { ALL_ACTORS, setUpRulesTest } from '../support/rules.js';

const { seedDocuments, getFirestoreAs } = setUpRulesTest();

const OWNER = 'engineer';
const OTHER_ACTORS = ALL_ACTORS.filter((actor) => actor !== OWNER);

function getDocumentAs(actor, path) {
  return doc(getFirestoreAs(actor), path);
}

function buildPushToken({ token = randomUUID(), ...fields } = {}) {
  return {
    path: `pushTokens/${createHash('sha256').update(token).digest('hex')}`,
    fields: {
      userId: OWNER,
      token,
      platform: 'android',
      apnsEnvironment: null,
      updatedAt: serverTimestamp(),
      ...fields,
    },
  };
}

async function seedPushToken(overrides) {
  const { path, fields } = buildPushToken(overrides);
  await seedDocuments({ [path]: fields });
  return { path, fields };
}

describe('pushTokens', () => {
  test.each([
    ['android', null],
    ['ios', 'development'],
    ['ios', 'production'],
  ])('the owner creates an %s token with apnsEnvironment %s', async (platform, apnsEnvironment) => {
    const { path, fields } = buildPushToken({ platform, apnsEnvironment });

    await assertSucceeds(setDoc(getDocumentAs(OWNER, path), fields));
  });

  test('the owner updates and deletes a token', async () => {
    const { path, fields } = await seedPushToken();

    await assertSucceeds(setDoc(getDocumentAs(OWNER, path), fields));
    await assertSucceeds(deleteDoc(getDocumentAs(OWNER, path)));
  });

  test.each([
    ['an unknown field', { role: 'manager' }],
    ['an empty token', { token: '' }],
    ['a token over 4,096 characters', { token: 'x'.repeat(4097) }],
    ['an unknown platform', { platform: 'web' }],
    ['an unknown apnsEnvironment', { apnsEnvironment: 'staging' }],
    ['a client timestamp', { updatedAt: new Date(0) }],
  ])('rejects %s', async (description, overrides) => {
    const { path, fields } = buildPushToken(overrides);

    await assertFails(setDoc(getDocumentAs(OWNER, path), fields));
  });

  test('rejects a token whose hash is not the document’s id', async () => {
    const { path, fields } = await seedPushToken();

    await assertFails(setDoc(getDocumentAs(OWNER, path), { ...fields, token: 'other-token' }));
  });

  test.each(OTHER_ACTORS)('%s cannot create a token for another user', async (actor) => {
    const { path, fields } = buildPushToken();

    await assertFails(setDoc(getDocumentAs(actor, path), fields));
  });

  test.each(OTHER_ACTORS)('%s cannot take over or delete another user’s token', async (actor) => {
    const { path, fields } = await seedPushToken();

    await assertFails(setDoc(getDocumentAs(actor, path), { ...fields, userId: actor }));
    await assertFails(deleteDoc(getDocumentAs(actor, path)));
  });

  test('a deleted user cannot create a token', async () => {
    const { path, fields } = buildPushToken({ userId: 'deletedUser' });

    await assertFails(setDoc(getDocumentAs('deletedUser', path), fields));
  });

  test.each(ALL_ACTORS)('%s cannot read tokens', async (actor) => {
    const { path } = await seedPushToken();

    await assertFails(getDoc(getDocumentAs(actor, path)));
    await assertFails(getDocs(collection(getFirestoreAs(actor), 'pushTokens')));
  });
});

describe('inbox', () => {
  const INBOX_PATH = `users/${OWNER}/inbox`;
  const ENTRY_PATH = `${INBOX_PATH}/entry`;

  beforeAll(() => seedDocuments({ [ENTRY_PATH]: { projectId: 'alpha' } }));

  test('the owner reads their entries', async () => {
    await assertSucceeds(getDoc(getDocumentAs(OWNER, ENTRY_PATH)));
    await assertSucceeds(getDocs(collection(getFirestoreAs(OWNER), INBOX_PATH)));
  });

  test.each(OTHER_ACTORS)('%s cannot read another user’s entries', async (actor) => {
    await assertFails(getDoc(getDocumentAs(actor, ENTRY_PATH)));
    await assertFails(getDocs(collection(getFirestoreAs(actor), INBOX_PATH)));
  });

  test('a deleted user cannot read their entries', async () => {
    await assertFails(
      getDocs(collection(getFirestoreAs('deletedUser'), 'users/deletedUser/inbox')),
    );
  });

  test.each(ALL_ACTORS)('%s cannot write entries', async (actor) => {
    await assertFails(setDoc(getDocumentAs(actor, `${INBOX_PATH}/new`), { projectId: 'alpha' }));
    await assertFails(updateDoc(getDocumentAs(actor, ENTRY_PATH), { summary: 'Changed' }));
    await assertFails(deleteDoc(getDocumentAs(actor, ENTRY_PATH)));
  });
});

test('pushReceipts are closed to their user', async () => {
  const receipt = getDocumentAs(OWNER, `users/${OWNER}/pushReceipts/notification`);

  await assertFails(getDoc(receipt));
  await assertFails(setDoc(receipt, {}));
});
