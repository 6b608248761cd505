import { createRecord } from '../../dev/projectActions.js';
import { purgeAccount } from '../../functions/src/account/purgeAccount.js';
import { purgeProject } from '../../functions/src/projects/purgeProject.js';
import { createTestProject } from '../support/clients.js';
import { createIsolatedDriver } from '../support/isolatedDriver.js';
import { registerPushDevice } from '../support/push.js';

const { database, dependencies, createClient, createUser } = createIsolatedDriver();

async function createUserClient() {
  return createClient(await createUser({ displayName: 'Zoé Test' }));
}

async function countDocuments(query) {
  return (await query.get()).size;
}

describe('purgeProject', () => {
  async function createDeletedProject() {
    const { projectId, manager } = await createTestProject({ manager: await createUserClient() });
    await createRecord(manager, projectId, 'risks', { title: 'Outage' });
    await manager.callFunction('deleteProject', { projectId });
    return projectId;
  }

  function runPurge(projectId) {
    return purgeProject(dependencies, { params: { projectId } });
  }

  test('until it has run, no new project can take the id and read the records', async () => {
    const projectId = await createDeletedProject();

    await expect(
      createTestProject({ projectId, manager: await createUserClient() }),
    ).rejects.toMatchObject({
      code: 'already-exists',
    });
  });

  test('two concurrent runs delete the records', async () => {
    const projectId = await createDeletedProject();

    await Promise.all([runPurge(projectId), runPurge(projectId)]);

    expect(await countDocuments(database.collection(`projects/${projectId}/risks`))).toBe(0);
  });

  test('a retry deletes the conversations that an interrupted run left', async () => {
    const projectId = await createDeletedProject();
    await database.recursiveDelete(database.doc(`projects/${projectId}`));

    await runPurge(projectId);

    expect(
      await countDocuments(
        database.collection('conversations').where('projectId', '==', projectId),
      ),
    ).toBe(0);
  });

  test('a late repeat leaves a new project with the same id in place', async () => {
    const projectId = await createDeletedProject();
    await runPurge(projectId);
    await createTestProject({ projectId, manager: await createUserClient() });

    await runPurge(projectId);

    expect((await database.doc(`projects/${projectId}`).get()).exists).toBe(true);
  });
});

describe('purgeAccount', () => {
  test('removes the sign-in that an interrupted deletion left', async () => {
    const { userId } = await createUserClient();
    await database.doc(`deletedUsers/${userId}`).create({ deletedAt: new Date() });

    await purgeAccount(dependencies, { params: { userId } });

    await expect(dependencies.auth.getUser(userId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('two concurrent runs delete the push token', async () => {
    const user = await createUserClient();
    const event = { params: { userId: user.userId } };
    await registerPushDevice(user);
    await user.callFunction('deleteAccount', {});

    await Promise.all([purgeAccount(dependencies, event), purgeAccount(dependencies, event)]);

    expect(
      await countDocuments(database.collection('pushTokens').where('userId', '==', user.userId)),
    ).toBe(0);
  });
});
