import {
  buildGithubJobEvent,
  buildGithubRunEvent,
  buildGitlabJobEvent,
  buildGitlabPipelineEvent,
} from '../../tests/support/ciPayloads.js';
import { parseBuildWebhook } from './webhook.js';

const parseRecord = (body) => parseBuildWebhook({ headers: {}, body });
const parseGithub = (eventName, body) =>
  parseBuildWebhook({ headers: { 'x-github-event': eventName }, body });
const parseGitlab = (eventName, body) =>
  parseBuildWebhook({ headers: { 'x-gitlab-event': eventName }, body });

describe('a run record', () => {
  test('needs only a number and a status', () => {
    expect(parseRecord({ number: 42, status: 'failed' })).toMatchObject({
      kind: 'run',
      status: 'failed',
      number: 42,
    });
  });

  test('may carry a log in place of a status', () => {
    expect(parseRecord({ number: 42, log: 'ok' })).toMatchObject({ status: null, logText: 'ok' });
  });

  test('may have unknown fields', () => {
    expect(parseRecord({ number: 42, status: 'passed', constructor: 1 }).kind).toBe('run');
  });

  test.each([
    ['number', { number: undefined }],
    ['number', { number: 1.5 }],
    ['status', { status: undefined }],
    ['status', { status: 'green' }],
    ['attempt', { attempt: 0 }],
    ['startedAt', { startedAt: '2027-02-30T10:00:00Z' }],
    ['url', { url: 'tel:5550100' }],
    ['steps[0].name', { steps: [{ status: 'passed' }] }],
    ['log', { log: ['line'] }],
  ])('names %s when given %j', (fieldName, fields) => {
    expect(() => parseRecord({ number: 42, status: 'failed', ...fields })).toThrow(
      `${fieldName}: `,
    );
  });

  test('must be an object', () => {
    expect(() => parseRecord([])).toThrow('body: must be a JSON object.');
  });
});

describe('GitHub', () => {
  test('a run event gives the run’s details', () => {
    expect(parseGithub('workflow_run', buildGithubRunEvent()).fields).toEqual({
      externalId: '9001',
      title: 'Round tax per line item',
      branch: 'main',
      commit: '9f2c1ab0',
      author: 'Zoé Test',
      url: 'https://ci.example.test/runs/9001',
      startedAt: new Date('2027-01-04T10:00:00Z'),
      finishedAt: new Date('2027-01-04T10:04:12Z'),
    });
  });

  test.each([
    ['waiting', null, 'queued'],
    ['in_progress', null, 'running'],
    ['completed', 'success', 'passed'],
    ['completed', 'timed_out', 'failed'],
    ['completed', 'startup_failure', 'failed'],
    ['completed', 'skipped', 'cancelled'],
    ['completed', 'action_required', 'cancelled'],
  ])('status %s with conclusion %s is %s', (status, conclusion, expectedStatus) => {
    expect(parseGithub('workflow_run', buildGithubRunEvent({ status, conclusion })).status).toBe(
      expectedStatus,
    );
  });

  test('a fork’s branch is qualified by the fork', () => {
    const event = buildGithubRunEvent({ head_repository: { full_name: 'guest/web' } });

    expect(parseGithub('workflow_run', event).fields.branch).toBe('guest/web:main');
  });

  test('a job event gives a step with the name of what failed', () => {
    expect(parseGithub('workflow_job', buildGithubJobEvent()).job).toEqual({
      jobId: 501,
      name: 'Test',
      status: 'failed',
      seconds: 50,
      failedStepName: 'Run Jest',
    });
  });

  test('a ping is ignored', () => {
    expect(parseGithub('ping', {}).kind).toBe('ignored');
  });
});

describe('GitLab', () => {
  test.each([
    ['pending', 'queued'],
    ['manual', 'queued'],
    ['canceling', 'running'],
    ['success', 'passed'],
    ['failed', 'failed'],
    ['canceled', 'cancelled'],
  ])('status %s is %s', (status, expectedStatus) => {
    expect(parseGitlab('Pipeline Hook', buildGitlabPipelineEvent({ status })).status).toBe(
      expectedStatus,
    );
  });

  test.each(['2027-01-04 10:00:00 UTC', '2027-01-04 11:00:00 +0100', '2027-01-04T10:00:00.000Z'])(
    'reads the time %s',
    (timestamp) => {
      const event = buildGitlabPipelineEvent({ finished_at: timestamp });

      expect(parseGitlab('Pipeline Hook', event).fields.finishedAt).toEqual(
        new Date('2027-01-04T10:00:00Z'),
      );
    },
  );

  test('a job event names its pipeline', () => {
    expect(parseGitlab('Job Hook', buildGitlabJobEvent())).toMatchObject({
      kind: 'job',
      externalId: '9001',
    });
  });

  test('a child pipeline is ignored', () => {
    expect(
      parseGitlab('Pipeline Hook', buildGitlabPipelineEvent({ source: 'parent_pipeline' })).kind,
    ).toBe('ignored');
  });

  test('a push is ignored', () => {
    expect(parseGitlab('Push Hook', {}).kind).toBe('ignored');
  });
});
