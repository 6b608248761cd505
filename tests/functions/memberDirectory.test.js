import { addMember } from '../../dev/projectActions.js';
import { eraseFormerMember } from '../../functions/src/members/formerMembers.js';
import {
  createRemovedMember,
  createServerMember,
  createServerProject,
  driver,
  fetchStoredFields,
  waitForStoredFields,
} from '../support/serverTeam.js';

let project;

beforeAll(async () => {
  project = await createServerProject();
});

function getDirectoryPath({ projectId }) {
  return `projects/${projectId}/directories/members`;
}

async function fetchEntry({ userId }) {
  return (await fetchStoredFields(getDirectoryPath(project))).people[userId];
}

test('a new member is listed', async () => {
  const member = await createServerMember(project, 'engineer');

  expect(await fetchEntry(member)).toEqual({
    displayName: 'Zoé Test',
    email: `${member.userId}@example.com`,
    jobTitle: '',
    hasPhoto: false,
    role: 'engineer',
  });
});

test('a role change is listed', async () => {
  const member = await createServerMember(project, 'engineer');

  await project.manager.callFunction('changeMemberRole', {
    projectId: project.projectId,
    memberId: member.userId,
    role: 'stakeholder',
  });

  expect(await fetchEntry(member)).toMatchObject({ displayName: 'Zoé Test', role: 'stakeholder' });
});

test('a new photo is listed, and the role stays', async () => {
  const { userId } = await createServerMember(project, 'engineer');

  await driver.database
    .doc(`users/${userId}`)
    .update({ avatarThumbnailUrl: 'data:image/webp;base64,AAAA' });

  const { people } = await waitForStoredFields(
    getDirectoryPath(project),
    (directory) => directory.people[userId].hasPhoto,
  );
  expect(people[userId].role).toBe('engineer');
});

test('only the name of a removed member stays', async () => {
  const member = await createRemovedMember(project, 'engineer');

  expect(await fetchEntry(member)).toEqual({ displayName: 'Zoé Test' });
});

test('a member who joins again has the new role', async () => {
  const member = await createRemovedMember(project, 'engineer');

  await addMember(project.manager, project.projectId, member, 'stakeholder');

  expect((await fetchEntry(member)).role).toBe('stakeholder');
});

test('a deleted account’s entry is removed at once', async () => {
  const member = await createServerMember(project, 'engineer');

  await member.callFunction('deleteAccount', {});

  expect(await fetchEntry(member)).toBeUndefined();
});

test('purging a former member does not restore a directory that is already purged', async () => {
  const purgedProject = await createServerProject();
  const { userId } = await createRemovedMember(purgedProject, 'engineer');
  await driver.database.doc(getDirectoryPath(purgedProject)).delete();

  await eraseFormerMember(driver.database, userId);

  expect(await fetchStoredFields(getDirectoryPath(purgedProject))).toBeUndefined();
});
