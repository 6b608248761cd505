// Usage: node dev/scripts/runWithEmulators.js node dev/evaluation/webhooks.js DIRECTORY [--orders N]
// DIRECTORY holds request bodies as `<sender>/<event>.*.json`, and the deliveries of one run as
// `sequences/<sender>-*/<index>.<event>.json`. A sender is `github` or `gitlab`.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { isDeepStrictEqual, parseArgs } from 'node:util';
import { sample, shuffledSubarray } from 'fast-check';
import { buildRunsQuery } from '../../src/services/queries/builds.js';
import { closeTestClients, createTestProject } from '../../tests/support/clients.js';
import { createPipeline, postGithubEvent, postGitlabEvent } from '../buildActions.js';
import { exitWithError } from '../scripts/processes.js';

const GITLAB_EVENT_NAMES = { pipeline: 'Pipeline Hook', job: 'Job Hook' };

const {
  values: options,
  positionals: [directory],
} = parseArgs({ allowPositionals: true, options: { orders: { type: 'string', default: '5' } } });
if (!directory) {
  exitWithError('Name the payload directory: node dev/evaluation/webhooks.js DIRECTORY');
}

const { projectId, manager } = await createTestProject();

function listPaths(relativePath) {
  return readdirSync(path.join(directory, relativePath))
    .sort()
    .map((name) => path.join(relativePath, name));
}

function postPayload(pipeline, payloadPath) {
  const body = readFileSync(path.join(directory, payloadPath), 'utf8');
  const [eventName] = path.basename(payloadPath).match(/[a-z_]+/);
  return payloadPath.includes('github')
    ? postGithubEvent(pipeline, eventName, body)
    : postGitlabEvent(pipeline, GITLAB_EVENT_NAMES[eventName], body);
}

/** Posts the payloads to a new pipeline. Returns the responses, and the runs as the CI described them. */
async function replayPayloads(payloadPaths) {
  const pipeline = await createPipeline(manager, projectId);
  const responses = [];
  for (const payloadPath of payloadPaths) responses.push(await postPayload(pipeline, payloadPath));
  if (responses.some(({ status }) => status !== 200)) process.exitCode = 1;

  const runs = await manager.database.fetchDocuments(
    buildRunsQuery(projectId, pipeline.pipelineId),
  );
  await manager.callFunction('deletePipeline', { projectId, pipelineId: pipeline.pipelineId });
  return {
    responses,
    runs: runs.map(({ id, pipelineId, queuedAt, reportedRunningAt, updatedAt, ...run }) => run),
  };
}

function formatRun({ number, attempt, status, branch, steps }) {
  const stepTexts = steps.map((step) => `${step.name}: ${step.status}`);
  return `#${number} attempt ${attempt} ${status} on ${branch} [${stepTexts.join(', ')}]`;
}

for (const payloadPath of ['github', 'gitlab'].flatMap(listPaths)) {
  const { responses, runs } = await replayPayloads([payloadPath]);
  console.log(
    `${payloadPath}: ${responses[0].status} ${runs.map(formatRun)[0] ?? responses[0].text}`,
  );
}

for (const sequencePath of listPaths('sequences')) {
  const payloadPaths = listPaths(sequencePath);
  const { runs: expectedRuns } = await replayPayloads(payloadPaths);
  console.log(`${sequencePath}: ${expectedRuns.map(formatRun).join('; ')}`);

  const doubledPaths = [...payloadPaths, ...payloadPaths];
  const orders = sample(shuffledSubarray(doubledPaths, { minLength: doubledPaths.length }), {
    seed: 1,
    numRuns: Number(options.orders),
  });
  let matchCount = 0;
  for (const order of orders) {
    if (isDeepStrictEqual((await replayPayloads(order)).runs, expectedRuns)) matchCount += 1;
  }
  console.log(
    `  shuffled and doubled: ${matchCount} of ${orders.length} orders give the same runs`,
  );
  if (matchCount < orders.length) process.exitCode = 1;
}

await closeTestClients();
