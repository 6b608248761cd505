import { IMPORT_BATCH_SIZE } from '../../domain/imports.js';

/**
 * Sends a preview's `rows` in batches, calling `onProgress(sentRowCount)` after each. Returns
 * `{ createdCount, updatedCount }`. It is safe to run again after a failure.
 */
export async function importRows(callFunction, { projectId, collectionName, rows, onProgress }) {
  if (rows.length > IMPORT_BATCH_SIZE) {
    await callFunction('checkImportLimit', {
      projectId,
      collectionName,
      rows: rows.map(({ recordId, sourceKey }) => ({ recordId, sourceKey })),
    });
  }

  let totals = { createdCount: 0, updatedCount: 0 };
  for (let startIndex = 0; startIndex < rows.length; startIndex += IMPORT_BATCH_SIZE) {
    const endIndex = Math.min(startIndex + IMPORT_BATCH_SIZE, rows.length);
    totals = await callFunction('importRecords', {
      projectId,
      collectionName,
      rows: rows.slice(startIndex, endIndex).map(({ rowNumber, ...row }) => row),
      isLastBatch: endIndex === rows.length,
      ...totals,
    });
    onProgress?.(endIndex);
  }
  return totals;
}
