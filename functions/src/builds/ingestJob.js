import { addDays } from 'date-fns/addDays';
import { mergeJobs } from '../../../domain/builds/mergeRun.js';
import { isFinished } from '../../../domain/builds/runs.js';
import { readRecord } from '../common/documents.js';
import { buildPipelineRunsQuery, writeRun } from './pipelineState.js';

const PENDING_JOBS_LIFETIME_DAYS = 1;

/** Holds the jobs that arrive before their run. */
export function getPendingJobsRef(projectRef, { pipelineId, externalId, attempt }) {
  return projectRef
    .collection('pendingJobs')
    .doc(`${pipelineId}_${Buffer.from(externalId).toString('base64url')}_${attempt}`);
}

/** Adds a job to the steps of its run. */
export async function prepareJobWrite({ batch, projectRef, pipeline, time }, delivery) {
  const { externalId, attempt, job } = delivery;
  const { docs } = await buildPipelineRunsQuery(projectRef, pipeline.id)
    .where('externalId', '==', externalId)
    .get();
  const run = docs
    .map(readRecord)
    .find((stored) => (attempt ? stored.attempt === attempt : !isFinished(stored)));

  if (run) {
    writeRun(batch, projectRef, { ...run, steps: mergeJobs(run.steps, [job]) }, time);
  } else if (attempt) {
    // A sender that numbers no attempts lists every job in its run deliveries, so none is lost.
    const pendingRef = getPendingJobsRef(projectRef, { ...delivery, pipelineId: pipeline.id });
    const pendingJobs = (await pendingRef.get()).get('jobs') ?? [];
    batch.set(pendingRef, {
      jobs: mergeJobs(pendingJobs, [job]),
      expiresAt: addDays(time, PENDING_JOBS_LIFETIME_DAYS),
    });
  }
}
