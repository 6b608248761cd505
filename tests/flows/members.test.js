import { screen, waitFor } from '@testing-library/react-native';
import { commitProfileEdit } from '../../src/services/profile.js';
import { buildInvitesQuery } from '../../src/services/queries/members.js';
import {
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  waitForTextRemoval,
} from '../support/app.js';
import { createTestMember, createTestProject, createTestUser } from '../support/clients.js';
import { fetchRecord } from '../support/queries.js';

async function openEngineerProfileAsManager() {
  const project = await createTestProject();
  const engineer = await createTestMember(project, 'engineer', 'Jonas Lind');
  renderApp(project.manager, { path: 'members' });
  await pressButton('Jonas Lind');
  return { ...project, engineer };
}

test('a member’s row loads their photo', async () => {
  const project = await createTestProject();
  const engineer = await createTestMember(project, 'engineer');
  const avatarThumbnailUrl = 'data:image/webp;base64,AAAA';
  await commitProfileEdit(engineer, engineer.userId, { avatarThumbnailUrl });

  renderApp(project.manager, { path: 'members' });

  await waitFor(() =>
    expect(screen.UNSAFE_queryByProps({ source: avatarThumbnailUrl })).not.toBeNull(),
  );
});

test('a new invite is shared as a link to its code', async () => {
  const { projectId, manager } = await createTestProject();
  const { device } = renderApp(manager, { path: 'members' });

  await pressButton('Invite people');
  await pressControl('radio', 'Stakeholder');
  await pressButton('Create invite');
  await pressButton('Share invite');

  const [invite] = await manager.database.fetchDocuments(buildInvitesQuery(projectId));
  expect(invite.role).toBe('stakeholder');
  expect(device.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`milepost://join/${invite.id}`),
  );
});

test('a manager revokes an open invite', async () => {
  const { projectId, manager } = await createTestProject();
  await manager.callFunction('createInvite', { projectId, role: 'engineer' });
  renderApp(manager, { path: 'members' });

  await pressButton(/1 use left/);
  await pressButton('Revoke invite');
  await pressDialogButton('Revoke');

  await screen.findByText('Invite revoked');
  await waitForTextRemoval(/1 use left/);
});

test('a manager promotes a member', async () => {
  const { projectId, engineer } = await openEngineerProfileAsManager();

  await pressButton('Change role');
  await pressControl('radio', 'Manager');

  await screen.findByText('Role changed to Manager');
  expect((await fetchRecord(engineer, projectId, 'memberships', engineer.userId)).role).toBe(
    'manager',
  );
});

test('a removed member leaves the list', async () => {
  await openEngineerProfileAsManager();

  await pressButton('Remove from project');
  await pressDialogButton('Remove');

  expect(await screen.findByRole('heading', { name: '1 member' })).toBeOnTheScreen();
});

test('a removal clears the project from the member’s device', async () => {
  const project = await createTestProject({ name: 'Secret launch' });
  const { projectId, manager } = project;
  const engineer = await createTestMember(project, 'engineer');
  const { storage } = renderApp(engineer);
  await waitFor(() => expect(JSON.stringify([...storage.rows])).toContain('Secret launch'));

  await manager.callFunction('removeMember', { projectId, memberId: engineer.userId });

  await waitFor(() => expect(JSON.stringify([...storage.rows])).not.toContain(projectId));
});

test('an engineer cannot invite people', async () => {
  renderApp(await createTestMember(await createTestProject(), 'engineer'), { path: 'members' });

  await screen.findByRole('heading', { name: '2 members' });

  expect(screen.queryByRole('button', { name: 'Invite people' })).not.toBeOnTheScreen();
});

test('an engineer cannot manage a member', async () => {
  renderApp(await createTestMember(await createTestProject(), 'engineer'), { path: 'members' });

  await pressButton('Ana Manager');

  await screen.findByRole('heading', { name: 'Role' });
  expect(screen.queryByRole('button', { name: /Change role|Remove/ })).not.toBeOnTheScreen();
});

test('a sole manager is told why their role cannot change', async () => {
  renderApp((await createTestProject()).manager, { path: 'members' });

  await pressButton('Ana Manager (you)');

  await screen.findByText(/To change your role, make someone else a manager/);
  expect(screen.queryByRole('button', { name: 'Change role' })).not.toBeOnTheScreen();
});

test('leaving the only project opens the empty dashboard', async () => {
  renderApp(await createTestMember(await createTestProject(), 'stakeholder'), { path: 'members' });

  await pressButton('Leave project');
  await pressDialogButton('Leave');

  expect(await screen.findByRole('button', { name: 'Create a project' })).toBeOnTheScreen();
});

test('Call dials a teammate’s number', async () => {
  const manager = await createTestUser('Ana Manager');
  await commitProfileEdit(manager, manager.userId, { phone: '+1 (202) 555-0141' });
  const stakeholder = await createTestMember(await createTestProject({ manager }), 'stakeholder');
  const { device } = renderApp(stakeholder, { path: `members/${manager.userId}` });

  await pressButton('Call');

  expect(device.openUrl).toHaveBeenCalledWith('tel:+12025550141');
});
