import { isFinished } from './runs.js';

/** GitLab numbers no attempts: a job id above those of a finished attempt starts the next one. */
function resolveAttemptByJobId({ jobId }, attempts) {
  const run = attempts.find((stored) => !isFinished(stored) || jobId <= stored.jobId);
  return run ? run.attempt : (attempts.at(-1)?.attempt ?? 0) + 1;
}

/** Returns false for a delivery that can be a duplicate of one about `failedRun`. */
function describesRetry({ status, fields }, { retryRun, failedRun }) {
  if (status === 'passed' || status === 'cancelled') return true;
  const reportedTime = fields.finishedAt ?? fields.startedAt;
  if (reportedTime) return reportedTime > failedRun.finishedAt;
  return status === 'running' || retryRun.status !== 'queued';
}

/** Only a run that Retry queued has a `retryState`, and it directly follows the run that failed. */
function resolveAttemptByRetry(delivery, attempts) {
  const run = attempts.findLast(
    (retryRun, index) =>
      retryRun.retryState && describesRetry(delivery, { retryRun, failedRun: attempts[index - 1] }),
  );
  return run?.attempt ?? 1;
}

/**
 * Returns the attempt that a run delivery describes. `attempts` are the stored runs with its number,
 * in ascending order, with `finishedAt` as a Date.
 */
export function resolveAttempt(delivery, attempts) {
  if (delivery.attempt) return delivery.attempt;
  return delivery.jobId
    ? resolveAttemptByJobId(delivery, attempts)
    : resolveAttemptByRetry(delivery, attempts);
}
