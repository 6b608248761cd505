import { getCollectionPath } from './descriptors.js';

export function buildSprintExportQuery(projectId) {
  return { collectionPath: getCollectionPath(projectId, 'sprints') };
}
