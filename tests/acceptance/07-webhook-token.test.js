import { screen } from '@testing-library/react-native';
import { postRunRecord } from '../../dev/buildActions.js';
import { renderApp } from '../support/app.js';
import { createProjectWithPipeline } from '../support/builds.js';

test('a post with a wrong token adds no run', async () => {
  const { manager, pipeline } = await createProjectWithPipeline();

  await expect(
    postRunRecord({ ...pipeline, token: 'wrong-token' }, { number: 42, status: 'failed' }),
  ).rejects.toThrow('received 401');

  renderApp(manager, { path: `builds/pipelines/${pipeline.pipelineId}` });
  expect(await screen.findByRole('heading', { name: 'No runs yet' })).toBeOnTheScreen();
});
