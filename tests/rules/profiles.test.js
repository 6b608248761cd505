import { randomUUID } from 'node:crypto';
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
import { INITIAL_PROFILE_FIELDS } from '../../domain/profile.js';
import { ALL_ACTORS, setUpRulesTest } from '../support/rules.js';

const OWNER = 'engineer';
const OTHER_ACTORS = ALL_ACTORS.filter((actor) => actor !== OWNER);
const { seedDocuments, getFirestoreAs } = setUpRulesTest();

function buildDataUrl(length) {
  return 'data:image/webp;base64,'.padEnd(length, 'A');
}

const INVALID_FIELDS = [
  ['a role', { role: 'manager' }],
  ['a paid feature', { plan: 'pro' }],
  ['another e-mail', { email: 'other@example.com' }],
  ['an empty name', { displayName: '' }],
  ['a name of 61 characters', { displayName: 'x'.repeat(61) }],
  ['a bio of 281 characters', { bio: 'x'.repeat(281) }],
  ['a phone of 31 characters', { phone: '1'.repeat(31) }],
  ['a title of 61 characters', { jobTitle: 'x'.repeat(61) }],
  ['an empty time zone', { timezone: '' }],
  ['a remote avatar', { avatarUrl: 'https://example.com/avatar.png' }],
  ['an oversized avatar', { avatarUrl: buildDataUrl(100_001) }],
  ['an oversized thumbnail', { avatarThumbnailUrl: buildDataUrl(8001) }],
  ['a non-boolean focusOn', { focusOn: 'yes' }],
  ['an invalid quietStart', { quietStart: '24:00' }],
  ['an invalid quietEnd', { quietEnd: '7:00' }],
  ['a client’s createdAt', { createdAt: new Date(0) }],
  ['a client’s lastSeenAt', { lastSeenAt: new Date(0) }],
];

function buildProfile(userId) {
  return {
    email: `${userId}@example.com`,
    displayName: 'Zoé Test',
    ...INITIAL_PROFILE_FIELDS,
    lastSeenAt: serverTimestamp(),
    createdAt: serverTimestamp(),
  };
}

function getProfileRef(actor, userId = OWNER) {
  return doc(getFirestoreAs(actor), 'users', userId);
}

function createOwnProfile(userId, fields) {
  return setDoc(getProfileRef(userId, userId), { ...buildProfile(userId), ...fields });
}

beforeAll(() => seedDocuments({ [`users/${OWNER}`]: buildProfile(OWNER) }));

describe.each([
  ['read', (actor) => getDoc(getProfileRef(actor))],
  ['update', (actor) => updateDoc(getProfileRef(actor), { bio: actor })],
])('%s a profile', (operationName, runOperation) => {
  test('is allowed for its owner', () => assertSucceeds(runOperation(OWNER)));

  test.each(OTHER_ACTORS)('is denied for %s', (actor) => assertFails(runOperation(actor)));
});

describe('create a profile', () => {
  test('is allowed for its owner', () => assertSucceeds(createOwnProfile(randomUUID())));

  test('is denied under another user’s id', () =>
    assertFails(setDoc(getProfileRef('manager', 'stakeholder'), buildProfile('manager'))));

  test('is denied for a deleted user', () => assertFails(createOwnProfile('deletedUser')));

  test.each(INVALID_FIELDS)('is denied with %s', (description, fields) =>
    assertFails(createOwnProfile('nonMember', fields)),
  );
});

test('an update can fill every field to its limit', () =>
  assertSucceeds(
    updateDoc(getProfileRef(OWNER), {
      displayName: 'é'.repeat(60),
      bio: '界'.repeat(280),
      phone: '1'.repeat(30),
      jobTitle: 'x'.repeat(60),
      avatarUrl: buildDataUrl(100_000),
      avatarThumbnailUrl: buildDataUrl(8000),
    }),
  ));

test.each(INVALID_FIELDS)('an update is denied with %s', (description, fields) =>
  assertFails(updateDoc(getProfileRef(OWNER), fields)),
);

test('no client can list profiles', () =>
  assertFails(getDocs(collection(getFirestoreAs(OWNER), 'users'))));

test('only the server deletes a profile', () => assertFails(deleteDoc(getProfileRef(OWNER))));
