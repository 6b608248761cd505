import { once } from 'node:events';
import { createServer } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { postRunRecord } from './buildActions.js';
import { LOOPBACK_HOST } from './emulatorConfig.js';

export const FAKE_CI_PORT = 5055;
export const FAKE_CI_HOSTNAME = 'ci.example.test';

const RETRY_PATH_PATTERN = /^\/retry\/([\w-]+)\/([\w-]+)\/(\d+)\/(\d+)$/;
const STAGE_DURATION_MS = 4000;

/** The address names the pipeline, so the server keeps no state and survives a restart. */
export function getFakeCiRetryUrl({ projectId, pipelineId }) {
  return `https://${FAKE_CI_HOSTNAME}/retry/${projectId}/${pipelineId}/{number}/{attempt}`;
}

async function reportAttempt(pipeline, attemptFields, waitBeforeStage) {
  await waitBeforeStage('running');
  await postRunRecord(pipeline, {
    ...attemptFields,
    status: 'running',
    steps: [{ name: 'Failed tests', status: 'running' }],
  });

  await waitBeforeStage('passed');
  await postRunRecord(pipeline, {
    ...attemptFields,
    status: 'passed',
    steps: [{ name: 'Failed tests', status: 'passed', seconds: STAGE_DURATION_MS / 1000 }],
    log: '$ npm test -- --onlyFailures\n\nTests: 2 passed, 2 total\nDone.\n',
  });
}

/**
 * Starts a CI that answers a retry request by reporting the attempt as running, then passed. It
 * reports with the request's Authorization value, so that must be `Bearer <source token>`.
 */
export async function startFakeCiServer({
  port,
  waitBeforeStage = () => delay(STAGE_DURATION_MS),
}) {
  const server = createServer((request, response) => {
    const match = RETRY_PATH_PATTERN.exec(request.url);
    const token = request.headers.authorization?.replace('Bearer ', '');
    if (!match || !token) {
      response.writeHead(match ? 401 : 404).end();
      return;
    }

    response.writeHead(201).end();
    const [, projectId, pipelineId, number, attempt] = match;
    reportAttempt(
      { projectId, pipelineId, token },
      { number: Number(number), attempt: Number(attempt) },
      waitBeforeStage,
    ).catch((error) => console.warn(`Fake CI: ${error.message}`));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}
