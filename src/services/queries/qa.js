import { getCollectionPath } from './descriptors.js';

export function buildChecklistsQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'checklists'),
    order: [['createdAt', 'desc']],
  };
}

/** The server bounds this list, by the `checklistSize` limit. */
export function buildChecklistItemsQuery(projectId, checklistId) {
  return {
    collectionPath: getCollectionPath(projectId, 'checklistItems'),
    filters: [['checklistId', '==', checklistId]],
    order: [['position', 'asc']],
  };
}

export function buildBugsQuery(projectId, status) {
  return {
    collectionPath: getCollectionPath(projectId, 'bugs'),
    filters: [['status', '==', status]],
    order: [
      ['severityRank', 'desc'],
      ['createdAt', 'desc'],
    ],
  };
}
