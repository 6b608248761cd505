import { getCollectionPath } from './descriptors.js';

export function buildSpendQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'spend'),
    order: [
      ['date', 'desc'],
      ['createdAt', 'desc'],
    ],
  };
}
