import { screen } from '@testing-library/react-native';
import { postRunRecord } from '../../dev/buildActions.js';
import { pressButton, renderApp } from '../support/app.js';
import { createProjectWithPipeline, fetchRuns } from '../support/builds.js';
import { createTestMember } from '../support/clients.js';

async function openFailedRunAs(role) {
  const project = await createProjectWithPipeline();
  const runId = await postRunRecord(project.pipeline, { number: 42, status: 'failed' });
  renderApp(await createTestMember(project, role), { path: 'builds' });
  await pressButton('web, Default · #42 failed');
  return { ...project, runId };
}

test('Retry queues a new run that links to the failed one', async () => {
  const { manager, pipeline, runId } = await openFailedRunAs('engineer');

  await pressButton('Retry');

  expect(await screen.findByRole('link', { name: /^Retry of attempt 1/ })).toBeOnTheScreen();
  expect(screen.getByText('Queued')).toBeOnTheScreen();
  expect(await fetchRuns(manager, pipeline)).toMatchObject([
    { status: 'queued', retryOf: runId },
    { id: runId },
  ]);
});

test('a stakeholder sees no Retry', async () => {
  await openFailedRunAs('stakeholder');

  await screen.findByText('Only managers and engineers retry builds.');

  expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
});
