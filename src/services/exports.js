import { EXPORT_ORDER_FIELDS, EXPORT_PAGE_SIZE } from '../../domain/exports.js';

/**
 * Returns all of a collection's records, in the order of its CSV file. They come from a callable,
 * because the Firestore SDK spends over a millisecond of the JavaScript thread on each document.
 */
export async function fetchExportRecords(callFunction, { projectId, collectionName }) {
  const records = [];
  let page;
  do {
    const afterId = records.at(-1)?.id ?? null;
    page = await callFunction('fetchExportPage', { projectId, collectionName, afterId });
    records.push(...page.records);
  } while (page.records.length === EXPORT_PAGE_SIZE);

  const orderField = EXPORT_ORDER_FIELDS[collectionName];
  return records.sort((first, second) => {
    if (first[orderField] === second[orderField]) return 0;
    return first[orderField] < second[orderField] ? -1 : 1;
  });
}
