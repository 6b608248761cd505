import { getCollectionPath } from './descriptors.js';

export function buildBacklogExportQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'backlogItems'),
    order: [['number', 'asc']],
  };
}

export function buildSprintExportQuery(projectId) {
  return { collectionPath: getCollectionPath(projectId, 'sprints') };
}

export function buildSpendExportQuery(projectId) {
  return { collectionPath: getCollectionPath(projectId, 'spend'), order: [['date', 'asc']] };
}
