import { randomUUID } from 'node:crypto';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  updateDoc,
} from 'firebase/firestore';
import { ALL_ACTORS, MEMBER_ACTORS, OUTSIDER_ACTORS, setUpRulesTest } from '../support/rules.js';

const { seedDocuments, getFirestoreAs } = setUpRulesTest();

const COLLECTION_PATH = 'projects/alpha/changeRequests';
const PAST_TIME = new Date('2020-01-01');
const PROPOSING_ACTORS = ['manager', 'engineer'];
const NON_PROPOSING_ACTORS = ['stakeholder', ...OUTSIDER_ACTORS];
const EDIT = { title: 'Edited', revision: 2, updatedAt: serverTimestamp() };
const WITHDRAWAL = { status: 'withdrawn', updatedAt: serverTimestamp() };

const INVALID_CONTENT = [
  ['an empty title', { title: '' }],
  ['a title of 121 characters', { title: 'a'.repeat(121) }],
  ['a title that is a list', { title: ['a'] }],
  ['a description of 4,001 characters', { description: 'a'.repeat(4001) }],
  ['a fractional cost', { costMinor: 1.5 }],
  ['a cost above the limit', { costMinor: 400_000_000_001 }],
  ['a saving above the limit', { costMinor: -400_000_000_001 }],
  ['fractional days', { scheduleDays: 0.5 }],
  ['1,000 days', { scheduleDays: 1000 }],
  ['a client-chosen updatedAt', { updatedAt: new Date('2021-01-01') }],
];

function buildProposal(proposerId, fields) {
  return {
    projectId: 'alpha',
    title: 'Add a provider',
    description: '',
    costMinor: null,
    scheduleDays: null,
    proposerId,
    status: 'open',
    revision: 1,
    createdAt: serverTimestamp(),
    updatedAt: serverTimestamp(),
    ...fields,
  };
}

function getRequestRef(actor, id = randomUUID()) {
  return doc(getFirestoreAs(actor), COLLECTION_PATH, id);
}

function proposeAs(actor, fields) {
  return setDoc(getRequestRef(actor), buildProposal(actor, fields));
}

/** Returns `actor`'s reference to a stored request, which is their own unless `fields` differ. */
async function seedRequest(actor, fields) {
  const requestRef = getRequestRef(actor);
  await seedDocuments({ [requestRef.path]: buildProposal(actor, fields) });
  return requestRef;
}

describe.each([
  ['get', async (actor) => getDoc(await seedRequest(actor))],
  ['list', (actor) => getDocs(collection(getFirestoreAs(actor), COLLECTION_PATH))],
])('%s', (operation, readAs) => {
  test.each(MEMBER_ACTORS)('allows %s', (actor) => assertSucceeds(readAs(actor)));

  test.each(OUTSIDER_ACTORS)('denies %s', (actor) => assertFails(readAs(actor)));
});

describe('propose', () => {
  test.each(PROPOSING_ACTORS)('allows %s', (actor) => assertSucceeds(proposeAs(actor)));

  test.each(NON_PROPOSING_ACTORS)('denies %s', (actor) => assertFails(proposeAs(actor)));

  test('allows every field at its limit', () =>
    assertSucceeds(
      proposeAs('engineer', {
        title: 'é'.repeat(120),
        description: '服'.repeat(4000),
        costMinor: -400_000_000_000,
        scheduleDays: 999,
      }),
    ));

  test.each([
    ...INVALID_CONTENT,
    ['another proposer', { proposerId: 'manager' }],
    ['another project’s id', { projectId: 'beta' }],
    ['a decided status', { status: 'approved' }],
    ['a later revision', { revision: 2 }],
    ['a client-chosen createdAt', { createdAt: PAST_TIME }],
    ['a server-written field', { decidedBy: 'manager' }],
  ])('denies %s', (description, fields) => assertFails(proposeAs('engineer', fields)));

  test('denies a missing field', () => {
    const { costMinor, ...fields } = buildProposal('engineer');

    return assertFails(setDoc(getRequestRef('engineer'), fields));
  });

  test.each(['has space', 'a'.repeat(65)])('denies the id %s', (id) =>
    assertFails(setDoc(getRequestRef('engineer', id), buildProposal('engineer'))),
  );
});

describe.each([
  ['edit', EDIT],
  ['withdraw', WITHDRAWAL],
])('%s', (operation, changes) => {
  test.each(PROPOSING_ACTORS)('allows a proposer who is %s', async (actor) =>
    assertSucceeds(updateDoc(await seedRequest(actor), changes)),
  );

  test.each(NON_PROPOSING_ACTORS)('denies a proposer who is now %s', async (actor) =>
    assertFails(updateDoc(await seedRequest(actor), changes)),
  );

  test.each(ALL_ACTORS)('denies %s on someone else’s request', async (actor) =>
    assertFails(updateDoc(await seedRequest(actor, { proposerId: 'teammate' }), changes)),
  );

  test.each(['approved', 'rejected', 'withdrawn'])('denies a request that is %s', async (status) =>
    assertFails(updateDoc(await seedRequest('engineer', { status }), changes)),
  );

  test.each([
    ['approving it', { status: 'approved' }],
    ['rejecting it', { status: 'rejected' }],
    ['a server-written field', { decidedBy: 'manager' }],
    ['a new proposer', { proposerId: 'engineer' }],
    ['a new project', { projectId: 'beta' }],
    ['a new createdAt', { createdAt: PAST_TIME }],
    ['a client-chosen updatedAt', { updatedAt: PAST_TIME }],
  ])('denies %s', async (description, fields) =>
    assertFails(updateDoc(await seedRequest('manager'), { ...changes, ...fields })),
  );
});

test('an edit can change all of the content', async () => {
  const changes = { ...EDIT, description: 'Why', costMinor: 100, scheduleDays: -2 };

  await assertSucceeds(updateDoc(await seedRequest('engineer'), changes));
});

test.each([
  ...INVALID_CONTENT,
  ['the same revision', { revision: 1 }],
  ['a skipped revision', { revision: 3 }],
  ['a removed field', { costMinor: deleteField() }],
])('an edit with %s is denied', async (description, fields) =>
  assertFails(updateDoc(await seedRequest('engineer'), { ...EDIT, ...fields })),
);

test('a withdrawal cannot change the content', async () =>
  assertFails(updateDoc(await seedRequest('engineer'), { ...WITHDRAWAL, title: 'Edited' })));

test.each(ALL_ACTORS)('%s cannot delete their own request', async (actor) =>
  assertFails(deleteDoc(await seedRequest(actor))),
);
