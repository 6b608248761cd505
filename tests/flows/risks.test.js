import { screen } from '@testing-library/react-native';
import { createRecord } from '../../dev/projectActions.js';
import { buildRisksQuery } from '../../src/services/queries/risks.js';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
} from '../support/app.js';
import { createTestMember, createTestProject } from '../support/clients.js';
import { waitForDocuments } from '../support/queries.js';

test('a saved risk reaches the server', async () => {
  const { projectId, manager } = await createTestProject();
  renderApp(manager, { path: 'risks' });

  await pressButton('Add risk');
  await fillField('Risk', 'Audit slot is not confirmed');
  await pressControl('radio', 'High');
  await pressButton('Save');

  const [risk] = await waitForDocuments(manager, buildRisksQuery(projectId, true));
  expect(risk).toMatchObject({ title: 'Audit slot is not confirmed', severity: 'high' });
});

test('a teammate’s high risk takes the open overview off track', async () => {
  const project = await createTestProject();
  renderApp(await createTestMember(project, 'stakeholder'));
  await screen.findByText('On track');

  await createRecord(project.manager, project.projectId, 'risks', {
    title: 'Outage',
    severity: 'high',
  });

  expect(await screen.findByText('Off track')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1 high risk is open' })).toBeOnTheScreen();
});

test('a link with an unknown filter lists the open risks', async () => {
  renderApp((await createTestProject()).manager, { path: 'risks?filter=constructor' });

  expect(await screen.findByText('No open risks')).toBeOnTheScreen();
});

test('a risk without a title gets a field error', async () => {
  const { manager } = await createTestProject();
  renderApp(manager, { path: 'risks/edit' });

  await pressButton('Save');

  expect(await screen.findByRole('alert', { name: 'Describe the risk.' })).toBeOnTheScreen();
});

test('declining the discard prompt keeps the typed text', async () => {
  const { manager } = await createTestProject();
  renderApp(manager, { path: 'risks/edit' });

  await fillField('Risk', 'Half a thought');
  await pressButton('Back');
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Risk')).toHaveDisplayValue('Half a thought');
});

test('a deleted risk leaves the list', async () => {
  const { projectId, manager } = await createTestProject();
  await createRecord(manager, projectId, 'risks', { title: 'Outage' });
  renderApp(manager, { path: 'risks' });

  await pressButton('Outage');
  await pressButton('Delete risk');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No open risks')).toBeOnTheScreen();
});

test('a stakeholder has no control to add a risk', async () => {
  renderApp(await createTestMember(await createTestProject(), 'stakeholder'), { path: 'risks' });

  await screen.findByText('No open risks');

  expect(screen.queryByRole('button', { name: /^Add/ })).not.toBeOnTheScreen();
});
