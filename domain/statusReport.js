import { calculateProjectForecast } from './budget.js';
import { calculateBurndown } from './burndown.js';
import { getCalendarDate } from './calendar.js';
import { sumNumbers } from './collections.js';
import { calculateProjectDelivery } from './deliveryForecast.js';
import { calculateHealth } from './health.js';
import { getPreviousRange } from './reportPeriods.js';

/** The most finished items, and the most build runs, that a report reads for one range of dates. */
export const MAX_ACTIVITY_COUNT = 200;
/** The rows of one list that the one-page PDF has room for. */
export const MAX_LIST_LENGTH = 4;

function isInRange(date, { startDate, endDate }) {
  return date >= startDate && date <= endDate;
}

function filterByRange(records, instantField, range, timezone) {
  return records.filter((record) =>
    isInRange(getCalendarDate(record[instantField], timezone), range),
  );
}

function summarizeActivity({ items, runs }, range, { sprints, timezone }) {
  const doneItems = filterByRange(items, 'doneAt', range, timezone);
  const decidedRuns = filterByRange(runs, 'finishedAt', range, timezone).filter(({ status }) =>
    ['passed', 'failed'].includes(status),
  );
  const passedCount = decidedRuns.filter(({ status }) => status === 'passed').length;
  const scopeDeltas = sprints
    .flatMap((sprint) => Object.entries(sprint.scopeDeltas))
    .filter(([date]) => isInRange(date, range));

  return {
    doneItems: doneItems.sort((first, second) => second.points - first.points),
    donePoints: sumNumbers(doneItems.map(({ points }) => points)),
    hasMoreItems: items.length >= MAX_ACTIVITY_COUNT,
    scopePoints: sumNumbers(scopeDeltas.map(([, delta]) => delta)),
    runCount: decidedRuns.length,
    hasMoreRuns: runs.length >= MAX_ACTIVITY_COUNT,
    passPercent:
      decidedRuns.length > 0 ? Math.round((passedCount * 100) / decidedRuns.length) : null,
  };
}

/**
 * Computes a report's figures. `activity`, `decisions` and `note` belong to `period`; the rest is the
 * state on `currentDate`. The lists in `records` may reach outside their range of dates.
 */
export function buildStatusReport({ project, period, currentDate, records }) {
  const { summary, activeSprints, closedSprints, items, runs, previousItems, previousRuns } =
    records;
  const [note] = records.notes;
  const { timezone } = project;
  const activityOptions = { sprints: [...activeSprints, ...closedSprints], timezone };
  const isNoteCurrent =
    note &&
    (period.kind !== 'week' || getCalendarDate(note.updatedAt, timezone) >= period.startDate);

  return {
    project,
    period,
    currentDate,
    summary,
    health: calculateHealth({ project, summary, currentDate }),
    budget: calculateProjectForecast({ project, summary, currentDate }),
    delivery: calculateProjectDelivery({ project, summary, closedSprints, currentDate }),
    burndown: period.sprint && calculateBurndown(period.sprint, currentDate),
    activity: summarizeActivity({ items, runs }, period, activityOptions),
    previousActivity: summarizeActivity(
      { items: previousItems, runs: previousRuns },
      getPreviousRange(period),
      activityOptions,
    ),
    milestones: [...records.doneMilestones, ...records.nextMilestones],
    risks: records.risks,
    decisions: filterByRange(records.decidedRequests, 'decidedAt', period, timezone),
    openRequests: records.openRequests,
    note: isNoteCurrent ? note : null,
  };
}
