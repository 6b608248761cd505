import { addMember } from '../../dev/projectActions.js';
import { getDirectConversationId } from '../../domain/conversations.js';
import { copyPublicProfile } from '../../functions/src/account/copyPublicProfile.js';
import { cleanUpMembership } from '../../functions/src/members/cleanUpMembership.js';
import { commitProfileEdit } from '../../src/services/profile.js';
import { buildMemberQuery } from '../../src/services/queries/members.js';
import { buildProfileQuery } from '../../src/services/queries/projects.js';
import { createTestMember, createTestProject, createTestUser } from '../support/clients.js';
import {
  createServerMember,
  createServerProject,
  driver,
  fetchStoredFields,
  waitForStoredFields,
} from '../support/serverTeam.js';

function deliverRenameEvent(userId, displayName) {
  const data = { before: { data: () => ({}) }, after: { data: () => ({ displayName }) } };
  return copyPublicProfile(driver.dependencies, { params: { userId }, data });
}

test('an edit triggers the copy that teammates read', async () => {
  const project = await createServerProject();
  const member = await createTestMember(project, 'engineer');

  await commitProfileEdit(member, member.userId, { displayName: 'Zoé Renamed', focusOn: true });

  const membershipPath = `projects/${project.projectId}/memberships/${member.userId}`;
  expect(await waitForStoredFields(membershipPath, ({ focusOn }) => focusOn)).toMatchObject({
    displayName: 'Zoé Renamed',
    role: 'engineer',
  });
});

test('stale and concurrent events leave the current name in every project', async () => {
  const { projectId, manager } = await createServerProject();
  const secondProject = await createTestProject({ manager });
  const { userId } = manager;
  await driver.database.doc(`users/${userId}`).update({ displayName: 'Current' });

  await Promise.all([deliverRenameEvent(userId, 'Current'), deliverRenameEvent(userId, 'Stale')]);

  const memberships = await Promise.all(
    [projectId, secondProject.projectId].map((id) =>
      fetchStoredFields(`projects/${id}/memberships/${userId}`),
    ),
  );
  expect(memberships.map(({ displayName }) => displayName)).toEqual(['Current', 'Current']);
});

test.each([
  ['profile', ({ manager }) => buildProfileQuery(manager.userId)],
  ['membership', ({ projectId, manager }) => buildMemberQuery(projectId, manager.userId)],
])('a person who shares no project cannot read a user’s %s', async (description, buildQuery) => {
  const descriptor = buildQuery(await createServerProject());
  const outsider = await createTestUser();

  await expect(outsider.database.fetchDocuments(descriptor)).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

describe('a direct conversation with someone who has left the only shared project', () => {
  let project;
  let member;
  let conversationId;

  beforeEach(async () => {
    project = await createServerProject();
    member = await createServerMember(project, 'engineer');
    const { projectId, manager } = project;
    const { userId } = member;
    conversationId = getDirectConversationId(manager.userId, userId);
    await member.callFunction('ensureConversation', { conversationId });
    await member.callFunction('removeMember', { projectId, memberId: userId });
    await cleanUpMembership(driver.dependencies, { params: { projectId, userId } });
  });

  async function fetchParticipants() {
    return (await fetchStoredFields(`conversations/${conversationId}`)).participants;
  }

  test('holds only the two names', async () => {
    expect(await fetchParticipants()).toEqual({
      [project.manager.userId]: { displayName: 'Ana Manager' },
      [member.userId]: { displayName: 'Zoé Test' },
    });
  });

  test('holds their profile again once they rejoin', async () => {
    await addMember(project.manager, project.projectId, member, 'engineer');

    expect((await fetchParticipants())[member.userId].timezone).toBe('UTC');
  });
});
