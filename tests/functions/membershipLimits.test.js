import { randomUUID } from 'node:crypto';
import { createTestProject } from '../support/clients.js';
import { createIsolatedDriver } from '../support/isolatedDriver.js';

const driver = createIsolatedDriver();

async function createUser() {
  return driver.createClient(await driver.createUser({ displayName: 'Zoé Test' }));
}

async function createProject() {
  return createTestProject({ manager: await createUser() });
}

function createInvite({ manager, projectId }) {
  return manager.callFunction('createInvite', { projectId, role: 'engineer' });
}

/** An omitted `projectId` or `userId` is different in each membership. */
async function seedMemberships(membershipCount, ids) {
  const batch = driver.database.batch();
  for (let index = 0; index < membershipCount; index += 1) {
    const { projectId = randomUUID(), userId = randomUUID() } = ids;
    batch.set(driver.database.doc(`projects/${projectId}/memberships/${userId}`), { userId });
  }
  await batch.commit();
}

async function collectErrors(requests) {
  const results = await Promise.allSettled(requests);
  return results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
}

test('a project with 199 members admits one of two concurrent users', async () => {
  const project = await createProject();
  await seedMemberships(198, { projectId: project.projectId });
  const users = [await createUser(), await createUser()];
  const invites = [await createInvite(project), await createInvite(project)];

  const errors = await collectErrors(
    users.map((user, index) => user.callFunction('redeemInvite', invites[index])),
  );

  expect(errors).toMatchObject([{ details: { limitName: 'projectMembers' } }]);
});

test('a user with 49 projects creates one of two concurrent projects', async () => {
  const manager = await createUser();
  await seedMemberships(49, { userId: manager.userId });

  const errors = await collectErrors([
    createTestProject({ manager }),
    createTestProject({ manager }),
  ]);

  expect(errors).toMatchObject([{ details: { limitName: 'userProjects' } }]);
});

test('a user with 49 projects joins one of two concurrent projects', async () => {
  const user = await createUser();
  await seedMemberships(49, { userId: user.userId });
  const invites = [
    await createInvite(await createProject()),
    await createInvite(await createProject()),
  ];

  const errors = await collectErrors(
    invites.map((invite) => user.callFunction('redeemInvite', invite)),
  );

  expect(errors).toMatchObject([{ details: { limitName: 'userProjects' } }]);
});
