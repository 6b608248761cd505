import { getRunId, isFinished } from './runs.js';

export const MAX_STEP_COUNT = 300;

// A status only moves forward in this list, so any order of deliveries gives the same result.
const STATUS_ORDER = ['queued', 'running', 'skipped', 'cancelled', 'failed', 'passed'];

/** A higher `jobId` is a later execution, whatever its status. */
function compareProgress(first, second) {
  return (
    first.jobId - second.jobId ||
    STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status)
  );
}

function omitEmptyFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).filter(([, value]) => Boolean(value) && value.length !== 0),
  );
}

export function createRun({ pipelineId, number, attempt }, time) {
  return {
    id: getRunId({ pipelineId, number, attempt }),
    pipelineId,
    number,
    attempt,
    status: 'queued',
    externalId: '',
    jobId: 0,
    title: '',
    branch: '',
    commit: '',
    author: '',
    url: '',
    steps: [],
    log: null,
    queuedAt: time,
    reportedRunningAt: null,
    startedAt: null,
    finishedAt: null,
    retryOf: attempt > 1 ? getRunId({ pipelineId, number, attempt: attempt - 1 }) : null,
  };
}

/** Keeps the most advanced report of each job by name, in the order that the CI created them. */
export function mergeJobs(steps, jobs) {
  const stepsByName = new Map(steps.map((step) => [step.name, step]));
  for (const job of jobs) {
    const step = stepsByName.get(job.name);
    if (!step || compareProgress(job, step) > 0) stepsByName.set(job.name, job);
  }
  return [...stepsByName.values()]
    .sort((first, second) => first.jobId - second.jobId)
    .slice(0, MAX_STEP_COUNT);
}

/** Returns `run` after a delivery received at `time`. An outdated one only fills empty fields. */
export function mergeRunDelivery(run, delivery, time) {
  // A delivery without a status attaches a log, which shows that the run has started.
  const progress = delivery.status
    ? { status: delivery.status, jobId: delivery.jobId || run.jobId }
    : { status: run.status === 'queued' ? 'running' : run.status, jobId: run.jobId };
  const fields = omitEmptyFields(delivery.fields);
  const mergedRun =
    compareProgress(progress, run) >= 0
      ? { ...run, ...fields, ...progress }
      : { ...run, ...fields, ...omitEmptyFields(run) };
  const hasJustStarted = delivery.status === 'running' && !isFinished(mergedRun);

  return {
    ...mergedRun,
    steps: delivery.jobs ? mergeJobs(mergedRun.steps, delivery.jobs) : mergedRun.steps,
    reportedRunningAt: run.reportedRunningAt ?? (hasJustStarted ? time : null),
    finishedAt: isFinished(mergedRun) ? (mergedRun.finishedAt ?? time) : null,
    ...(run.retryState && { retryState: 'accepted' }),
  };
}
