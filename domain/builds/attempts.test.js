import { resolveAttempt } from './attempts.js';

describe('with a job id', () => {
  const failedAttempt = { attempt: 1, status: 'failed', jobId: 10 };
  const queuedRetry = { attempt: 2, status: 'queued', jobId: 0 };

  test.each([
    ['the first delivery starts attempt 1', [], 10, 1],
    [
      'a new job of an unfinished attempt stays in it',
      [{ ...failedAttempt, status: 'running' }],
      11,
      1,
    ],
    ['a new job after a result starts the next attempt', [failedAttempt], 11, 2],
    ['a new job updates a queued retry', [failedAttempt, queuedRetry], 11, 2],
    ['a repeated delivery does not update a queued retry', [failedAttempt, queuedRetry], 10, 1],
  ])('%s', (description, attempts, jobId, expectedAttempt) => {
    expect(resolveAttempt({ attempt: null, jobId }, attempts)).toBe(expectedAttempt);
  });
});

describe('with neither an attempt nor a job id', () => {
  const earlierTime = new Date('2027-01-04T09:55:00Z');
  const failureTime = new Date('2027-01-04T10:00:00Z');
  const laterTime = new Date('2027-01-04T10:05:00Z');
  const failedAttempt = { attempt: 1, status: 'failed', finishedAt: failureTime };
  const queuedRetry = { attempt: 2, status: 'queued', retryState: 'manual', finishedAt: null };

  function resolveRecord({ status, ...fields }, attempts) {
    return resolveAttempt({ attempt: null, jobId: 0, status, fields }, attempts);
  }

  test('a run that was never retried has one attempt', () => {
    expect(resolveRecord({ status: 'running' }, [failedAttempt])).toBe(1);
  });

  test.each([
    { status: 'running' },
    { status: 'passed' },
    { status: 'cancelled' },
    { status: 'failed', finishedAt: laterTime },
  ])('%j updates a queued retry', (record) => {
    expect(resolveRecord(record, [failedAttempt, queuedRetry])).toBe(2);
  });

  test.each([
    { status: 'failed' },
    { status: 'failed', finishedAt: failureTime },
    { status: 'running', startedAt: earlierTime },
    { status: null },
  ])('%j does not update a queued retry', (record) => {
    expect(resolveRecord(record, [failedAttempt, queuedRetry])).toBe(1);
  });

  test('a failure ends a running retry', () => {
    const runningRetry = { ...queuedRetry, status: 'running' };

    expect(resolveRecord({ status: 'failed' }, [failedAttempt, runningRetry])).toBe(2);
  });

  test('a duplicate of a retry’s failure does not update the next retry', () => {
    const failedRetry = { ...queuedRetry, status: 'failed', finishedAt: laterTime };
    const attempts = [failedAttempt, failedRetry, { ...queuedRetry, attempt: 3 }];

    expect(resolveRecord({ status: 'failed' }, attempts)).toBe(2);
  });
});
