import { resolveAttempt } from '../../../domain/builds/attempts.js';
import { createRun, mergeJobs, mergeRunDelivery } from '../../../domain/builds/mergeRun.js';
import { readRecord } from '../common/documents.js';
import { getPendingJobsRef } from './ingestJob.js';
import {
  buildPipelineRunsQuery,
  fetchHealthRun,
  getHealthFields,
  mergeRecentRuns,
  writeRun,
} from './pipelineState.js';
import { writeRunEvent } from './runEvents.js';

function readRun(snapshot) {
  return { ...readRecord(snapshot), finishedAt: snapshot.get('finishedAt')?.toDate() ?? null };
}

/** Returns the stored run that `delivery` describes, or a new one. */
export async function fetchTargetRun({ projectRef, pipelineId, time }, delivery) {
  const { docs } = await buildPipelineRunsQuery(projectRef, pipelineId)
    .where('number', '==', delivery.number)
    .get();
  const attempts = docs.map(readRun).sort((first, second) => first.attempt - second.attempt);
  const attempt = resolveAttempt(delivery, attempts);
  return (
    attempts.find((run) => run.attempt === attempt) ??
    createRun({ pipelineId, number: delivery.number, attempt }, time)
  );
}

async function mergePendingJobs({ batch, projectRef }, run) {
  const pendingSnapshot = await getPendingJobsRef(projectRef, run).get();
  if (!pendingSnapshot.exists) return run;
  batch.delete(pendingSnapshot.ref);
  return { ...run, steps: mergeJobs(run.steps, pendingSnapshot.get('jobs')) };
}

/** Adds a run and its event to the batch. Returns the run, its previous log and the pipeline's fields. */
export async function prepareRunWrite(context, delivery) {
  const { batch, projectRef, pipeline, time } = context;
  const storedRun = await fetchTargetRun(context, delivery);
  const mergedRun = mergeRunDelivery(storedRun, delivery, time);
  const [run, healthRun] = await Promise.all([
    mergePendingJobs(context, mergedRun),
    fetchHealthRun(projectRef, pipeline, mergedRun),
  ]);
  const pipelineFields = {
    ...getHealthFields(healthRun),
    recentRuns: mergeRecentRuns(pipeline, run),
    // A pipeline that names no workflow follows the first one that reports.
    workflowName: pipeline.workflowName || delivery.workflowName || '',
  };

  writeRun(batch, projectRef, run, time);
  await writeRunEvent(batch, projectRef, {
    pipeline,
    run,
    isFailing: pipelineFields.isFailing,
    time,
  });
  return { run, previousLog: storedRun.log, pipelineFields };
}
