import { getPreviousRange } from '../../../domain/reportPeriods.js';
import { MAX_ACTIVITY_COUNT, MAX_LIST_LENGTH } from '../../../domain/statusReport.js';
import { buildChangeRequestsQuery } from './changeRequests.js';
import { getCollectionPath } from './descriptors.js';
import { buildNextMilestonesQuery } from './milestones.js';
import { buildSummaryQuery } from './projects.js';
import { buildRisksQuery } from './risks.js';
import { buildActiveSprintQuery, buildClosedSprintsQuery } from './sprints.js';

// The bounds cover the dates in every time zone; the report then filters by the project's.
function buildRangeQuery(collectionPath, instantField, { startDate, endDate }) {
  return {
    collectionPath,
    filters: [
      [instantField, '>=', Date.parse(`${startDate}T00:00:00.000+14:00`)],
      [instantField, '<=', Date.parse(`${endDate}T23:59:59.999-12:00`)],
    ],
    order: [[instantField, 'desc']],
    limit: MAX_ACTIVITY_COUNT,
  };
}

export function buildDoneItemsQuery(projectId, range) {
  return buildRangeQuery(getCollectionPath(projectId, 'backlogItems'), 'doneAt', range);
}

export function buildFinishedRunsQuery(projectId, range) {
  return buildRangeQuery(getCollectionPath(projectId, 'buildRuns'), 'finishedAt', range);
}

export function buildDecisionsQuery(projectId, range) {
  return buildRangeQuery(getCollectionPath(projectId, 'changeRequests'), 'decidedAt', range);
}

export function buildLastMilestoneQuery(projectId) {
  return {
    collectionPath: getCollectionPath(projectId, 'milestones'),
    filters: [['status', '==', 'done']],
    order: [['dueDate', 'desc']],
    limit: 1,
  };
}

export function buildReportNoteQuery(projectId, periodId) {
  return {
    collectionPath: getCollectionPath(projectId, 'reportNotes'),
    filters: [['periodId', '==', periodId]],
    order: [['updatedAt', 'desc']],
    limit: 1,
  };
}

/** Returns the query for each of buildStatusReport's `records`. All are bounded, at any project size. */
export function listReportQueries(projectId, period) {
  const previousRange = getPreviousRange(period);
  return {
    summary: buildSummaryQuery(projectId),
    activeSprints: buildActiveSprintQuery(projectId),
    closedSprints: buildClosedSprintsQuery(projectId),
    items: buildDoneItemsQuery(projectId, period),
    runs: buildFinishedRunsQuery(projectId, period),
    previousItems: buildDoneItemsQuery(projectId, previousRange),
    previousRuns: buildFinishedRunsQuery(projectId, previousRange),
    doneMilestones: buildLastMilestoneQuery(projectId),
    nextMilestones: buildNextMilestonesQuery(projectId),
    risks: { ...buildRisksQuery(projectId, true), limit: MAX_LIST_LENGTH },
    decidedRequests: buildDecisionsQuery(projectId, period),
    openRequests: { ...buildChangeRequestsQuery(projectId, 'open'), limit: MAX_LIST_LENGTH + 1 },
    notes: buildReportNoteQuery(projectId, period.id),
  };
}
