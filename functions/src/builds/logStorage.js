import { getChunkId, searchLogChunks } from '../../../domain/builds/logChunks.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, readRecord, requireRecord } from '../common/documents.js';
import { getRunRef } from './pipelineState.js';

// Keeps a commit well under Firestore's 10 MiB.
const CHUNKS_PER_BATCH = 20;

function listChunkRefs(runRef, log) {
  return log.chunkStartLines.map((startLine, index) =>
    runRef.collection('logChunks').doc(getChunkId(log.id, index)),
  );
}

export async function writeLogChunks(runRef, { log, chunks }) {
  const batches = [];
  listChunkRefs(runRef, log).forEach((chunkRef, index) => {
    if (index % CHUNKS_PER_BATCH === 0) batches.push(runRef.firestore.batch());
    batches.at(-1).set(chunkRef, chunks[index]);
  });
  await Promise.all(batches.map((batch) => batch.commit()));
}

export async function deleteLogChunks(runRef, log) {
  const batch = runRef.firestore.batch();
  listChunkRefs(runRef, log).forEach((chunkRef) => batch.delete(chunkRef));
  await batch.commit();
}

/** Searches on the server, so that a phone never downloads a whole long log. */
export async function searchBuildLog({ database }, { userId, input }) {
  const projectRef = getProjectRef(database, input.projectId);
  const runRef = getRunRef(projectRef, input.runId);
  const { extraSnapshots } = await authorizeMember(database, {
    projectRef,
    userId,
    permission: 'project.read',
    extraRefs: [runRef],
  });
  const { log } = requireRecord(extraSnapshots[0]);
  const chunkSnapshots = log ? await database.getAll(...listChunkRefs(runRef, log)) : [];
  return searchLogChunks(chunkSnapshots.map(readRecord).filter(Boolean), input.searchText);
}
