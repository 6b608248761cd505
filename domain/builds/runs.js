import { sumNumbers } from '../collections.js';

export const RUN_STATUSES = ['queued', 'running', 'passed', 'failed', 'cancelled'];
export const STEP_STATUSES = [...RUN_STATUSES, 'skipped'];
export const RETRY_START_TIMEOUT_MINUTES = 15;

/** Each attempt has one possible id, so repeated deliveries and retries address one document. */
export function getRunId({ pipelineId, number, attempt }) {
  return `${pipelineId}_${number}_${attempt}`;
}

export function getRetryRunId(run) {
  return getRunId({ ...run, attempt: run.attempt + 1 });
}

export function formatRunName(pipeline, run) {
  return `${pipeline.name} #${run.number}`;
}

/** Sorts the highest number first, and within a number the latest attempt. */
export function compareRuns(first, second) {
  return second.number - first.number || second.attempt - first.attempt;
}

export function isFinished({ status }) {
  return status !== 'queued' && status !== 'running';
}

export function hasResult({ status }) {
  return status === 'passed' || status === 'failed';
}

/** A run that names no branch counts as on the default branch. */
export function isOnDefaultBranch(run, pipeline) {
  return run.branch === '' || run.branch === pipeline.defaultBranch;
}

/** Returns why a queued retry is not expected to start: `rejected`, `unreachable`, `timedOut` or null. */
export function getRetryFailure(run, currentTime) {
  if (run.status !== 'queued' || !run.retryOf) return null;
  if (run.retryState === 'rejected' || run.retryState === 'unreachable') return run.retryState;
  return currentTime - run.queuedAt >= RETRY_START_TIMEOUT_MINUTES * 60_000 ? 'timedOut' : null;
}

/** `retryRun` is the next attempt of `run`, or null. */
export function isRetryable(run, retryRun, currentTime) {
  return run.status === 'failed' && (!retryRun || getRetryFailure(retryRun, currentTime) !== null);
}

/** Returns seconds, up to `currentTime` for a running run, or null if the CI reported no times. */
export function calculateRunSeconds(run, currentTime) {
  if (run.status === 'queued') return null;
  const startedAt = run.startedAt ?? run.reportedRunningAt;
  if (!startedAt) return sumNumbers(run.steps.map((step) => step.seconds ?? 0)) || null;
  return Math.max(Math.floor(((run.finishedAt ?? currentTime) - startedAt) / 1000), 0);
}

/** Counts passed and failed runs. The typical duration is the median of the passed ones. */
export function calculateRunStatistics(runs) {
  const resultCount = runs.filter(hasResult).length;
  const passedRuns = runs.filter((run) => run.status === 'passed');
  const durations = passedRuns
    .map((run) => calculateRunSeconds(run))
    .filter((seconds) => seconds !== null)
    .sort((first, second) => first - second);
  return {
    resultCount,
    passPercent: resultCount === 0 ? null : Math.round((passedRuns.length * 100) / resultCount),
    typicalSeconds: durations[Math.floor(durations.length / 2)] ?? null,
  };
}
