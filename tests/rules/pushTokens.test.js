import { createHash, randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, doc, serverTimestamp, setDoc } from 'firebase/firestore';
import { setUpRulesTest } from '../support/rules.js';

const OWNER = 'engineer';
const { seedDocuments, getFirestoreAs, listAllowedActors, listActorsAllowedTo } = setUpRulesTest();

function buildPushToken({ token = randomUUID(), ...fields } = {}) {
  return {
    id: createHash('sha256').update(token).digest('hex'),
    userId: OWNER,
    token,
    platform: 'android',
    apnsEnvironment: null,
    updatedAt: serverTimestamp(),
    ...fields,
  };
}

function writePushToken(firestore, { id, ...fields }) {
  return setDoc(doc(firestore, 'pushTokens', id), fields);
}

async function seedPushToken() {
  const { id, ...fields } = buildPushToken();
  await seedDocuments({ [`pushTokens/${id}`]: fields });
  return { id, ...fields };
}

describe('create', () => {
  test('only its owner creates a token', async () => {
    expect(
      await listAllowedActors((firestore) => writePushToken(firestore, buildPushToken())),
    ).toEqual([OWNER]);
  });

  test('a deleted user cannot create their own', () =>
    assertFails(
      writePushToken(getFirestoreAs('deletedUser'), buildPushToken({ userId: 'deletedUser' })),
    ));

  test.each(['development', 'production'])('accepts an iOS token for %s', (apnsEnvironment) =>
    assertSucceeds(
      writePushToken(getFirestoreAs(OWNER), buildPushToken({ platform: 'ios', apnsEnvironment })),
    ),
  );

  test.each([
    ['an unknown field', { role: 'manager' }],
    ['an empty token', { token: '' }],
    ['a token over 4,096 characters', { token: 'x'.repeat(4097) }],
    ['an unknown platform', { platform: 'web' }],
    ['an unknown apnsEnvironment', { apnsEnvironment: 'staging' }],
    ['a client timestamp', { updatedAt: new Date(0) }],
    ['an id that is not the token’s hash', { id: 'other' }],
  ])('rejects %s', (description, fields) =>
    assertFails(writePushToken(getFirestoreAs(OWNER), buildPushToken(fields))),
  );
});

describe('update', () => {
  test('only its owner overwrites a token', async () => {
    const actors = await listAllowedActors(async (firestore, userId) =>
      writePushToken(firestore, { ...(await seedPushToken()), userId }),
    );

    expect(actors).toEqual([OWNER]);
  });

  test('its owner cannot give a token to another user', async () =>
    assertFails(
      writePushToken(getFirestoreAs(OWNER), { ...(await seedPushToken()), userId: 'manager' }),
    ));
});

test('only its owner deletes a token', async () => {
  const actors = await listAllowedActors(async (firestore) =>
    deleteDoc(doc(firestore, 'pushTokens', (await seedPushToken()).id)),
  );

  expect(actors).toEqual([OWNER]);
});

test.each(['get', 'list'])('no client can %s tokens', async (operation) => {
  const { id } = await seedPushToken();

  expect(await listActorsAllowedTo(operation, 'pushTokens', id)).toEqual([]);
});
