import { getCollectionPath } from './descriptors.js';

export function buildNextMilestonesQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'milestones'),
    filters: [['status', '==', 'upcoming']],
    order: [['dueDate', 'asc']],
    limit: 3,
  };
}

export function buildMilestonesQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'milestones'),
    order: [['dueDate', 'asc']],
  };
}
