/**
 * A query descriptor is plain data:
 * `{ collectionPath, documentId?, isCollectionGroup?, filters?, order?, limit?, projectId? }`.
 * Cached results whose key contains a project's id are removed when the user leaves that project,
 * so a query for project data outside `projects/{id}` sets `projectId`.
 *
 * `sourceCollectionPath` names a collection that this one copies, whose queued writes apply to it.
 * An `isCacheOnly` query has no listener, and returns every cached document of its collection.
 * A `staysOpen` query keeps its listener until the session ends.
 */
export function getQueryKey(descriptor) {
  return JSON.stringify(descriptor);
}

/** Queries whose filter values keep changing set `cacheKey`, to share one cached result. */
export function getCacheKey(descriptor) {
  const { cacheKey } = descriptor;
  return getQueryKey(cacheKey ? { cacheKey } : descriptor);
}

export function getCollectionPath(projectId, collectionName) {
  return `projects/${projectId}/${collectionName}`;
}

/** Returns null, which useLiveQuery skips, when there is no `recordId`. */
export function buildRecordQuery(projectId, collectionName, recordId) {
  return recordId
    ? { collectionPath: getCollectionPath(projectId, collectionName), documentId: recordId }
    : null;
}
