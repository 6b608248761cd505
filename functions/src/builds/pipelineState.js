// A pipeline summarizes its runs. Every write to a run first reads the pipeline, and updates it in
// the same batch under a precondition, so concurrent writers conflict and retry.
import { compareRuns, hasResult, isOnDefaultBranch } from '../../../domain/builds/runs.js';
import { pickFields } from '../../../domain/collections.js';
import { getSummaryRef, readRecord } from '../common/documents.js';

const RECENT_RUN_COUNT = 10;

export function getPipelineRef(projectRef, pipelineId) {
  return projectRef.collection('pipelines').doc(pipelineId);
}

export function getSecretsRef(projectRef, pipelineId) {
  return projectRef.collection('pipelineSecrets').doc(pipelineId);
}

export function getRunRef(projectRef, runId) {
  return projectRef.collection('buildRuns').doc(runId);
}

export function buildPipelineRunsQuery(projectRef, pipelineId) {
  return projectRef.collection('buildRuns').where('pipelineId', '==', pipelineId);
}

function summarizeRun(run) {
  return pickFields(run, ['id', 'number', 'attempt', 'status']);
}

/** Returns the run that decides whether `pipeline` is failing once `changedRun` is saved, or null. */
export async function fetchHealthRun(projectRef, pipeline, changedRun) {
  const { docs } = await buildPipelineRunsQuery(projectRef, pipeline.id)
    .where('branch', 'in', [pipeline.defaultBranch, ''])
    .where('status', 'in', ['passed', 'failed'])
    .orderBy('number', 'desc')
    .orderBy('attempt', 'desc')
    // The first can be the stored version of changedRun.
    .limit(2)
    .get();
  const runs = docs.map(readRecord).filter(({ id }) => id !== changedRun?.id);
  if (changedRun && hasResult(changedRun) && isOnDefaultBranch(changedRun, pipeline)) {
    runs.push(changedRun);
  }
  return runs.sort(compareRuns).map(summarizeRun)[0] ?? null;
}

export function getHealthFields(healthRun) {
  return { healthRun, isFailing: healthRun?.status === 'failed' };
}

export function mergeRecentRuns({ recentRuns }, run) {
  return [summarizeRun(run), ...recentRuns.filter(({ id }) => id !== run.id)]
    .sort(compareRuns)
    .slice(0, RECENT_RUN_COUNT);
}

export function writeRun(batch, projectRef, { id, ...fields }, time) {
  batch.set(getRunRef(projectRef, id), { ...fields, updatedAt: time });
}

/** Updates the pipeline if it is unchanged since `pipelineSnapshot`, and its entry in the summary. */
export function writePipelineUpdate(batch, pipelineSnapshot, fields) {
  const before = readRecord(pipelineSnapshot);
  const { name, isFailing } = { ...before, ...fields };
  // A write that changes no field would keep the update time, so the version always increases.
  batch.update(
    pipelineSnapshot.ref,
    { ...fields, version: before.version + 1 },
    { lastUpdateTime: pipelineSnapshot.updateTime },
  );
  if (name !== before.name || isFailing !== before.isFailing) {
    const projectRef = pipelineSnapshot.ref.parent.parent;
    batch.update(getSummaryRef(projectRef), { [`pipelines.${before.id}`]: { name, isFailing } });
  }
}
