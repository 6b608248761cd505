import { addMember, createRecord } from '../../dev/projectActions.js';
import { cleanUpMembership } from '../../functions/src/members/cleanUpMembership.js';
import { createTestMember } from '../support/clients.js';
import { fetchSummary } from '../support/queries.js';
import {
  createServerMember,
  createServerProject,
  createServerTeam,
  driver,
  fetchStoredFields,
  fetchStoredRoles,
  waitForStoredFields,
} from '../support/serverTeam.js';

let team;

beforeAll(async () => {
  team = await createServerTeam();
});

function changeRole(client, { projectId }, { userId: memberId }, role) {
  return client.callFunction('changeMemberRole', { projectId, memberId, role });
}

function removeMember(client, { projectId }, { userId: memberId }) {
  return client.callFunction('removeMember', { projectId, memberId });
}

async function createInviteAs(client) {
  const { code } = await client.callFunction('createInvite', {
    projectId: team.projectId,
    role: 'manager',
  });
  return `invites/${code}`;
}

async function createAssignedItem({ userId }, status) {
  const fields = { title: 'Cards', status, assigneeId: userId };
  const itemId = await createRecord(team.manager, team.projectId, 'backlogItems', fields);
  return `projects/${team.projectId}/backlogItems/${itemId}`;
}

describe('changeMemberRole', () => {
  test('a manager changes a member’s role', async () => {
    const member = await createServerMember(team, 'stakeholder');

    await changeRole(team.manager, team, member, 'engineer');

    expect((await fetchStoredRoles(team.projectId))[member.userId]).toBe('engineer');
  });

  test.each(['engineer', 'stakeholder', 'outsider'])(
    'the %s cannot promote themselves',
    async (actor) => {
      await expect(changeRole(team[actor], team, team[actor], 'manager')).rejects.toMatchObject({
        code: 'permission-denied',
      });
    },
  );

  test('a member of another project is not found', async () => {
    await expect(changeRole(team.manager, team, team.outsider, 'engineer')).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  test('a demoted manager’s invites are voided', async () => {
    const member = await createServerMember(team, 'manager');
    const invitePath = await createInviteAs(member);

    await changeRole(team.manager, team, member, 'engineer');

    expect(await fetchStoredFields(invitePath)).toBeUndefined();
  });
});

describe('removeMember', () => {
  test('a removed member loses access at once', async () => {
    const member = await createTestMember(team, 'engineer');

    await removeMember(team.manager, team, member);

    await expect(fetchSummary(member, team.projectId)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test.each(['manager', 'engineer', 'stakeholder'])(
    'a member with the role %s can leave',
    async (role) => {
      const member = await createServerMember(team, role);

      await removeMember(member, team, member);

      expect(await fetchStoredRoles(team.projectId)).not.toHaveProperty(member.userId);
    },
  );

  test('a member of another project stays in it', async () => {
    await removeMember(team.manager, team, team.outsider);

    expect(await fetchStoredRoles(team.otherProjectId)).toEqual({
      [team.outsider.userId]: 'manager',
    });
  });

  test('voids the invites of the removed manager and of no other', async () => {
    const member = await createServerMember(team, 'manager');
    const voidedPath = await createInviteAs(member);
    const otherPath = await createInviteAs(team.manager);

    await removeMember(team.manager, team, member);

    expect(await fetchStoredFields(voidedPath)).toBeUndefined();
    expect(await fetchStoredFields(otherPath)).toBeDefined();
  });
});

describe('cleanUpMembership', () => {
  function runCleanUp({ userId }) {
    return cleanUpMembership(driver.dependencies, {
      params: { projectId: team.projectId, userId },
    });
  }

  test('a removal triggers the unassignment of open items', async () => {
    const member = await createServerMember(team, 'engineer');
    const itemPath = await createAssignedItem(member, 'doing');

    await removeMember(team.manager, team, member);

    expect(
      (await waitForStoredFields(itemPath, ({ version }) => version > 1)).assigneeId,
    ).toBeNull();
  });

  test('a finished item keeps its assignee', async () => {
    const member = await createServerMember(team, 'engineer');
    const itemPath = await createAssignedItem(member, 'done');
    await removeMember(team.manager, team, member);

    await runCleanUp(member);

    expect((await fetchStoredFields(itemPath)).assigneeId).toBe(member.userId);
  });

  test('two concurrent runs change an item once', async () => {
    const member = await createServerMember(team, 'engineer');
    const itemPath = await createAssignedItem(member, 'todo');
    await removeMember(team.manager, team, member);

    await Promise.all([runCleanUp(member), runCleanUp(member)]);

    expect(await fetchStoredFields(itemPath)).toMatchObject({ assigneeId: null, version: 2 });
  });

  test('a late event changes nothing for a member who has joined again', async () => {
    const member = await createServerMember(team, 'engineer');
    await removeMember(team.manager, team, member);
    await addMember(team.manager, team.projectId, member, 'engineer');
    const itemPath = await createAssignedItem(member, 'todo');

    await runCleanUp(member);

    expect((await fetchStoredFields(itemPath)).assigneeId).toBe(member.userId);
  });
});

describe('a project keeps one manager', () => {
  test('its sole manager cannot leave', async () => {
    const project = await createServerProject();

    await expect(removeMember(project.manager, project, project.manager)).rejects.toMatchObject({
      code: 'last-manager',
    });
  });

  test('its sole manager cannot take another role', async () => {
    const project = await createServerProject();

    await expect(
      changeRole(project.manager, project, project.manager, 'engineer'),
    ).rejects.toMatchObject({
      code: 'last-manager',
    });
  });

  test.each([
    ['demote each other', (project, actor, other) => changeRole(actor, project, other, 'engineer')],
    ['remove each other', (project, actor, other) => removeMember(actor, project, other)],
    ['leave', (project, actor) => removeMember(actor, project, actor)],
    ['delete their accounts', (project, actor) => actor.callFunction('deleteAccount', {})],
  ])('when two managers %s at once', async (description, runAction) => {
    const project = await createServerProject();
    const secondManager = await createServerMember(project, 'manager');

    await Promise.allSettled([
      runAction(project, project.manager, secondManager),
      runAction(project, secondManager, project.manager),
    ]);

    const roles = Object.values(await fetchStoredRoles(project.projectId));
    expect(roles.filter((role) => role === 'manager')).toHaveLength(1);
  });
});
