import { validateInput } from '../validation.js';
import {
  attemptSchema,
  countSecondsBetween,
  definePayloadList,
  definePayloadObject,
  parseLabel,
  parseTimestamp,
  requiredIntegerSchema,
  requiredTextSchema,
  textSchema,
  timestampSchema,
  webUrlSchema,
} from './payloadSchemas.js';

const FAILED_CONCLUSIONS = ['failure', 'timed_out', 'startup_failure'];

const repositorySchema = definePayloadObject({ full_name: textSchema });

const runEventSchema = definePayloadObject({
  workflow: definePayloadObject({ name: textSchema }),
  workflow_run: definePayloadObject({
    id: requiredIntegerSchema,
    run_number: requiredIntegerSchema,
    run_attempt: attemptSchema,
    status: requiredTextSchema,
    conclusion: textSchema,
    name: textSchema,
    display_title: textSchema,
    head_branch: textSchema,
    head_sha: textSchema,
    head_commit: definePayloadObject({
      message: textSchema,
      author: definePayloadObject({ name: textSchema }),
    }),
    repository: repositorySchema,
    head_repository: repositorySchema,
    html_url: webUrlSchema,
    run_started_at: timestampSchema,
    updated_at: timestampSchema,
  }).required('is required.'),
});

const jobEventSchema = definePayloadObject({
  workflow_job: definePayloadObject({
    id: requiredIntegerSchema,
    run_id: requiredIntegerSchema,
    run_attempt: attemptSchema,
    name: requiredTextSchema,
    status: requiredTextSchema,
    conclusion: textSchema,
    started_at: timestampSchema,
    completed_at: timestampSchema,
    steps: definePayloadList({ name: textSchema, conclusion: textSchema }),
  }).required('is required.'),
});

/** A conclusion that is neither a pass nor a failure counts as cancelled, which does not affect health. */
function getStatus({ status, conclusion }) {
  if (status === 'in_progress') return 'running';
  if (status !== 'completed') return 'queued';
  if (conclusion === 'success') return 'passed';
  return FAILED_CONCLUSIONS.includes(conclusion) ? 'failed' : 'cancelled';
}

/** Qualifies a fork's branch, so that its `main` is not taken for the default branch. */
function getBranch(run) {
  const sourceName = run.head_repository?.full_name;
  const isFork = sourceName && run.repository && sourceName !== run.repository.full_name;
  return parseLabel(isFork ? `${sourceName}:${run.head_branch}` : run.head_branch);
}

function parseRunEvent(body) {
  const { workflow, workflow_run: run } = validateInput(runEventSchema, body);
  return {
    kind: 'run',
    status: getStatus(run),
    number: run.run_number,
    attempt: run.run_attempt ?? 1,
    jobId: 0,
    workflowName: parseLabel(workflow?.name || run.name),
    fields: {
      externalId: String(run.id),
      title: parseLabel(run.display_title || run.head_commit?.message),
      branch: getBranch(run),
      commit: parseLabel(run.head_sha),
      author: parseLabel(run.head_commit?.author?.name),
      url: run.html_url,
      startedAt: parseTimestamp(run.run_started_at),
      finishedAt: parseTimestamp(run.updated_at),
    },
  };
}

function parseJobEvent(body) {
  const { workflow_job: job } = validateInput(jobEventSchema, body);
  const failedStep = job.steps?.find((step) => FAILED_CONCLUSIONS.includes(step.conclusion));
  return {
    kind: 'job',
    status: getStatus(job),
    externalId: String(job.run_id),
    attempt: job.run_attempt ?? 1,
    job: {
      jobId: job.id,
      name: parseLabel(job.name),
      status: job.conclusion === 'skipped' ? 'skipped' : getStatus(job),
      seconds: countSecondsBetween(job.started_at, job.completed_at),
      failedStepName: parseLabel(failedStep?.name),
    },
  };
}

/** Returns null for an event that describes no run. */
export function parseGithubEvent(eventName, body) {
  if (eventName === 'workflow_run') return parseRunEvent(body);
  return eventName === 'workflow_job' ? parseJobEvent(body) : null;
}
