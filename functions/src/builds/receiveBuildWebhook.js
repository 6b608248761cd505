import { parseBuildWebhook } from '../../../domain/builds/webhook.js';
import { AppError, createFieldError } from '../../../domain/errors.js';
import { idSchema } from '../../../domain/validation.js';
import { getProjectRef } from '../common/documents.js';
import { ingestDelivery } from './ingestDelivery.js';
import { getSecretsRef } from './pipelineState.js';
import { isAuthenticRequest } from './sourceTokens.js';

const MAX_BODY_BYTES = 25 * 1024 * 1024;

const HTTP_STATUSES = {
  'invalid-argument': 400,
  unauthenticated: 401,
  'not-found': 404,
  'method-not-allowed': 405,
  'payload-too-large': 413,
  unavailable: 503,
};

/** An unknown pipeline gets the same 401 as a wrong token, which reveals nothing about the project. */
async function authenticateRequest({ database, secretCipher }, request) {
  const { project: projectId, pipeline: pipelineId } = request.query;
  const areIdsValid = [projectId, pipelineId].every((id) =>
    idSchema.isValidSync(id, { strict: true }),
  );
  const secrets =
    areIdsValid &&
    (await getSecretsRef(getProjectRef(database, projectId), pipelineId).get()).data();
  if (!secrets || !isAuthenticRequest(request, secrets, secretCipher)) {
    throw new AppError('unauthenticated', 'token or signature does not match this pipeline');
  }
  return { projectId, pipelineId };
}

function parseBody(rawBody) {
  const text = rawBody.toString('utf8');
  // GitHub's default content type is a form, with the JSON in its only field.
  const json = text.startsWith('payload=') ? new URLSearchParams(text).get('payload') : text;
  try {
    return JSON.parse(json);
  } catch {
    throw createFieldError('body', 'must be valid JSON.');
  }
}

async function processRequest(dependencies, { method, query, headers, rawBody = Buffer.alloc(0) }) {
  if (method !== 'POST') {
    throw new AppError('method-not-allowed', `method must be POST, received ${method}`);
  }
  if (rawBody.length > MAX_BODY_BYTES) {
    throw new AppError(
      'payload-too-large',
      `body must be at most 25 MB, received ${rawBody.length} bytes`,
    );
  }
  const pipelineIds = await authenticateRequest(dependencies, { query, headers, rawBody });
  const delivery = parseBuildWebhook({ headers, body: parseBody(rawBody) });
  const run = await ingestDelivery(dependencies, pipelineIds, delivery);
  if (run) return { kind: 'run', number: run.number, attempt: run.attempt, status: run.status };
  return { kind: delivery.kind === 'job' ? 'job' : 'ignored' };
}

export async function receiveBuildWebhook(dependencies, request, response) {
  try {
    response.json(await processRequest(dependencies, request));
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    response.status(HTTP_STATUSES[error.code]).json({ error: error.message });
  }
}
