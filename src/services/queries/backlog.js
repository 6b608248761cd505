import { OPEN_ITEM_STATUSES } from '../../../domain/records/backlogItem.js';
import { getCollectionPath } from './descriptors.js';

const OPEN_STATUS_FILTER = ['status', 'in', OPEN_ITEM_STATUSES];

/** `filterName` is a key of BACKLOG_FILTER_DETAILS. The newest item comes first. */
export function buildBacklogQuery(projectId, filterName, userId) {
  const filtersByName = {
    open: [OPEN_STATUS_FILTER],
    mine: [['assigneeId', '==', userId], OPEN_STATUS_FILTER],
    todo: [['status', '==', 'todo']],
    doing: [['status', '==', 'doing']],
    done: [['status', '==', 'done']],
    blocked: [['isBlocked', '==', true], OPEN_STATUS_FILTER],
    unplanned: [['sprintId', '==', null], OPEN_STATUS_FILTER],
  };
  return {
    collectionPath: getCollectionPath(projectId, 'backlogItems'),
    filters: filtersByName[filterName],
    order: [['number', 'desc']],
  };
}

export function buildAssignedItemsQuery(projectId, userId) {
  return buildBacklogQuery(projectId, 'mine', userId);
}

/** `status` is an item status, or `all`. */
export function buildSprintItemsQuery(projectId, sprintId, status = 'all') {
  const statusFilters = status === 'all' ? [] : [['status', '==', status]];
  return {
    collectionPath: getCollectionPath(projectId, 'backlogItems'),
    filters: [['sprintId', '==', sprintId], ...statusFilters],
    order: [['number', 'asc']],
  };
}
