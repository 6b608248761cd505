import { getRetryFailure, RETRY_START_TIMEOUT_MINUTES } from '../../domain/builds/runs.js';

export const RUN_STATUS_DETAILS = {
  queued: { label: 'Queued', icon: 'time', tone: 'warning' },
  running: { label: 'Running', icon: 'sync-circle', tone: 'primary' },
  passed: { label: 'Passed', icon: 'checkmark-circle', tone: 'success' },
  failed: { label: 'Failed', icon: 'close-circle', tone: 'danger' },
  cancelled: { label: 'Cancelled', icon: 'stop-circle-outline', tone: 'neutral' },
  skipped: { label: 'Skipped', icon: 'remove-circle-outline', tone: 'neutral' },
  notStarted: { label: 'Not started', icon: 'alert-circle', tone: 'warning' },
};

/** Returns a key of RUN_STATUS_DETAILS. */
export function getDisplayStatus(run, currentTime) {
  return getRetryFailure(run, currentTime) ? 'notStarted' : run.status;
}

function describeRejection(httpStatus) {
  if (httpStatus === 401 || httpStatus === 403) {
    return 'Your CI refused the retry. A manager can check the pipeline’s Authorization value.';
  }
  return httpStatus < 500
    ? 'Your CI refused the retry. A manager can check the pipeline’s retry address.'
    : 'Your CI had a problem and refused the retry.';
}

/** Returns why a queued retry has not started, in the user's words, or null if it still can. */
export function describeRetryFailure(retryRun, currentTime) {
  const messages = {
    rejected: describeRejection(retryRun.retryHttpStatus),
    unreachable: 'Your CI couldn’t be reached to start the retry.',
    timedOut: `The retry didn’t start within ${RETRY_START_TIMEOUT_MINUTES} minutes.`,
  };
  return messages[getRetryFailure(retryRun, currentTime)] ?? null;
}
