import { createFieldError } from '../errors.js';
import { parseGithubEvent } from './githubEvents.js';
import { parseGitlabEvent } from './gitlabEvents.js';
import { parseRunRecord } from './runRecord.js';

const IGNORED_DELIVERY = { kind: 'ignored', status: null };

/**
 * Converts a request, with lower-case header names and a parsed JSON body, to a delivery:
 * - `{ kind: 'run', status, number, attempt, jobId, fields, jobs?, logText?, workflowName? }`
 * - `{ kind: 'job', status, externalId, attempt, job }`
 * - `{ kind: 'ignored', status: null }`
 *
 * `attempt` is null when the sender numbers none; `jobId` is then its highest job id, or 0.
 * Throws an `invalid-argument` AppError that names each malformed field.
 */
export function parseBuildWebhook({ headers, body }) {
  if (typeof body !== 'object' || body === null || Array.isArray(body)) {
    throw createFieldError('body', 'must be a JSON object.');
  }
  const { 'x-github-event': githubEvent, 'x-gitlab-event': gitlabEvent } = headers;
  if (githubEvent) return parseGithubEvent(githubEvent, body) ?? IGNORED_DELIVERY;
  if (gitlabEvent) return parseGitlabEvent(gitlabEvent, body) ?? IGNORED_DELIVERY;
  return parseRunRecord(body);
}
