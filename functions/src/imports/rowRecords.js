import { createHash } from 'node:crypto';
import { AppError } from '../../../domain/errors.js';

function getRecordId({ recordId, sourceKey }) {
  return recordId ?? createHash('sha256').update(sourceKey).digest('hex').slice(0, 24);
}

/** Returns the reference of the record that each row creates or updates. */
export function listRecordRefs(projectRef, { collectionName, rows }) {
  const recordIds = rows.map(getRecordId);
  if (new Set(recordIds).size < rows.length) {
    throw new AppError('invalid-argument', 'rows must have distinct recordId and sourceKey values');
  }
  return recordIds.map((id) => projectRef.collection(collectionName).doc(id));
}
