import { assertWithinLimit, COUNT_LIMITS } from '../../../domain/limits.js';
import { getRecordCount } from '../../../domain/summary.js';
import { authorizeMember } from '../common/access.js';
import { getProjectRef, getSummaryRef } from '../common/documents.js';
import { listRecordRefs } from './rowRecords.js';

/** Rejects an import of several batches before its first, if a later one would pass the count limit. */
export async function checkImportLimit({ database }, { userId, input }) {
  const { projectId, collectionName, rows } = input;
  const projectRef = getProjectRef(database, projectId);
  const { extraSnapshots } = await authorizeMember(database, {
    projectRef,
    userId,
    permission: 'import.run',
    extraRefs: [getSummaryRef(projectRef)],
  });
  const storedCount = getRecordCount(extraSnapshots[0].data(), collectionName);
  if (storedCount + rows.length <= COUNT_LIMITS[collectionName]) return;

  const snapshots = await database.getAll(...listRecordRefs(projectRef, input), { fieldMask: [] });
  assertWithinLimit(collectionName, storedCount + snapshots.filter(({ exists }) => !exists).length);
}
