import { createHash } from 'node:crypto';
import { addSeconds } from 'date-fns/addSeconds';
import { parseBuildWebhook } from '../../domain/builds/webhook.js';
import { sumNumbers } from '../../domain/collections.js';
import { ingestDelivery } from '../../functions/src/builds/ingestDelivery.js';
import { createPipeline } from '../buildActions.js';
import { FAKE_CI_HOSTNAME, getFakeCiRetryUrl } from '../fakeCiServer.js';
import {
  COMPILE_FAILURE_LOG,
  END_TO_END_FAILURE_LOG,
  PASSED_LOG,
  UNIT_TEST_FAILURE_LOG,
} from './buildLogs.js';
import { DEMO_PROJECTS } from './projects.js';
import { DEMO_USERS } from './users.js';

const { checkout, driver, help } = DEMO_PROJECTS;
const { ana, jonas, mina } = DEMO_USERS;

const RUN_COUNT = 10;
const COMMIT_TITLES = [
  'Fix rounding of the order total',
  'Round tax per line item',
  'Show a clearer message on timeout',
  'Cache settings for an hour',
  'Update dependencies',
  'Add Swedish translations',
  'Remove the old address form',
];

// `statuses` lists, by number, the runs that did not pass. `ageMinutes` is the latest run's.
const PIPELINES = [
  {
    project: checkout,
    name: 'web-checkout',
    lastNumber: 483,
    ageMinutes: 35,
    intervalMinutes: 55,
    statuses: { 477: 'failed', 482: 'failed' },
    retriedNumber: 477,
  },
  {
    project: checkout,
    name: 'payments-api',
    lastNumber: 1207,
    ageMinutes: 2,
    intervalMinutes: 190,
    statuses: { 1200: 'failed', 1207: 'running' },
  },
  {
    project: checkout,
    name: 'mobile-app',
    lastNumber: 96,
    ageMinutes: 260,
    intervalMinutes: 610,
    statuses: { 92: 'cancelled' },
  },
  {
    project: checkout,
    name: 'nightly-e2e',
    lastNumber: 311,
    ageMinutes: 420,
    intervalMinutes: 1440,
    statuses: { 304: 'failed', 311: 'failed' },
    testStepName: 'Browser tests',
    failureLog: END_TO_END_FAILURE_LOG,
    timedOutRetryNumber: 304,
  },
  {
    project: driver,
    name: 'driver-android',
    lastNumber: 158,
    ageMinutes: 75,
    intervalMinutes: 320,
    statuses: { 157: 'failed', 158: 'failed' },
    failureLog: COMPILE_FAILURE_LOG,
  },
  {
    project: help,
    name: 'help-site',
    lastNumber: 41,
    ageMinutes: 180,
    intervalMinutes: 900,
    statuses: {},
  },
];

function listSteps({ testStepName = 'Unit tests' }, { number, status }) {
  const installStep = { name: 'Install', status: 'passed', seconds: 42 + (number % 7) };
  if (status === 'running') {
    return [installStep, { name: testStepName, status }, { name: 'Deploy', status: 'queued' }];
  }
  return [
    installStep,
    { name: testStepName, status, seconds: 190 + (number % 26) },
    status === 'passed'
      ? { name: 'Deploy', status, seconds: 37 }
      : { name: 'Deploy', status: 'skipped' },
  ];
}

function buildRunRecord(definition, { number, attempt = 1, status, startTime }) {
  const { name, lastNumber, failureLog = UNIT_TEST_FAILURE_LOG } = definition;
  const steps = listSteps(definition, { number, status });
  const finishTime = addSeconds(startTime, sumNumbers(steps.map((step) => step.seconds ?? 0)));
  const titleIndex = lastNumber - number + 3 * PIPELINES.indexOf(definition);
  return {
    number,
    attempt,
    status,
    steps,
    title: COMMIT_TITLES[titleIndex % COMMIT_TITLES.length],
    branch: 'main',
    commit: createHash('sha1').update(`${name}${number}`).digest('hex'),
    author: (number % 2 === 0 ? jonas : mina).displayName,
    url: `https://${FAKE_CI_HOSTNAME}/${name}/${number}`,
    startedAt: startTime.toISOString(),
    finishedAt: status === 'running' ? null : finishTime.toISOString(),
    log: { passed: PASSED_LOG, failed: failureLog }[status],
  };
}

async function seedRuns(context, definition, pipeline) {
  const { lastNumber, ageMinutes, intervalMinutes, statuses, retriedNumber } = definition;

  function deliverRun(fields) {
    const body = buildRunRecord(definition, fields);
    const dependencies = context.driver.getDependenciesAt(
      new Date(body.finishedAt ?? body.startedAt),
    );
    return ingestDelivery(dependencies, pipeline, parseBuildWebhook({ headers: {}, body }));
  }

  for (let number = lastNumber - RUN_COUNT + 1; number <= lastNumber; number += 1) {
    const minuteOffset = -ageMinutes - (lastNumber - number) * intervalMinutes;
    const startTime = context.getTime(0, minuteOffset);
    const run = await deliverRun({ number, status: statuses[number] ?? 'passed', startTime });

    if (number === retriedNumber || number === definition.timedOutRetryNumber) {
      const engineer = context.actAs(jonas, 0, minuteOffset + 9);
      await engineer.callFunction('retryBuildRun', {
        projectId: pipeline.projectId,
        runId: run.id,
      });
    }
    if (number === retriedNumber) {
      const retryTime = context.getTime(0, minuteOffset + 10);
      await deliverRun({ number, attempt: 2, status: 'passed', startTime: retryTime });
    }
  }
}

export async function seedBuilds(context) {
  for (const [index, definition] of PIPELINES.entries()) {
    const { project, name } = definition;
    const manager = context.actAs(ana, project.startDay, index);
    const pipeline = await createPipeline(manager, project.id, { id: `demo-${name}`, name });
    await seedRuns(context, definition, pipeline);

    // The address is saved last, so that the seeded retries send no request.
    await manager.callFunction('updatePipeline', {
      projectId: project.id,
      pipelineId: pipeline.pipelineId,
      name,
      retryUrl: getFakeCiRetryUrl(pipeline),
      retryAuthorization: `Bearer ${pipeline.token}`,
    });
  }
}
