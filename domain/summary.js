import { sumNumbers } from './collections.js';

export const SUMMARY_ID = 'overview';

/** The aggregates of a new project. A counter inside a map is absent until it is first changed. */
export function createEmptySummary() {
  return {
    recordCounts: {},
    itemCounts: {},
    totalPoints: 0,
    donePoints: 0,
    unestimatedItemCount: 0,
    openRiskCounts: {},
    upcomingMilestoneCounts: {},
    spentMinor: 0,
    oneTimeSpentMinor: 0,
    spentByMonth: {},
    spentByCategory: {},
    pipelines: {},
    defaultPipelineId: null,
  };
}

export function getRecordCount(summary, collectionName) {
  return summary.recordCounts[collectionName] ?? 0;
}

export function countOpenRisks(summary) {
  return sumNumbers(Object.values(summary.openRiskCounts));
}

export function countDoneMilestones(summary) {
  const upcomingCount = sumNumbers(Object.values(summary.upcomingMilestoneCounts));
  return getRecordCount(summary, 'milestones') - upcomingCount;
}

export function countFailingPipelines(summary) {
  return Object.values(summary.pipelines).filter((pipeline) => pipeline.isFailing).length;
}

/** Returns a rounded percentage, or null when the backlog totals zero points. */
export function calculateProgressPercent({ donePoints, totalPoints }) {
  return totalPoints === 0 ? null : Math.round((donePoints * 100) / totalPoints);
}
