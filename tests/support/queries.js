import { buildRecordQuery, getCollectionPath } from '../../src/services/queries/descriptors.js';
import { buildSummaryQuery } from '../../src/services/queries/projects.js';

const WAIT_TIMEOUT_MS = 45_000;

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
  let lastDocuments;
  let timer;
  let unsubscribe;
  return new Promise((resolve, reject) => {
    timer = setTimeout(
      () =>
        reject(
          new Error(
            `Timed out on ${descriptor.collectionPath}; last result: ${JSON.stringify(lastDocuments)}`,
          ),
        ),
      WAIT_TIMEOUT_MS,
    );
    unsubscribe = client.database.subscribeToQuery(
      descriptor,
      ({ documents, isFromCache }) => {
        lastDocuments = documents;
        if (!isFromCache && isExpected(documents)) resolve(documents);
      },
      reject,
    );
  }).finally(() => {
    clearTimeout(timer);
    unsubscribe();
  });
}
