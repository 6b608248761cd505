import { getChunkId } from '../../../domain/builds/logChunks.js';
import { buildRecordQuery, getCollectionPath } from './descriptors.js';

export function buildPipelinesQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'pipelines'),
    order: [['createdAt', 'asc']],
  };
}

export function buildPipelineQuery(projectId, pipelineId) {
  return buildRecordQuery(projectId, 'pipelines', pipelineId);
}

export function buildRunsQuery(projectId, pipelineId) {
  return {
    collectionPath: getCollectionPath(projectId, 'buildRuns'),
    filters: [['pipelineId', '==', pipelineId]],
    order: [
      ['number', 'desc'],
      ['attempt', 'desc'],
    ],
  };
}

export function buildRunQuery(projectId, runId) {
  return buildRecordQuery(projectId, 'buildRuns', runId);
}

/**
 * Lists the next attempt of a run, if it has one. On the emulator, a listener on the id of a missing
 * document can miss its creation.
 */
export function buildRetryRunsQuery(projectId, runId) {
  return {
    collectionPath: getCollectionPath(projectId, 'buildRuns'),
    filters: [['retryOf', '==', runId]],
  };
}

/** Returns one query per chunk, so that extending the range reads only the added chunk. */
export function listLogChunkQueries(projectId, run, { firstIndex, lastIndex }) {
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, offset) => ({
    collectionPath: getCollectionPath(projectId, `buildRuns/${run.id}/logChunks`),
    documentId: getChunkId(run.log.id, firstIndex + offset),
  }));
}
