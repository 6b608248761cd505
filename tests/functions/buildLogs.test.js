import { createPipeline, postRunRecord } from '../../dev/buildActions.js';
import { parseBuildWebhook } from '../../domain/builds/webhook.js';
import { ingestDelivery } from '../../functions/src/builds/ingestDelivery.js';
import { fetchRuns, generateLog } from '../support/builds.js';
import { createTestProject } from '../support/clients.js';
import { fetchRecords } from '../support/queries.js';
import { driver } from '../support/serverTeam.js';

let manager;
let projectId;
let pipeline;

beforeAll(async () => {
  ({ manager, projectId } = await createTestProject());
});

beforeEach(async () => {
  pipeline = await createPipeline(manager, projectId);
});

function postLog(status, log) {
  return postRunRecord(pipeline, { number: 1, status, log });
}

function fetchLogChunks(runId) {
  return fetchRecords(manager, projectId, `buildRuns/${runId}/logChunks`);
}

function searchLog(runId, searchText) {
  return manager.callFunction('searchBuildLog', { projectId, runId, searchText });
}

test('a newer log replaces the stored chunks', async () => {
  await postLog('running', 'partial');

  const runId = await postLog('passed', 'complete');

  expect(await fetchLogChunks(runId)).toMatchObject([{ text: 'complete' }]);
});

test('an outdated log does not replace the stored chunks', async () => {
  await postLog('passed', 'complete');

  const runId = await postLog('running', 'partial');

  expect(await fetchLogChunks(runId)).toMatchObject([{ text: 'complete' }]);
});

test('concurrent deliveries keep only the log of the latest status', async () => {
  const deliveries = ['failed', 'running', 'queued', 'failed', 'running'].map((status) =>
    parseBuildWebhook({ headers: {}, body: { number: 1, status, log: `log while ${status}` } }),
  );

  const [run] = await Promise.all(
    deliveries.map((delivery) => ingestDelivery(driver.dependencies, pipeline, delivery)),
  );

  expect(await fetchLogChunks(run.id)).toMatchObject([{ text: 'log while failed' }]);
});

test('the run list holds no text of a 5 MB log but its first error', async () => {
  await postLog('failed', generateLog({ lineCount: 50_000, errorLineNumber: 49_990 }));

  expect(JSON.stringify(await fetchRuns(manager, pipeline)).length).toBeLessThan(2000);
});

test('searchBuildLog finds a line in the last chunk', async () => {
  const runId = await postLog('failed', generateLog({ lineCount: 1200, errorLineNumber: 1100 }));

  expect(await searchLog(runId, 'error')).toEqual({ matchCount: 1, lineNumbers: [1100] });
});

test('searchBuildLog finds nothing in a run with no log', async () => {
  const runId = await postRunRecord(pipeline, { number: 1, status: 'failed' });

  expect(await searchLog(runId, 'error')).toEqual({ matchCount: 0, lineNumbers: [] });
});
