import { randomInt, randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { addMember } from '../../dev/projectActions.js';
import { commitProfileEdit } from '../../src/services/profile.js';
import { createTestMember, createTestProject, createTestUser } from '../support/clients.js';
import { findDocumentPaths } from '../support/databaseScan.js';
import { exerciseEveryFeature } from '../support/featureActivity.js';
import { registerPushDevice } from '../support/push.js';
import { createServerProject } from '../support/serverTeam.js';

const PURGE_TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 1000;

/** Repeats the scan while triggers are still deleting, and returns the paths that remain. */
async function findRemainingPaths(uniqueTexts, startTime) {
  const deadline = Date.now() + PURGE_TIMEOUT_MS;
  let paths = await findDocumentPaths(uniqueTexts, startTime);
  while (paths.length > 0 && Date.now() < deadline) {
    await delay(POLL_INTERVAL_MS);
    paths = await findDocumentPaths(uniqueTexts, startTime);
  }
  return paths;
}

/** Returns a user, and unique texts that are found only where something of theirs is stored. */
async function createTraceableUser() {
  const user = await createTestUser(randomUUID());
  const { userId, displayName, email } = user;
  const profileFields = {
    bio: randomUUID(),
    jobTitle: randomUUID(),
    phone: `+${randomInt(1e13, 1e14)}`,
    avatarUrl: `data:image/webp;base64,${randomUUID()}`,
    avatarThumbnailUrl: `data:image/webp;base64,${randomUUID()}`,
  };
  await commitProfileEdit(user, userId, profileFields);
  const pushToken = await registerPushDevice(user);
  const ownershipTexts = [`users/${userId}`, `"userId":"${userId}"`];
  return {
    user,
    uniqueTexts: [
      displayName,
      email,
      pushToken,
      ...Object.values(profileFields),
      ...ownershipTexts,
    ],
  };
}

test('nothing personal remains of a deleted account that used every feature', async () => {
  const startTime = new Date();
  const { user, uniqueTexts } = await createTraceableUser();
  const formerProject = await createServerProject();
  await addMember(formerProject.manager, formerProject.projectId, user, 'engineer');
  await user.callFunction('removeMember', {
    projectId: formerProject.projectId,
    memberId: user.userId,
  });
  const project = await createTestProject({ manager: user });
  const teammate = await createTestMember(project, 'manager');
  await registerPushDevice(teammate);
  await exerciseEveryFeature({ ...project, user, teammate });
  expect(await findDocumentPaths([user.displayName], startTime)).toContain(
    `projects/${formerProject.projectId}/directories/members`,
  );

  await user.callFunction('deleteAccount', {});

  expect(await findRemainingPaths(uniqueTexts, startTime)).toEqual([]);
});

test('nothing remains of a deleted project that used every feature', async () => {
  const startTime = new Date();
  const project = await createTestProject();
  const { projectId, manager } = project;
  await exerciseEveryFeature({
    projectId,
    user: manager,
    teammate: await createTestMember(project, 'manager'),
  });
  expect(await findDocumentPaths([projectId], startTime)).toContain(
    `conversations/${projectId}~channel~general`,
  );

  await manager.callFunction('deleteProject', { projectId });

  expect(await findRemainingPaths([projectId], startTime)).toEqual([]);
});
