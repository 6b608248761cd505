import { setTimeout as delay } from 'node:timers/promises';
import { buildRecordQuery, getCollectionPath } from '../../src/services/queries/descriptors.js';
import { buildSummaryQuery } from '../../src/services/queries/projects.js';

const WAIT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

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

/**
 * Resolves with the first server result of `descriptor` that satisfies `isExpected`. It polls,
 * because an emulator listener can miss a write that commits while the listener is being added.
 */
export async function waitForDocuments(
  client,
  descriptor,
  isExpected = (documents) => documents.length > 0,
) {
  const deadline = Date.now() + WAIT_TIMEOUT_MS;
  let documents;
  do {
    documents = await client.database.fetchDocuments(descriptor);
    if (isExpected(documents)) return documents;
    await delay(POLL_INTERVAL_MS);
  } while (Date.now() < deadline);
  throw new Error(
    `Timed out on ${descriptor.collectionPath}; last result: ${JSON.stringify(documents)}`,
  );
}
