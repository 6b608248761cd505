import { screen } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { pressButton, pressControl, renderApp } from '../support/app.js';
import { createTestProject } from '../support/clients.js';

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
