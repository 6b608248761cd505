import { createPipeline, postRunRecord } from '../../dev/buildActions.js';
import { purgePipelineRuns } from '../../functions/src/builds/pipelineLifecycle.js';
import { buildRunsQuery } from '../../src/services/queries/builds.js';
import { createProjectWithPipeline, updatePipeline } from '../support/builds.js';
import { createTestUser } from '../support/clients.js';
import { fetchRecords, fetchSummary, waitForDocuments } from '../support/queries.js';
import { driver } from '../support/serverTeam.js';

const FAILED_RECORD = { number: 1, status: 'failed', log: 'ok\nFAIL cart' };

let manager;
let projectId;
let pipeline;

beforeAll(async () => {
  manager = await createTestUser();
});

beforeEach(async () => {
  ({ projectId, pipeline } = await createProjectWithPipeline({ manager }));
});

const callWithPipeline = (name) =>
  manager.callFunction(name, { projectId, pipelineId: pipeline.pipelineId });
const fetchDefaultId = async () => (await fetchSummary(manager, projectId)).defaultPipelineId;

test('the first pipeline stays the default', async () => {
  await createPipeline(manager, projectId);

  expect(await fetchDefaultId()).toBe(pipeline.pipelineId);
});

test('a manager picks another default', async () => {
  await updatePipeline(manager, await createPipeline(manager, projectId, { id: 'api' }), {
    isDefault: true,
  });

  expect(await fetchDefaultId()).toBe('api');
});

test('a new name is copied to the summary', async () => {
  await updatePipeline(manager, pipeline, { name: 'shop' });

  expect(Object.values((await fetchSummary(manager, projectId)).pipelines)).toEqual([
    { name: 'shop', isFailing: false },
  ]);
});

test('a pipeline in use cannot be created again', async () => {
  await postRunRecord(pipeline, FAILED_RECORD);

  await expect(
    createPipeline(manager, projectId, { id: pipeline.pipelineId }),
  ).rejects.toMatchObject({ code: 'already-exists' });
});

test('the 51st pipeline is rejected', async () => {
  const entries = Array.from({ length: 50 }, (_, index) => [`pipeline-${index}`, { name: 'web' }]);
  await driver.database
    .doc(`projects/${projectId}/summaries/overview`)
    .update({ pipelines: Object.fromEntries(entries) });

  await expect(createPipeline(manager, projectId)).rejects.toMatchObject({
    code: 'limit-exceeded',
  });
});

test('a private retry URL gets a field error', async () => {
  await expect(
    updatePipeline(manager, pipeline, { retryUrl: 'https://10.1.2.3/retry' }),
  ).rejects.toMatchObject({
    details: {
      fieldErrors: { retryUrl: 'Enter an address that can be reached from the internet.' },
    },
  });
});

test('no secret is stored as plain text', async () => {
  await updatePipeline(manager, pipeline, {
    retryUrl: 'https://ci.example.test/retry',
    retryAuthorization: 'Bearer secret',
  });

  const snapshots = await driver.database.getAll(
    ...['pipelines', 'pipelineSecrets'].map((name) =>
      driver.database.doc(`projects/${projectId}/${name}/${pipeline.pipelineId}`),
    ),
  );

  expect(JSON.stringify(snapshots.map((snapshot) => snapshot.data()))).not.toMatch(
    new RegExp(`Bearer secret|${pipeline.token}`),
  );
});

test('rotation revokes the old token', async () => {
  await callWithPipeline('rotatePipelineToken');

  await expect(postRunRecord(pipeline, FAILED_RECORD)).rejects.toThrow('received 401');
});

test('rotation returns a working token', async () => {
  const { token } = await callWithPipeline('rotatePipelineToken');

  expect(await postRunRecord({ ...pipeline, token }, FAILED_RECORD)).toBe(
    `${pipeline.pipelineId}_1_1`,
  );
});

test('deleting the default promotes the oldest remaining pipeline', async () => {
  await createPipeline(manager, projectId, { id: 'older' });
  await createPipeline(manager, projectId, { id: 'newer' });

  await callWithPipeline('deletePipeline');

  expect(await fetchDefaultId()).toBe('older');
});

test('a deleted pipeline is removed from the summary', async () => {
  await callWithPipeline('deletePipeline');

  const { pipelines, defaultPipelineId } = await fetchSummary(manager, projectId);
  expect([pipelines, defaultPipelineId]).toEqual([{}, null]);
});

test('a deleted pipeline’s token stops working', async () => {
  await callWithPipeline('deletePipeline');

  await expect(postRunRecord(pipeline, FAILED_RECORD)).rejects.toThrow('received 401');
});

test('deleting a pipeline removes its runs', async () => {
  await postRunRecord(pipeline, FAILED_RECORD);

  await callWithPipeline('deletePipeline');

  const runsQuery = buildRunsQuery(projectId, pipeline.pipelineId);
  expect(await waitForDocuments(manager, runsQuery, (runs) => runs.length === 0)).toEqual([]);
});

test('two concurrent purges remove one pipeline’s runs and logs only', async () => {
  const runId = await postRunRecord(pipeline, FAILED_RECORD);
  const otherRunId = await postRunRecord(await createPipeline(manager, projectId), FAILED_RECORD);

  await Promise.all([1, 2].map(() => purgePipelineRuns(driver.dependencies, { params: pipeline })));

  expect(await fetchRecords(manager, projectId, 'buildRuns')).toMatchObject([{ id: otherRunId }]);
  expect(await fetchRecords(manager, projectId, `buildRuns/${runId}/logChunks`)).toEqual([]);
});
