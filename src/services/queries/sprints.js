import { getCollectionPath } from './descriptors.js';

export function buildActiveSprintQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'sprints'),
    filters: [['status', '==', 'active']],
    limit: 1,
  };
}
