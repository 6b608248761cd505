import {
  createPipeline,
  postGithubEvent,
  postGitlabEvent,
  postWebhook,
} from '../../dev/buildActions.js';
import { fetchPipeline, fetchRuns, updatePipeline } from '../support/builds.js';
import {
  buildGithubJobEvent,
  buildGithubRunEvent,
  buildGitlabJobEvent,
  buildGitlabPipelineEvent,
} from '../support/ciPayloads.js';
import { createTestProject } from '../support/clients.js';

const RECORD_BODY = JSON.stringify({ number: 42, status: 'failed' });

let manager;
let projectId;
let pipeline;

beforeAll(async () => {
  ({ manager, projectId } = await createTestProject());
});

beforeEach(async () => {
  pipeline = await createPipeline(manager, projectId);
});

function postBody(target, body, options) {
  return postWebhook(target, {
    headers: { authorization: `Bearer ${target.token}` },
    body,
    ...options,
  });
}

const postGithubRun = (target, fields) =>
  postGithubEvent(target, 'workflow_run', JSON.stringify(buildGithubRunEvent(fields)));
const postGithubJob = (target, fields) =>
  postGithubEvent(target, 'workflow_job', JSON.stringify(buildGithubJobEvent(fields)));
const postGitlabRun = (target, fields) =>
  postGitlabEvent(target, 'Pipeline Hook', JSON.stringify(buildGitlabPipelineEvent(fields)));

describe.each([
  ['run record', (target) => postBody(target, RECORD_BODY)],
  ['GitHub run', postGithubRun],
  ['GitLab run', postGitlabRun],
])('a %s', (description, postRun) => {
  test('is stored', async () => {
    await postRun(pipeline);

    expect(await fetchRuns(manager, pipeline)).toMatchObject([{ number: 42, status: 'failed' }]);
  });

  test('with another pipeline’s token gets 401 and writes nothing', async () => {
    const { token } = await createPipeline(manager, projectId);

    const response = await postRun({ ...pipeline, token });

    expect(response.status).toBe(401);
    expect(await fetchRuns(manager, pipeline)).toEqual([]);
    expect((await fetchPipeline(manager, pipeline)).lastDeliveryAt).toBeNull();
  });
});

test('a request with no token gets 401', async () => {
  expect((await postWebhook(pipeline, { body: RECORD_BODY })).status).toBe(401);
});

test.each(['unknown', 'a/b/c', ''])('the pipeline id %j gets 401', async (pipelineId) => {
  expect((await postBody({ ...pipeline, pipelineId }, RECORD_BODY)).status).toBe(401);
});

test('a malformed record gets 400 with the field’s name', async () => {
  const response = await postBody(pipeline, JSON.stringify({ number: 42, status: 'green' }));

  expect(response).toEqual({
    status: 400,
    text: '{"error":"status: must be one of queued, running, passed, failed, cancelled."}',
  });
});

test('a body that is not JSON gets 400', async () => {
  expect((await postBody(pipeline, '{"number":')).status).toBe(400);
});

test('a body over 25 MB gets 413', async () => {
  const body = JSON.stringify({ number: 42, log: 'x'.repeat(25 * 1024 * 1024) });

  expect((await postBody(pipeline, body)).status).toBe(413);
});

test('a GET gets 405', async () => {
  expect((await postBody(pipeline, undefined, { method: 'GET' })).status).toBe(405);
});

test('an irrelevant event is acknowledged and ignored', async () => {
  expect(await postGithubEvent(pipeline, 'ping', '{}')).toEqual({
    status: 200,
    text: '{"kind":"ignored"}',
  });
});

test('an irrelevant event counts as the last delivery', async () => {
  await postGithubEvent(pipeline, 'ping', '{}');

  expect((await fetchPipeline(manager, pipeline)).lastDeliveryAt).toEqual(expect.any(Number));
});

test('GitHub’s form encoding is accepted', async () => {
  const body = new URLSearchParams({ payload: JSON.stringify(buildGithubRunEvent()) }).toString();

  await postGithubEvent(pipeline, 'workflow_run', body, {
    'content-type': 'application/x-www-form-urlencoded',
  });

  expect(await fetchRuns(manager, pipeline)).toMatchObject([{ author: 'Zoé Test' }]);
});

test('a job that arrives before its run becomes one of its steps', async () => {
  await postGithubJob(pipeline);
  await postGithubRun(pipeline);

  expect(await fetchRuns(manager, pipeline)).toMatchObject([
    { steps: [{ name: 'Test', status: 'failed' }] },
  ]);
});

test('a pipeline follows the first workflow that reports', async () => {
  await postGithubRun(pipeline);
  await postGithubRun(pipeline, { workflowName: 'Release', id: 9002, run_number: 7 });
  await postGithubJob(pipeline, { run_id: 9002 });

  expect(await fetchRuns(manager, pipeline)).toMatchObject([{ number: 42, steps: [] }]);
});

test('a pipeline follows the workflow that its manager names', async () => {
  await updatePipeline(manager, pipeline, { workflowName: 'Release' });

  await postGithubRun(pipeline);
  await postGithubRun(pipeline, { workflowName: 'Release', id: 9002, run_number: 7 });

  expect(await fetchRuns(manager, pipeline)).toMatchObject([{ number: 7 }]);
});

test('a GitLab job updates its running pipeline', async () => {
  await postGitlabRun(pipeline, { status: 'running' });

  await postGitlabEvent(
    pipeline,
    'Job Hook',
    JSON.stringify(buildGitlabJobEvent({ build_status: 'success' })),
  );

  expect(await fetchRuns(manager, pipeline)).toMatchObject([{ steps: [{ status: 'passed' }] }]);
});

test('a GitLab pipeline with a new job becomes a retry of the failed run', async () => {
  await postGitlabRun(pipeline);
  await postGitlabRun(pipeline, { status: 'success', jobId: 502 });

  const [retryRun, originalRun] = await fetchRuns(manager, pipeline);
  expect(retryRun).toMatchObject({ attempt: 2, status: 'passed', retryOf: originalRun.id });
});

test('a log that names a GitLab job goes to that job’s attempt', async () => {
  await postGitlabRun(pipeline);
  await postGitlabRun(pipeline, { status: 'running', jobId: 502 });

  await postBody(pipeline, JSON.stringify({ number: 42, jobId: 502, log: 'ok' }));

  expect(await fetchRuns(manager, pipeline)).toMatchObject([
    { log: { lineCount: 1 } },
    { log: null },
  ]);
});
