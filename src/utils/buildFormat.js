import { calculateRunSeconds, formatRunName } from '../../domain/builds/runs.js';
import { formatRelativeTime } from './dateFormat.js';

const SHORT_COMMIT_LENGTH = 7;

/** `48s`, `3m 24s`, `1h 5m`. The space is non-breaking. */
export function formatDuration(seconds) {
  const secondCount = Math.round(seconds);
  const minuteCount = Math.floor(secondCount / 60);
  if (minuteCount === 0) return `${secondCount}s`;
  if (minuteCount < 60) return `${minuteCount}m\u00a0${secondCount % 60}s`;
  return `${Math.floor(minuteCount / 60)}h\u00a0${minuteCount % 60}m`;
}

/** `12m ago · 4m 12s`. A running run’s age equals its duration, so only the duration is given. */
export function formatRunTiming(run, timeOptions) {
  const age = formatRelativeTime(run.finishedAt ?? run.startedAt ?? run.queuedAt, timeOptions);
  const seconds = calculateRunSeconds(run, timeOptions.currentTime);
  if (seconds === null) return age;
  const duration = formatDuration(seconds);
  return run.status === 'running' ? duration : `${age} · ${duration}`;
}

/** `Attempt 2`, or null for a first attempt. */
export function formatAttemptLabel({ attempt }) {
  return attempt > 1 ? `Attempt ${attempt}` : null;
}

export function formatShortCommit(commit) {
  return commit.slice(0, SHORT_COMMIT_LENGTH);
}

/** Returns the BugEditor params that describe a failed run. */
export function buildBugParams(pipeline, run) {
  const runName = formatRunName(pipeline, run);
  const failedSteps = run.steps.filter((step) => step.status === 'failed').slice(0, 10);
  const facts = {
    Build: runName,
    Branch: run.branch,
    Commit: `${formatShortCommit(run.commit)} ${run.title}`.trim(),
    'Failed at': failedSteps.map((step) => step.name).join(', '),
    'First error': run.log?.errorText,
  };
  return {
    title: `${runName} failed`,
    steps: Object.entries(facts)
      .filter(([, value]) => value)
      .map(([label, value]) => `${label}: ${value}`)
      .join('\n'),
    sourceRunId: run.id,
  };
}
