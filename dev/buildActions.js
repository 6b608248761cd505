// Build set-up steps that the fake CI, demo data, tests and benchmarks share.
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { getWebhookUrl } from '../domain/builds/pipelines.js';
import { getRunId } from '../domain/builds/runs.js';
import { signGithubBody } from '../functions/src/builds/sourceTokens.js';
import { getFunctionsUrl } from './emulatorConfig.js';

/** Returns `{ projectId, pipelineId, token }`, which the functions below take as `pipeline`. */
export async function createPipeline(
  client,
  projectId,
  { id: pipelineId = randomUUID(), ...fields } = {},
) {
  const { token } = await client.callFunction('createPipeline', {
    projectId,
    pipelineId,
    name: 'web',
    ...fields,
  });
  return { projectId, pipelineId, token };
}

/** Posts `body`, a string, to the emulator's webhook. Resolves to `{ status, text }`. */
export async function postWebhook(pipeline, { headers, body, method = 'POST' }) {
  const clientRequest = request(getWebhookUrl(getFunctionsUrl(), pipeline), {
    method,
    headers: { 'content-type': 'application/json', ...headers },
    agent: false,
  });
  const [response] = await once(clientRequest.end(body), 'response');
  return { status: response.statusCode, text: await text(response) };
}

export function postGithubEvent(pipeline, eventName, body, headers) {
  return postWebhook(pipeline, {
    headers: {
      'x-github-event': eventName,
      'x-hub-signature-256': signGithubBody(pipeline.token, body),
      ...headers,
    },
    body,
  });
}

export function postGitlabEvent(pipeline, eventName, body) {
  return postWebhook(pipeline, {
    headers: { 'x-gitlab-event': eventName, 'x-gitlab-token': pipeline.token },
    body,
  });
}

/** Returns the run's id. Throws unless the webhook accepts the record. */
export async function postRunRecord(pipeline, record) {
  const response = await postWebhook(pipeline, {
    headers: { authorization: `Bearer ${pipeline.token}` },
    body: JSON.stringify(record),
  });
  if (response.status !== 200) {
    throw new Error(`webhook status must be 200, received ${response.status}: ${response.text}`);
  }
  return getRunId({ ...pipeline, ...JSON.parse(response.text) });
}
