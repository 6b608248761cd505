import { buildRecordQuery, getCollectionPath } from '../../src/services/queries/descriptors.js';
import { buildSummaryQuery } from '../../src/services/queries/projects.js';
import { pollUntil } from './polling.js';

export function fetchRecords(client, projectId, collectionName) {
  return client.database.fetchDocuments({
    collectionPath: getCollectionPath(projectId, collectionName),
  });
}

export async function fetchRecord(client, projectId, collectionName, recordId) {
  const [record] = await client.database.fetchDocuments(
    buildRecordQuery(projectId, collectionName, recordId),
  );
  return record;
}

export async function fetchSummary(client, projectId) {
  const [summary] = await client.database.fetchDocuments(buildSummaryQuery(projectId));
  return summary;
}

/** Resolves with the first server result of `descriptor` that satisfies `isExpected`. */
export function waitForDocuments(
  client,
  descriptor,
  isExpected = (documents) => documents.length > 0,
) {
  return pollUntil(() => client.database.fetchDocuments(descriptor), isExpected, {
    path: descriptor.collectionPath,
  });
}
