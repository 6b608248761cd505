import { getCollectionPath } from './descriptors.js';

export function buildNextMilestonesQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'milestones'),
    filters: [['status', '==', 'upcoming']],
    order: [['dueDate', 'asc']],
    // More than the one shown, so that the next is at hand when the first is completed offline.
    limit: 3,
  };
}
