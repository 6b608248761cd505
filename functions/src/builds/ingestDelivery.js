import { getProjectRef, requireRecord } from '../common/documents.js';
import { retryOnConflict } from '../common/retryOnConflict.js';
import { buildLog } from './buildLog.js';
import { prepareJobWrite } from './ingestJob.js';
import { fetchTargetRun, prepareRunWrite } from './ingestRun.js';
import { deleteLogChunks, writeLogChunks } from './logStorage.js';
import { getPipelineRef, getRunRef, writePipelineUpdate } from './pipelineState.js';

function matchesWorkflow(pipeline, { workflowName }) {
  return !pipeline.workflowName || !workflowName || pipeline.workflowName === workflowName;
}

/** Resolves to `{ run, previousLog }`, or null if the delivery describes no run of the pipeline. */
function commitDelivery(target, delivery) {
  const { projectRef, pipelineId, time } = target;

  return retryOnConflict(async () => {
    const pipelineSnapshot = await getPipelineRef(projectRef, pipelineId).get();
    const pipeline = requireRecord(pipelineSnapshot);
    const batch = projectRef.firestore.batch();
    const context = { ...target, batch, pipeline };

    if (delivery.kind === 'job') await prepareJobWrite(context, delivery);
    const isMatchingRun = delivery.kind === 'run' && matchesWorkflow(pipeline, delivery);
    const result = isMatchingRun ? await prepareRunWrite(context, delivery) : null;

    writePipelineUpdate(batch, pipelineSnapshot, {
      ...result?.pipelineFields,
      lastDeliveryAt: time,
    });
    await batch.commit();
    return result;
  });
}

/** Writes the chunks before the run refers to them, then deletes the log that the run does not keep. */
async function commitDeliveryWithLog(target, delivery) {
  const { log, chunks } = buildLog(delivery.logText);
  const targetRun = await fetchTargetRun(target, delivery);
  if (targetRun.log?.digest === log.digest) return commitDelivery(target, delivery);

  const runRef = getRunRef(target.projectRef, targetRun.id);
  await writeLogChunks(runRef, { log, chunks });
  try {
    const fields = { ...delivery.fields, log };
    const result = await commitDelivery(target, {
      ...delivery,
      attempt: targetRun.attempt,
      fields,
    });
    const unusedLog = result.run.log.id === log.id ? result.previousLog : log;
    // A commit that is repeated after a lost reply finds its own log as the previous one.
    if (unusedLog && unusedLog.id !== result.run.log.id) await deleteLogChunks(runRef, unusedLog);
    return result;
  } catch (error) {
    if (error.code === 'not-found') await deleteLogChunks(runRef, log);
    throw error;
  }
}

/** Stores an authenticated delivery from parseBuildWebhook. Resolves to the run it wrote, or null. */
export async function ingestDelivery({ database, clock }, { projectId, pipelineId }, delivery) {
  const target = {
    projectRef: getProjectRef(database, projectId),
    pipelineId,
    time: clock.getCurrentTime(),
  };
  const result = delivery.logText
    ? await commitDeliveryWithLog(target, delivery)
    : await commitDelivery(target, delivery);
  return result?.run ?? null;
}
