import { randomUUID } from 'node:crypto';
import { createServerDriver } from '../../dev/server/serverDriver.js';
import { createProfile } from '../../src/services/profile.js';
import {
  createTestClient,
  createTestMember,
  createTestProject,
  TEST_PASSWORD,
} from '../support/clients.js';
import { fetchSummary } from '../support/queries.js';
import {
  createServerMember,
  createServerProject,
  createServerUser,
  driver,
  fetchStoredFields,
  fetchStoredRoles,
} from '../support/serverTeam.js';

test('a sign-in older than five minutes is rejected', async () => {
  const { userId } = await createServerUser();
  const laterClient = driver.createClient(userId, new Date(Date.now() + 6 * 60_000));

  await expect(laterClient.callFunction('deleteAccount', {})).rejects.toMatchObject({
    code: 'recent-sign-in-required',
  });
});

test('a deletion that failed before it removed the sign-in can be run again', async () => {
  const { auth } = driver.dependencies;
  const user = await createServerUser();
  const failingAuth = {
    getUser: (userId) => auth.getUser(userId),
    deleteUser: () => Promise.reject(new Error('interrupted')),
  };
  const failingClient = createServerDriver({ auth: failingAuth }).createClient(user.userId);
  await expect(failingClient.callFunction('deleteAccount', {})).rejects.toThrow('interrupted');

  await user.callFunction('deleteAccount', {});

  await expect(auth.getUser(user.userId)).rejects.toMatchObject({ code: 'auth/user-not-found' });
});

describe('after a deletion', () => {
  let project;
  let user;

  beforeAll(async () => {
    project = await createServerProject();
    user = await createTestMember(project, 'engineer');
    await user.callFunction('deleteAccount', {});
  });

  test('the password no longer signs in', async () => {
    const credentials = { email: user.email, password: TEST_PASSWORD };

    await expect(createTestClient().auth.signIn(credentials)).rejects.toMatchObject({
      code: expect.stringMatching(/^auth\/(invalid-credential|user-not-found)$/),
    });
  });

  test('an earlier token cannot read the project', async () => {
    await expect(fetchSummary(user, project.projectId)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('an earlier token cannot re-create the profile', async () => {
    await expect(createProfile({ ...user, timezone: 'UTC' })).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  // The emulator rejects a deleted user's token by itself, which production does not.
  test('a callable rejects the user’s id', async () => {
    await expect(
      createTestProject({ manager: driver.createClient(user.userId) }),
    ).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });
});

describe('a sole manager', () => {
  function deleteManager({ projectId, manager }, successorId) {
    return manager.callFunction('deleteAccount', { successorIds: { [projectId]: successorId } });
  }

  test.each([
    ['no successor', () => undefined],
    ['themselves as successor', ({ manager }) => manager.userId],
    ['a successor outside the project', () => 'outsider'],
  ])('who names %s keeps the account', async (description, getSuccessorId) => {
    const project = await createServerProject();

    await expect(deleteManager(project, getSuccessorId(project))).rejects.toMatchObject({
      code: 'sole-manager',
    });

    expect(await fetchStoredFields(`deletedUsers/${project.manager.userId}`)).toBeUndefined();
  });

  test('transfers the project to a member', async () => {
    const project = await createServerProject();
    const { userId } = await createServerMember(project, 'stakeholder');

    await deleteManager(project, userId);

    expect(await fetchStoredRoles(project.projectId)).toEqual({ [userId]: 'manager' });
  });

  test('deletes the project with the account', async () => {
    const project = await createServerProject();

    await deleteManager(project, null);

    expect(await fetchStoredFields(`projects/${project.projectId}`)).toBeUndefined();
  });

  test('does not delete a project that has gained another manager', async () => {
    const project = await createServerProject();
    const { userId } = await createServerMember(project, 'manager');

    await deleteManager(project, null);

    expect(await fetchStoredRoles(project.projectId)).toEqual({ [userId]: 'manager' });
  });
});

describe('an Apple account', () => {
  const appleGrant = { code: 'fresh-code', redirectUri: 'https://example.com/redirect' };

  async function createAppleClient(revokeAppleGrant) {
    const identity = { providerId: 'apple.com', idToken: JSON.stringify({ sub: randomUUID() }) };
    const { user } = await createTestClient().auth.signInWithIdentity(identity);
    return createServerDriver({ oauthClient: { revokeAppleGrant } }).createClient(user.uid);
  }

  test('needs a fresh grant', async () => {
    const client = await createAppleClient(jest.fn());

    await expect(client.callFunction('deleteAccount', {})).rejects.toMatchObject({
      code: 'recent-sign-in-required',
    });
  });

  test('has its grant revoked', async () => {
    const revokeAppleGrant = jest.fn();
    const client = await createAppleClient(revokeAppleGrant);

    await client.callFunction('deleteAccount', { appleGrant });

    expect(revokeAppleGrant).toHaveBeenCalledWith(appleGrant);
  });

  test('stays for another attempt when the revocation fails', async () => {
    const client = await createAppleClient(() => Promise.reject(new Error('unreachable')));

    await expect(client.callFunction('deleteAccount', { appleGrant })).rejects.toThrow(
      'unreachable',
    );

    expect(await fetchStoredFields(`deletedUsers/${client.userId}`)).toBeUndefined();
  });
});
