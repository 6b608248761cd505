import { assert, constantFrom, jsonValue, oneof, property } from 'fast-check';
import {
  buildGithubJobEvent,
  buildGithubRunEvent,
  buildGitlabJobEvent,
  buildGitlabPipelineEvent,
} from '../../tests/support/ciPayloads.js';
import { parseBuildWebhook } from './webhook.js';

function listFieldPaths(value) {
  if (typeof value !== 'object') return [[]];
  const nestedPaths = Object.keys(value).flatMap((key) =>
    listFieldPaths(value[key]).map((path) => [key, ...path]),
  );
  return [[], ...nestedPaths];
}

function replaceField(value, [key, ...path], replacement) {
  if (key === undefined) return replacement;
  const copy = Array.isArray(value) ? [...value] : { ...value };
  copy[key] = replaceField(value[key], path, replacement);
  return copy;
}

function getParseOutcome(request) {
  try {
    return parseBuildWebhook(request).kind;
  } catch (error) {
    return error.code ?? error.message;
  }
}

const FULL_RECORD = {
  number: 42,
  attempt: 1,
  status: 'failed',
  runId: 7,
  jobId: 8,
  title: 'Fix',
  url: 'https://ci.example.test',
  startedAt: '2027-01-04T10:00:00Z',
  steps: [{ name: 'Test', status: 'failed', seconds: 3 }],
  log: 'ok',
};

test.each([
  ['run record', {}, FULL_RECORD],
  ['GitHub run', { 'x-github-event': 'workflow_run' }, buildGithubRunEvent()],
  ['GitHub job', { 'x-github-event': 'workflow_job' }, buildGithubJobEvent()],
  ['GitLab pipeline', { 'x-gitlab-event': 'Pipeline Hook' }, buildGitlabPipelineEvent()],
  ['GitLab job', { 'x-gitlab-event': 'Job Hook' }, buildGitlabJobEvent()],
])('a %s with any field mutated is parsed or rejected as invalid', (description, headers, body) => {
  const replacements = oneof(
    jsonValue(),
    constantFrom(
      null,
      '',
      [null],
      { toString: 1 },
      [{ toString: 1 }],
      { constructor: 1 },
      { length: 1e9 },
    ),
  );

  assert(
    property(constantFrom(...listFieldPaths(body)), replacements, (path, replacement) => {
      const outcome = getParseOutcome({ headers, body: replaceField(body, path, replacement) });
      expect(['run', 'job', 'ignored', 'invalid-argument']).toContain(outcome);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
