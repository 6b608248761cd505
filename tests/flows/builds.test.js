import { act, screen } from '@testing-library/react-native';
import { postRunRecord } from '../../dev/buildActions.js';
import {
  fillField,
  pressButton,
  pressControl,
  pressDialogButton,
  renderApp,
  WINDOW_SIZES,
} from '../support/app.js';
import { createProjectWithPipeline } from '../support/builds.js';
import { createTestMember, createTestProject } from '../support/clients.js';
import { fetchRecords } from '../support/queries.js';

const FAILED_RECORD = {
  number: 42,
  status: 'failed',
  url: 'https://ci.example.test/runs/42',
  log: 'PASS pay.test.js\nFAIL cart.test.js',
};

async function createFailedRun() {
  const project = await createProjectWithPipeline();
  const runId = await postRunRecord(project.pipeline, FAILED_RECORD);
  return { ...project, runId, path: `builds/runs/${runId}` };
}

async function copySourceToken(device) {
  await pressButton('Copy source token');
  return device.copyText.mock.lastCall[0];
}

test('a posted failure turns a second member’s open overview red', async () => {
  const project = await createProjectWithPipeline();
  renderApp(await createTestMember(project, 'stakeholder'));
  await screen.findByText('On track');

  await postRunRecord(project.pipeline, FAILED_RECORD);

  expect(await screen.findByText('Off track')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'web is failing' })).toBeOnTheScreen();
});

test('a new pipeline shows as connected once its copied token is used', async () => {
  const { projectId, manager } = await createTestProject();
  const { device } = renderApp(manager, { path: 'builds' });
  await pressButton('Add a pipeline');
  await fillField('Name', 'web');
  await pressButton('Create pipeline');
  const token = await copySourceToken(device);
  const [{ id: pipelineId }] = await fetchRecords(manager, projectId, 'pipelines');

  await postRunRecord({ projectId, pipelineId, token }, FAILED_RECORD);

  expect(await screen.findByText('Last delivery: Just now')).toBeOnTheScreen();
});

test('a rotated token is in the copied example', async () => {
  const { manager, pipeline } = await createProjectWithPipeline();
  const { device } = renderApp(manager, {
    path: `builds/pipelines/${pipeline.pipelineId}/webhook`,
  });
  await pressButton('Rotate token');
  await pressDialogButton('Rotate');
  const token = await copySourceToken(device);

  await pressButton('Copy example');

  expect(device.copyText).toHaveBeenLastCalledWith(expect.stringContaining(`Bearer ${token}`));
});

test('a renamed pipeline shows its new name', async () => {
  const { manager, pipeline } = await createProjectWithPipeline();
  renderApp(manager, { path: `builds/pipelines/${pipeline.pipelineId}` });

  await pressButton('More actions');
  await pressButton('Pipeline settings');
  await fillField('Name', 'shop');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'shop' })).toBeOnTheScreen();
});

test('deleting a pipeline returns to the list without it', async () => {
  const { manager, pipeline } = await createProjectWithPipeline();
  renderApp(manager, { path: `builds/pipelines/${pipeline.pipelineId}/settings` });

  await pressButton('Delete pipeline');
  await pressDialogButton('Delete');

  expect(await screen.findByText('No pipelines yet')).toBeOnTheScreen();
});

test('a failed run’s row shows its first error', async () => {
  const { manager, pipeline } = await createFailedRun();

  renderApp(manager, { path: `builds/pipelines/${pipeline.pipelineId}` });

  expect(
    await screen.findByRole('button', { name: /^#42, Failed.*FAIL cart.test.js$/ }),
  ).toBeOnTheScreen();
});

test('a tablet marks the pipeline of the run beside it', async () => {
  const { manager } = await createFailedRun();
  renderApp(manager, { path: 'builds', windowSize: WINDOW_SIZES.tabletLandscape });

  await pressButton(/^web,/);
  await screen.findByRole('heading', { name: 'web #42' });

  expect(screen.getByRole('button', { name: /^web,/ })).toBeSelected();
});

test('a tablet opens a pipeline’s run from the Workspace', async () => {
  const { manager } = await createFailedRun();
  renderApp(manager, { path: 'workspace', windowSize: WINDOW_SIZES.tabletLandscape });

  await pressButton(/^web,/);

  expect(await screen.findByRole('heading', { name: 'web #42' })).toBeOnTheScreen();
});

test('Retry without a connection shows the offline error', async () => {
  const { manager, path } = await createFailedRun();
  const { device } = renderApp(manager, { path });
  await screen.findByRole('button', { name: 'Retry' });
  act(() => device.setIsOnline(false));

  await pressButton('Retry');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('a retry with no address links to the CI, where it must be started', async () => {
  const { manager, path } = await createFailedRun();
  const { device } = renderApp(manager, { path });
  await pressButton('Retry');
  await screen.findByText('Attempt 2');
  await screen.findByText(/must be started in your CI/);

  await pressButton('Open in CI');

  expect(device.openUrl).toHaveBeenCalledWith('https://ci.example.test/runs/42');
});

test('a retry that is still queued after 15 minutes times out and can be repeated', async () => {
  const { manager, projectId, runId, path } = await createFailedRun();
  await manager.callFunction('retryBuildRun', { projectId, runId });
  renderApp(manager, { path, clock: { getCurrentTime: () => new Date(Date.now() + 16 * 60_000) } });

  await pressControl('link', 'Retried as attempt 2, Not started');
  await screen.findByText('Attempt 2');

  expect(screen.getByText('The retry didn’t start within 15 minutes.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('Report bug opens a bug with the first error filled in', async () => {
  const { manager, path } = await createFailedRun();
  renderApp(manager, { path });

  await pressButton('Report bug');

  expect(await screen.findByDisplayValue('web #42 failed')).toBeOnTheScreen();
  expect(screen.getByDisplayValue(/First error: FAIL cart.test.js/)).toBeOnTheScreen();
});
