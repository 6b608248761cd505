import { getCollectionPath } from './descriptors.js';

const VELOCITY_SPRINT_COUNT = 6;
const MAX_OPEN_SPRINT_COUNT = 50;

export function buildActiveSprintQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'sprints'),
    filters: [['status', '==', 'active']],
    limit: 1,
  };
}

/** The active and the planned sprints, earliest first. */
export function buildOpenSprintsQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'sprints'),
    filters: [['status', 'in', ['active', 'planned']]],
    order: [['startDate', 'asc']],
    limit: MAX_OPEN_SPRINT_COUNT,
  };
}

/** The closed sprints that velocity is taken from, newest first. */
export function buildClosedSprintsQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'sprints'),
    filters: [['status', '==', 'closed']],
    order: [['closedAt', 'desc']],
    limit: VELOCITY_SPRINT_COUNT,
  };
}

export function buildSprintsQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'sprints'),
    order: [['startDate', 'desc']],
  };
}
