import { mixed } from 'yup';
import { validateInput } from '../validation.js';
import { MAX_STEP_COUNT } from './mergeRun.js';
import {
  attemptSchema,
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
import { RUN_STATUSES, STEP_STATUSES } from './runs.js';

function defineStatus(statuses) {
  return textSchema.oneOf(statuses, `must be one of ${statuses.join(', ')}.`);
}

const runRecordSchema = definePayloadObject({
  number: requiredIntegerSchema,
  attempt: attemptSchema,
  status: defineStatus(RUN_STATUSES).test(
    'required',
    'is required unless log is given.',
    (status, { parent }) => Boolean(status) || typeof parent.log === 'string',
  ),
  runId: mixed((value) => typeof value === 'string' || Number.isSafeInteger(value))
    .typeError('must be a string or an integer.')
    .nullable(),
  jobId: integerSchema,
  title: textSchema,
  branch: textSchema,
  commit: textSchema,
  author: textSchema,
  url: webUrlSchema,
  startedAt: timestampSchema,
  finishedAt: timestampSchema,
  steps: definePayloadList({
    name: requiredTextSchema,
    status: defineStatus(STEP_STATUSES).required('is required.'),
    seconds: secondsSchema,
  }).max(MAX_STEP_COUNT, `must have at most ${MAX_STEP_COUNT} entries.`),
  log: textSchema,
});

function parseStep({ name, status, seconds = null }) {
  return { jobId: 0, name: parseLabel(name), status, seconds };
}

/** Parses Milepost's own run record, which any CI can post. */
export function parseRunRecord(body) {
  const record = validateInput(runRecordSchema, body);
  return {
    kind: 'run',
    status: record.status ?? null,
    number: record.number,
    attempt: record.attempt ?? null,
    jobId: record.jobId ?? 0,
    logText: record.log ?? '',
    fields: {
      externalId: parseLabel(String(record.runId ?? '')),
      title: parseLabel(record.title),
      branch: parseLabel(record.branch),
      commit: parseLabel(record.commit),
      author: parseLabel(record.author),
      url: record.url,
      startedAt: parseTimestamp(record.startedAt),
      finishedAt: parseTimestamp(record.finishedAt),
      steps: record.steps?.map(parseStep),
    },
  };
}
