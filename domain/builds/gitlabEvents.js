import { subSeconds } from 'date-fns/subSeconds';
import { validateInput } from '../validation.js';
import {
  countSecondsBetween,
  definePayloadList,
  definePayloadObject,
  integerSchema,
  parseLabel,
  parseTimestamp,
  requiredIntegerSchema,
  requiredTextSchema,
  secondsSchema,
  textSchema,
  timestampSchema,
  webUrlSchema,
} from './payloadSchemas.js';

// Every other status, such as `pending` or `manual`, maps to `queued`.
const RUN_STATUSES_BY_GITLAB_STATUS = new Map([
  ['running', 'running'],
  ['canceling', 'running'],
  ['success', 'passed'],
  ['failed', 'failed'],
  ['canceled', 'cancelled'],
  ['skipped', 'cancelled'],
]);

const pipelineEventSchema = definePayloadObject({
  object_attributes: definePayloadObject({
    id: requiredIntegerSchema,
    iid: integerSchema,
    status: requiredTextSchema,
    source: textSchema,
    ref: textSchema,
    sha: textSchema,
    finished_at: timestampSchema,
    duration: secondsSchema,
  }).required('is required.'),
  project: definePayloadObject({ web_url: webUrlSchema }),
  commit: definePayloadObject({
    message: textSchema,
    author: definePayloadObject({ name: textSchema }),
  }),
  builds: definePayloadList({
    id: requiredIntegerSchema,
    name: requiredTextSchema,
    status: requiredTextSchema,
    started_at: timestampSchema,
    finished_at: timestampSchema,
  }),
});

const jobEventSchema = definePayloadObject({
  build_id: requiredIntegerSchema,
  build_name: requiredTextSchema,
  build_status: requiredTextSchema,
  build_started_at: timestampSchema,
  build_finished_at: timestampSchema,
  pipeline_id: requiredIntegerSchema,
});

function getStatus(gitlabStatus) {
  return RUN_STATUSES_BY_GITLAB_STATUS.get(gitlabStatus) ?? 'queued';
}

function parseJob(build) {
  return {
    jobId: build.id,
    name: parseLabel(build.name),
    status: build.status === 'skipped' ? 'skipped' : getStatus(build.status),
    seconds: countSecondsBetween(build.started_at, build.finished_at),
  };
}

function parsePipelineEvent(body) {
  const {
    object_attributes: run,
    project,
    commit,
    builds,
  } = validateInput(pipelineEventSchema, body);
  // A child pipeline is part of its parent's run.
  if (run.source === 'parent_pipeline') return null;

  const jobs = (builds ?? []).map(parseJob);
  const finishedAt = parseTimestamp(run.finished_at);
  return {
    kind: 'run',
    status: getStatus(run.status),
    number: run.iid ?? run.id,
    attempt: null,
    jobId: jobs.reduce((maxJobId, job) => Math.max(maxJobId, job.jobId), 0),
    jobs,
    fields: {
      externalId: String(run.id),
      title: parseLabel(commit?.message),
      branch: parseLabel(run.ref),
      commit: parseLabel(run.sha),
      author: parseLabel(commit?.author?.name),
      url: project?.web_url && `${project.web_url}/-/pipelines/${run.id}`,
      // `created_at` is the first attempt's, so the start is derived from the duration.
      startedAt: finishedAt && run.duration ? subSeconds(finishedAt, run.duration) : null,
      finishedAt,
    },
  };
}

function parseJobEvent(body) {
  // Older versions send the pipeline's id only as `commit.id`.
  const event = validateInput(jobEventSchema, { pipeline_id: body.commit?.id, ...body });
  return {
    kind: 'job',
    status: getStatus(event.build_status),
    externalId: String(event.pipeline_id),
    attempt: null,
    job: parseJob({
      id: event.build_id,
      name: event.build_name,
      status: event.build_status,
      started_at: event.build_started_at,
      finished_at: event.build_finished_at,
    }),
  };
}

/** Returns null for an event that describes no run. */
export function parseGitlabEvent(eventName, body) {
  if (eventName === 'Pipeline Hook') return parsePipelineEvent(body);
  return eventName === 'Job Hook' || eventName === 'Build Hook' ? parseJobEvent(body) : null;
}
