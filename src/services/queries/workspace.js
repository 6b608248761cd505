import { getCollectionPath } from './descriptors.js';

export function buildLatestRecordsQuery(projectId, collectionName) {
  return {
    collectionPath: getCollectionPath(projectId, collectionName),
    order: [['updatedAt', 'desc']],
  };
}

/** Every record of the collection that any screen has cached on this device. */
export function buildCachedRecordsQuery(projectId, collectionName) {
  return { collectionPath: getCollectionPath(projectId, collectionName), isCacheOnly: true };
}
