import { screen } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { buildProjectQuery } from '../../src/services/queries/projects.js';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
} from '../support/app.js';
import { createTestProject, createTestUser } from '../support/clients.js';

async function openPickerWithTwoProjects() {
  const { projectId, manager } = await createTestProject({ name: 'Alpha' });
  // The id sorts after the first project's, so the app opens on Alpha.
  const failing = await createTestProject({ manager, projectId: `${projectId}-2`, name: 'Zulu' });
  await createRecord(manager, failing.projectId, 'risks', { title: 'Outage', severity: 'high' });
  renderApp(manager);
  await pressButton('Alpha, switch project');
  await screen.findByText('Off track · 1 high risk is open');
}

test('the picker lists the project with the worst health first', async () => {
  await openPickerWithTwoProjects();

  expect(screen.getAllByRole('radio')[0]).toHaveTextContent(/Zulu/);
});

test('picking a project shows its overview', async () => {
  await openPickerWithTwoProjects();

  await pressControl('radio', 'Zulu');

  expect(await screen.findByRole('button', { name: 'Zulu, switch project' })).toBeOnTheScreen();
});

test('a pasted invite link joins its project', async () => {
  const { projectId, manager } = await createTestProject();
  const { code } = await manager.callFunction('createInvite', { projectId, role: 'engineer' });
  renderApp(await createTestUser(), { path: 'join' });

  await fillField('Invite code', `milepost://join/${code}`);
  await pressButton('Join project');

  expect(await screen.findByRole('button', { name: 'Checkout, switch project' })).toBeOnTheScreen();
});

test('saving project settings keeps a field that another manager changed meanwhile', async () => {
  const { projectId, manager } = await createTestProject();
  renderApp(manager, { path: 'projects/settings' });
  await fillField('Name', 'Checkout v3');
  await manager.callFunction('updateProject', {
    projectId,
    fields: { description: 'Saved cards' },
  });

  await pressButton('Save');

  await screen.findByRole('button', { name: 'Checkout v3, switch project' });
  expect(await manager.database.fetchDocuments(buildProjectQuery(projectId))).toMatchObject([
    { description: 'Saved cards' },
  ]);
});

test('deleting the only project opens the empty dashboard', async () => {
  renderApp((await createTestProject()).manager, { path: 'projects/settings' });

  await pressButton('Delete project');
  await pressDialogButton('Delete');

  expect(await screen.findByRole('button', { name: 'Create a project' })).toBeOnTheScreen();
});
