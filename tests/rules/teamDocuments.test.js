import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  doc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { MEMBER_ACTORS, OPERATIONS, setUpRulesTest, WRITE_OPERATIONS } from '../support/rules.js';

const { seedDocuments, getFirestoreAs, listAllowedActors, listActorsAllowedTo } = setUpRulesTest();

const MEMBER_READABLE_PATHS = [
  'backlogItems',
  'bugs',
  'buildRuns',
  'buildRuns/run/logChunks',
  'checklistItems',
  'checklists',
  'designItems',
  'directories',
  'docListings',
  'docs',
  'events',
  'memberships',
  'milestones',
  'pipelines',
  'reportNotes',
  'risks',
  'spend',
  'sprints',
  'summaries',
].map((path) => `projects/alpha/${path}`);

const SERVER_ONLY_PATHS = [
  'deletedUsers',
  'projects/alpha/counters',
  'projects/alpha/formerMembers',
  'projects/alpha/idempotencyKeys',
  'projects/alpha/locks',
  'projects/alpha/pendingJobs',
  'projects/alpha/pipelineSecrets',
  'deletedProjects',
  'users/manager/pushReceipts',
  'users/manager/rateLimits',
  'users/manager/locks',
];

beforeAll(() => {
  const paths = [...MEMBER_READABLE_PATHS, ...SERVER_ONLY_PATHS, 'invites'];
  return seedDocuments(
    Object.fromEntries(
      paths.map((path) => [`${path}/existing`, { projectId: 'alpha', createdBy: 'manager' }]),
    ),
  );
});

describe.each(MEMBER_READABLE_PATHS)('%s', (path) => {
  test.each(['get', 'list'])('only members can %s', async (operation) => {
    expect(await listActorsAllowedTo(operation, path, 'existing')).toEqual(MEMBER_ACTORS);
  });

  test.each(WRITE_OPERATIONS)('no client can %s', async (operation) => {
    expect(await listActorsAllowedTo(operation, path, 'existing')).toEqual([]);
  });
});

describe.each([...SERVER_ONLY_PATHS, 'invites'])('%s', (path) => {
  test.each(Object.keys(OPERATIONS))('no client can %s', async (operation) => {
    expect(await listActorsAllowedTo(operation, path, 'existing')).toEqual([]);
  });
});

describe('projects', () => {
  test('only members can get one', async () => {
    expect(await listActorsAllowedTo('get', 'projects', 'alpha')).toEqual(MEMBER_ACTORS);
  });

  test.each(['list', ...WRITE_OPERATIONS])('no client can %s', async (operation) => {
    expect(await listActorsAllowedTo(operation, 'projects', 'alpha')).toEqual([]);
  });
});

test('only a project’s managers can list its invites', async () => {
  const allowedActors = await listAllowedActors((firestore) =>
    getDocs(query(collection(firestore, 'invites'), where('projectId', '==', 'alpha'))),
  );

  expect(allowedActors).toEqual(['manager']);
});

describe('memberships', () => {
  function listMemberships(actor, userId) {
    return getDocs(
      query(collectionGroup(getFirestoreAs(actor), 'memberships'), where('userId', '==', userId)),
    );
  }

  test('a user can list their own', () => assertSucceeds(listMemberships('engineer', 'engineer')));

  test('a user cannot list another user’s', () =>
    assertFails(listMemberships('manager', 'engineer')));

  test('a deleted user cannot list their own', () =>
    assertFails(listMemberships('deletedUser', 'deletedUser')));

  test('a member cannot change their own role', () =>
    assertFails(
      updateDoc(doc(getFirestoreAs('engineer'), 'projects/alpha/memberships/engineer'), {
        role: 'manager',
      }),
    ));

  test('a user cannot add themselves to a project', () =>
    assertFails(
      setDoc(doc(getFirestoreAs('nonMember'), 'projects/alpha/memberships/nonMember'), {
        projectId: 'alpha',
        userId: 'nonMember',
        role: 'manager',
      }),
    ));
});
