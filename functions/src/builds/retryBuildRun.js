import { createRun } from '../../../domain/builds/mergeRun.js';
import { resolveRetryUrl } from '../../../domain/builds/pipelines.js';
import { getRetryRunId, isRetryable } from '../../../domain/builds/runs.js';
import { pickFields } from '../../../domain/collections.js';
import { AppError } from '../../../domain/errors.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, readRecord, requireRecord } from '../common/documents.js';
import { retryOnConflict } from '../common/retryOnConflict.js';
import {
  getPipelineRef,
  getRunRef,
  getSecretsRef,
  mergeRecentRuns,
  writePipelineUpdate,
  writeRun,
} from './pipelineState.js';

const INHERITED_FIELDS = ['externalId', 'title', 'branch', 'commit', 'author', 'url'];

/** Queues the next attempt. Returns it with the pipeline's retry settings, or null if one is pending. */
async function enqueueRetry(projectRef, { run, time }) {
  // One read, so that retryUrl and its Authorization value are from the same commit.
  const [pipelineSnapshot, secretsSnapshot, retrySnapshot] = await projectRef.firestore.getAll(
    getPipelineRef(projectRef, run.pipelineId),
    getSecretsRef(projectRef, run.pipelineId),
    getRunRef(projectRef, getRetryRunId(run)),
  );
  const pipeline = requireRecord(pipelineSnapshot);
  const storedRetry = readRecord(retrySnapshot);
  const previousRetry = storedRetry && { ...storedRetry, queuedAt: storedRetry.queuedAt.toDate() };
  if (!isRetryable(run, previousRetry, time)) return null;

  const retryRun = {
    ...createRun({ ...run, attempt: run.attempt + 1 }, time),
    ...pickFields(run, INHERITED_FIELDS),
    retryState: pipeline.retryUrl ? 'requested' : 'manual',
  };
  const batch = projectRef.firestore.batch();
  writeRun(batch, projectRef, retryRun, time);
  writePipelineUpdate(batch, pipelineSnapshot, { recentRuns: mergeRecentRuns(pipeline, retryRun) });
  await batch.commit();
  return {
    retryRun,
    retryUrl: pipeline.retryUrl,
    encryptedAuthorization: secretsSnapshot.get('encryptedAuthorization'),
  };
}

/** Posts to `retryUrl`, and returns the fields that record the CI's response. */
async function requestRetry(
  { retryClient, secretCipher },
  { retryRun, retryUrl, encryptedAuthorization },
) {
  try {
    const httpStatus = await retryClient.sendRetryRequest({
      url: resolveRetryUrl(retryUrl, retryRun),
      authorization: encryptedAuthorization && secretCipher.decryptSecret(encryptedAuthorization),
    });
    const isAccepted = httpStatus >= 200 && httpStatus < 300;
    return { retryState: isAccepted ? 'accepted' : 'rejected', retryHttpStatus: httpStatus };
  } catch (error) {
    console.warn(`Retry request for run ${retryRun.id} failed: ${error.message}`);
    return { retryState: 'unreachable' };
  }
}

/** Returns the id of the run's next attempt. Only the call that queues it contacts the CI. */
export async function retryBuildRun(dependencies, { userId, input }) {
  const { database, clock } = dependencies;
  const projectRef = getProjectRef(database, input.projectId);
  const { extraSnapshots } = await authorizeMember(database, {
    projectRef,
    userId,
    permission: 'buildRun.retry',
    extraRefs: [getRunRef(projectRef, input.runId)],
  });
  const run = requireRecord(extraSnapshots[0]);
  if (run.status !== 'failed') {
    throw new AppError('run-not-failed', `run status must be failed, received ${run.status}`);
  }

  const runId = getRetryRunId(run);
  const time = clock.getCurrentTime();
  const retry = await retryOnConflict(() => enqueueRetry(projectRef, { run, time }));
  if (retry?.retryUrl) {
    await getRunRef(projectRef, runId).update(await requestRetry(dependencies, retry));
  }
  return { runId };
}
