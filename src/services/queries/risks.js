import { getCollectionPath } from './descriptors.js';

export function buildRisksQuery(projectId, isOpen) {
  return {
    collectionPath: getCollectionPath(projectId, 'risks'),
    filters: [['open', '==', isOpen]],
    order: [
      ['severityRank', 'desc'],
      ['createdAt', 'desc'],
    ],
  };
}
