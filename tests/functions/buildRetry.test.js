import { createPipeline, postRunRecord } from '../../dev/buildActions.js';
import { getFakeCiRetryUrl, startFakeCiServer } from '../../dev/fakeCiServer.js';
import { createFakeCiRetryClient } from '../../dev/server/buildDependencies.js';
import { createServerDriver } from '../../dev/server/serverDriver.js';
import { buildRunQuery } from '../../src/services/queries/builds.js';
import { fetchPipeline, fetchRuns, updatePipeline } from '../support/builds.js';
import { createTestProject } from '../support/clients.js';
import { waitForDocuments } from '../support/queries.js';

const RETRY_SETTINGS = {
  retryUrl: 'https://ci.example.test/runs/{runId}/retry',
  retryAuthorization: 'Bearer secret',
};

const sendRetryRequest = jest.fn();
const driver = createServerDriver({ retryClient: { sendRetryRequest } });

let manager;
let projectId;
let pipeline;
let runId;

beforeAll(async () => {
  ({ manager, projectId } = await createTestProject());
});

beforeEach(async () => {
  sendRetryRequest.mockReset().mockResolvedValue(201);
  pipeline = await createPipeline(manager, projectId);
  runId = await postRunRecord(pipeline, { number: 42, status: 'failed', runId: 9001 });
});

function retryRun(time) {
  return driver
    .createClient(manager.userId, time)
    .callFunction('retryBuildRun', { projectId, runId });
}

async function fetchLatestRun() {
  return (await fetchRuns(manager, pipeline))[0];
}

test('with no retry URL, the queued run waits for a manual start', async () => {
  await retryRun();

  expect(await fetchLatestRun()).toMatchObject({
    status: 'queued',
    retryOf: runId,
    retryState: 'manual',
  });
});

test('a queued retry leaves the pipeline failing', async () => {
  await retryRun();

  expect((await fetchPipeline(manager, pipeline)).isFailing).toBe(true);
});

test.each(['queued', 'running', 'passed', 'cancelled'])(
  'a %s run cannot be retried',
  async (status) => {
    runId = await postRunRecord(pipeline, { number: 43, status });

    await expect(retryRun()).rejects.toMatchObject({ code: 'run-not-failed' });
  },
);

test('a retry that has started is not queued again', async () => {
  await postRunRecord(pipeline, { number: 42, attempt: 2, status: 'running' });

  await retryRun();

  expect(await fetchLatestRun()).toMatchObject({ attempt: 2, status: 'running' });
});

describe('from a CI that numbers no attempts', () => {
  beforeEach(() => retryRun());

  test('running and then passed update the queued retry', async () => {
    await postRunRecord(pipeline, { number: 42, status: 'running' });
    await postRunRecord(pipeline, { number: 42, status: 'passed', log: 'ok' });

    expect(await fetchRuns(manager, pipeline)).toMatchObject([
      { attempt: 2, status: 'passed', retryOf: runId, log: { lineCount: 1 } },
      { attempt: 1, status: 'failed', log: null },
    ]);
  });

  test('a duplicate of the first failure leaves the retry queued', async () => {
    await postRunRecord(pipeline, { number: 42, status: 'failed' });

    expect(await fetchLatestRun()).toMatchObject({ attempt: 2, status: 'queued' });
  });

  test.each([
    ['2001-01-01T00:00:00Z', 'queued'],
    ['2999-01-01T00:00:00Z', 'failed'],
  ])('a failure that finished at %s leaves the retry %s', async (finishedAt, expectedStatus) => {
    await postRunRecord(pipeline, { number: 42, status: 'failed', finishedAt });

    expect(await fetchLatestRun()).toMatchObject({ attempt: 2, status: expectedStatus });
  });
});

describe('with a retry URL', () => {
  beforeEach(() => updatePipeline(manager, pipeline, RETRY_SETTINGS));

  test('the request carries the CI’s run id and the Authorization value', async () => {
    await retryRun();

    expect(sendRetryRequest).toHaveBeenCalledWith({
      url: 'https://ci.example.test/runs/9001/retry',
      authorization: 'Bearer secret',
    });
  });

  test('five concurrent calls make one retry', async () => {
    await Promise.all(Array.from({ length: 5 }, () => retryRun()));

    expect(await fetchRuns(manager, pipeline)).toMatchObject([{ attempt: 2 }, { attempt: 1 }]);
    expect(sendRetryRequest).toHaveBeenCalledTimes(1);
  });

  test.each([302, 403, 500])('HTTP status %i marks the retry as rejected', async (httpStatus) => {
    sendRetryRequest.mockResolvedValue(httpStatus);

    await retryRun();

    expect((await fetchLatestRun()).retryState).toBe('rejected');
  });

  test('a failed request marks the CI as unreachable', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    sendRetryRequest.mockRejectedValue(new Error('timeout'));

    await retryRun();

    expect((await fetchLatestRun()).retryState).toBe('unreachable');
  });

  test('a rejected retry can be made again, as the same run', async () => {
    sendRetryRequest.mockResolvedValueOnce(403);
    await retryRun();

    await retryRun();

    expect(await fetchLatestRun()).toMatchObject({ attempt: 2, retryState: 'accepted' });
  });

  test.each([
    ['10:14:59', 1],
    ['10:15:00', 2],
  ])('a retry at 10:00 and another at %s send %i in all', async (timeOfDay, expectedCount) => {
    await retryRun(new Date('2027-01-04T10:00:00Z'));

    await retryRun(new Date(`2027-01-04T${timeOfDay}Z`));

    expect(sendRetryRequest).toHaveBeenCalledTimes(expectedCount);
  });

  test('saving other settings keeps the Authorization value', async () => {
    await updatePipeline(manager, pipeline, { name: 'shop', retryUrl: RETRY_SETTINGS.retryUrl });

    await retryRun();

    expect(sendRetryRequest.mock.calls[0][0].authorization).toBe('Bearer secret');
  });

  test('changing the URL clears the Authorization value', async () => {
    await updatePipeline(manager, pipeline, { retryUrl: 'https://other.example.test/retry' });

    await retryRun();

    expect(sendRetryRequest.mock.calls[0][0].authorization).toBeNull();
  });
});

test('a retry goes from queued to running to passed through the fake CI', async () => {
  const statuses = [];
  const recordStatus = async () => statuses.push((await fetchLatestRun()).status);
  const server = await startFakeCiServer({ port: 0, waitBeforeStage: recordStatus });
  const retryClient = createFakeCiRetryClient({ port: server.address().port });
  const client = createServerDriver({ retryClient }).createClient(manager.userId);
  await updatePipeline(manager, pipeline, {
    retryUrl: getFakeCiRetryUrl(pipeline),
    retryAuthorization: `Bearer ${pipeline.token}`,
  });

  const retry = await client
    .callFunction('retryBuildRun', { projectId, runId })
    .finally(() => server.close());
  await waitForDocuments(manager, buildRunQuery(projectId, retry.runId), ([run]) => run.finishedAt);
  await recordStatus();

  expect(statuses).toEqual(['queued', 'running', 'passed']);
});
