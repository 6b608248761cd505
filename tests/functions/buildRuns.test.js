import { createPipeline, postRunRecord } from '../../dev/buildActions.js';
import { parseBuildWebhook } from '../../domain/builds/webhook.js';
import { ingestDelivery } from '../../functions/src/builds/ingestDelivery.js';
import { createProjectWithPipeline, fetchRuns, updatePipeline } from '../support/builds.js';
import { createTestUser } from '../support/clients.js';
import { fetchRecords, fetchSummary } from '../support/queries.js';
import { driver } from '../support/serverTeam.js';

const ONE_FAILURE = {
  runs: [{ number: 42, status: 'failed' }],
  events: [{ summary: 'web #42 failed' }],
};

let manager;
let projectId;
let pipeline;

beforeAll(async () => {
  manager = await createTestUser();
});

beforeEach(async () => {
  ({ projectId, pipeline } = await createProjectWithPipeline({ manager }));
});

async function postRecords(...records) {
  for (const record of records) await postRunRecord(pipeline, record);
}

async function fetchIsFailing() {
  return (await fetchSummary(manager, projectId)).pipelines[pipeline.pipelineId].isFailing;
}

async function fetchEvents() {
  const events = await fetchRecords(manager, projectId, 'events');
  return events.sort((first, second) => first.createdAt - second.createdAt);
}

async function fetchRunsAndEvents() {
  return { runs: await fetchRuns(manager, pipeline), events: await fetchEvents() };
}

test.each([
  ['queued', 'running', 'failed'],
  ['queued', 'failed', 'running'],
  ['running', 'queued', 'failed'],
  ['running', 'failed', 'queued'],
  ['failed', 'queued', 'running'],
  ['failed', 'running', 'queued'],
])('%s, %s and %s, each twice, record one failure', async (...statuses) => {
  await postRecords(...[...statuses, ...statuses].map((status) => ({ number: 42, status })));

  expect(await fetchRunsAndEvents()).toMatchObject(ONE_FAILURE);
});

test('concurrent deliveries record one failure', async () => {
  const deliveries = ['failed', 'running', 'queued', 'failed', 'running'].map((status) =>
    parseBuildWebhook({ headers: {}, body: { number: 42, status } }),
  );

  await Promise.all(
    deliveries.map((delivery) => ingestDelivery(driver.dependencies, pipeline, delivery)),
  );

  expect(await fetchRunsAndEvents()).toMatchObject(ONE_FAILURE);
});

describe('a failure that is redelivered after a later pass', () => {
  beforeEach(() =>
    postRecords(
      { number: 42, status: 'failed' },
      { number: 43, status: 'passed' },
      { number: 42, status: 'failed' },
    ),
  );

  test('leaves the pipeline passing', async () => {
    expect(await fetchIsFailing()).toBe(false);
  });

  test('writes no second event', async () => {
    expect(await fetchEvents()).toMatchObject([
      { summary: 'web #42 failed' },
      { summary: 'web #43 passed' },
    ]);
  });
});

describe('after run 42 fails with no branch', () => {
  beforeEach(() => postRecords({ number: 42, status: 'failed' }));

  test.each([
    ['an earlier run passes', { number: 41, status: 'passed' }, true],
    ['another branch passes', { number: 43, status: 'passed', branch: 'feature' }, true],
    ['a later run is cancelled', { number: 43, status: 'cancelled' }, true],
    ['its next attempt is running', { number: 42, attempt: 2, status: 'running' }, true],
    ['its next attempt passes', { number: 42, attempt: 2, status: 'passed' }, false],
    ['the default branch passes', { number: 43, status: 'passed', branch: 'main' }, false],
    [
      'a late delivery names another branch',
      { number: 42, status: 'queued', branch: 'feature' },
      false,
    ],
  ])('and %s (%j), failing is %s', async (description, record, expectedIsFailing) => {
    await postRecords(record);

    expect(await fetchIsFailing()).toBe(expectedIsFailing);
  });

  test('a new default branch decides the pipeline’s health', async () => {
    await postRecords({ number: 43, status: 'passed', branch: 'trunk' });

    await updatePipeline(manager, pipeline, { defaultBranch: 'trunk' });

    expect(await fetchIsFailing()).toBe(false);
  });

  test('only the first failure and the recovery have push recipients', async () => {
    await postRecords({ number: 43, status: 'failed' }, { number: 44, status: 'passed' });

    expect(await fetchEvents()).toMatchObject([
      { kind: 'buildRun.failed', recipientRoles: ['manager', 'engineer'] },
      { kind: 'buildRun.failed', recipientRoles: [] },
      { kind: 'buildRun.recovered', recipientRoles: ['manager', 'engineer'] },
    ]);
  });

  test('a later log puts its first error in the event', async () => {
    await postRecords({ number: 42, log: 'ok\nFAIL cart.test.js' });

    expect(await fetchEvents()).toMatchObject([{ detail: 'FAIL cart.test.js' }]);
  });
});

test('a failure outside the default pipeline has no push recipients', async () => {
  await postRunRecord(await createPipeline(manager, projectId), { number: 1, status: 'failed' });

  expect(await fetchEvents()).toMatchObject([{ recipientRoles: [] }]);
});

test('a failure on another branch writes no event', async () => {
  await postRecords({ number: 1, status: 'failed', branch: 'feature' });

  expect(await fetchEvents()).toEqual([]);
});
