import { formatRunName, isOnDefaultBranch } from '../../../domain/builds/runs.js';
import { getSummaryRef } from '../common/documents.js';
import { writeEvent } from '../common/events.js';

const NOTIFIED_ROLES = ['manager', 'engineer'];

function describeEvent({ pipeline, run, isFailing }) {
  const runName = formatRunName(pipeline, run);
  if (run.status === 'failed' && isOnDefaultBranch(run, pipeline)) {
    return {
      id: `${run.id}_failed`,
      kind: 'buildRun.failed',
      summary: `${runName} failed`,
      detail: run.log?.errorText || run.title,
    };
  }
  if (run.status === 'passed' && pipeline.isFailing && !isFailing) {
    return {
      id: `${run.id}_recovered`,
      kind: 'buildRun.recovered',
      summary: `${runName} passed`,
      detail: `${pipeline.defaultBranch} is passing again`,
    };
  }
  return null;
}

/**
 * Adds the event of a failure on the default branch, or of a recovery, to `batch`. It pushes only if
 * it changes the default pipeline's health. `pipeline` is the state before the run, `isFailing` after.
 */
export async function writeRunEvent(batch, projectRef, { pipeline, run, isFailing, time }) {
  const event = describeEvent({ pipeline, run, isFailing });
  if (!event) return;

  const [storedEvent, summary] = await projectRef.firestore.getAll(
    projectRef.collection('events').doc(event.id),
    getSummaryRef(projectRef),
  );
  if (storedEvent.exists) {
    // The log, and so the first error, can arrive after the failure.
    batch.update(storedEvent.ref, { detail: event.detail });
    return;
  }
  const changesProjectHealth =
    summary.get('defaultPipelineId') === pipeline.id && isFailing !== pipeline.isFailing;
  writeEvent(batch, projectRef, {
    ...event,
    targetType: 'buildRun',
    targetId: run.id,
    recipientRoles: changesProjectHealth ? NOTIFIED_ROLES : [],
    createdAt: time,
  });
}
