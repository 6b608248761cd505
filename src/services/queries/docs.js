import { buildRecordQuery, getCollectionPath } from './descriptors.js';

/** Lists docs without their bodies: those of one `type`, or all of them. */
export function buildDocListingsQuery(projectId, type) {
  return {
    collectionPath: getCollectionPath(projectId, 'docListings'),
    sourceCollectionPath: getCollectionPath(projectId, 'docs'),
    filters: type ? [['type', '==', type]] : [],
    order: [['updatedAt', 'desc']],
  };
}

export function buildDocQuery(projectId, docId) {
  return buildRecordQuery(projectId, 'docs', docId);
}
