import { buildRecordQuery, getCollectionPath } from './descriptors.js';

export function buildChangeRequestsQuery(projectId, status) {
  return {
    collectionPath: getCollectionPath(projectId, 'changeRequests'),
    filters: [['status', '==', status]],
    order: [['updatedAt', 'desc']],
  };
}

export function buildChangeRequestQuery(projectId, changeRequestId) {
  return buildRecordQuery(projectId, 'changeRequests', changeRequestId);
}
