import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '../../../domain/errors.js';
import { assertWithinLimit } from '../../../domain/limits.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, getSummaryRef } from '../common/documents.js';
import {
  buildPipelineRunsQuery,
  getHealthFields,
  getPipelineRef,
  getSecretsRef,
} from './pipelineState.js';
import { createSourceToken } from './sourceTokens.js';

const PURGE_PAGE_SIZE = 50;

/** The client chooses `pipelineId`, so a repeat after a lost reply only issues another token. */
export function createPipeline({ database, clock, secretCipher }, { userId, input }) {
  const { projectId, pipelineId, name, defaultBranch } = input;
  const projectRef = getProjectRef(database, projectId);

  return database.runTransaction(async (transaction) => {
    const { extraSnapshots } = await authorizeMember(transaction, {
      projectRef,
      userId,
      permission: 'pipeline.write',
      extraRefs: [getPipelineRef(projectRef, pipelineId), getSummaryRef(projectRef)],
    });
    const [pipeline, summary] = extraSnapshots;
    if (pipeline.get('version') > 1) {
      throw new AppError('already-exists', `pipeline ${pipelineId} already exists`);
    }
    const pipelines = { ...summary.get('pipelines'), [pipelineId]: { name, isFailing: false } };
    assertWithinLimit('pipelines', Object.keys(pipelines).length);

    const { token, storedFields } = createSourceToken(secretCipher);
    transaction.set(getSecretsRef(projectRef, pipelineId), {
      ...storedFields,
      encryptedAuthorization: null,
    });
    transaction.set(pipeline.ref, {
      name,
      defaultBranch,
      workflowName: '',
      retryUrl: '',
      hasRetryAuthorization: false,
      ...getHealthFields(null),
      recentRuns: [],
      lastDeliveryAt: null,
      createdAt: clock.getCurrentTime(),
      version: 1,
    });
    transaction.update(summary.ref, {
      pipelines,
      defaultPipelineId: summary.get('defaultPipelineId') ?? pipelineId,
    });
    return { token };
  });
}

/** If the default pipeline is deleted, the oldest remaining one replaces it. */
export async function deletePipeline({ database }, { userId, input }) {
  const { projectId, pipelineId } = input;
  const projectRef = getProjectRef(database, projectId);

  await database.runTransaction(async (transaction) => {
    const { extraSnapshots } = await authorizeMember(transaction, {
      projectRef,
      userId,
      permission: 'pipeline.write',
      extraRefs: [getSummaryRef(projectRef)],
    });
    const [summary] = extraSnapshots;
    const summaryFields = { [`pipelines.${pipelineId}`]: FieldValue.delete() };
    if (summary.get('defaultPipelineId') === pipelineId) {
      const { docs } = await transaction.get(
        projectRef.collection('pipelines').orderBy('createdAt').limit(2),
      );
      summaryFields.defaultPipelineId = docs.find(({ id }) => id !== pipelineId)?.id ?? null;
    }

    transaction.update(summary.ref, summaryFields);
    transaction.delete(getPipelineRef(projectRef, pipelineId));
    transaction.delete(getSecretsRef(projectRef, pipelineId));
  });
}

/** Deletes the runs and logs of a deleted pipeline, which can exceed a callable's timeout. */
export async function purgePipelineRuns({ database }, { params }) {
  const query = buildPipelineRunsQuery(getProjectRef(database, params.projectId), params.pipelineId)
    .select()
    .limit(PURGE_PAGE_SIZE);

  for (let page = await query.get(); !page.empty; page = await query.get()) {
    await Promise.all(page.docs.map(({ ref }) => database.recursiveDelete(ref)));
  }
}
