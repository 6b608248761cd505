import { getCollectionPath } from './descriptors.js';

export function buildDesignItemsQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'designItems'),
    order: [['updatedAt', 'desc']],
  };
}
