import { MAX_NOTE_LENGTH } from '../../domain/records/reportNote.js';
import { listReportPeriods } from '../../domain/reportPeriods.js';
import { buildStatusReport } from '../../domain/statusReport.js';
import { createEmptySummary } from '../../domain/summary.js';

const CURRENT_DATE = '2027-01-13';

const PROJECT = {
  id: 'checkout',
  name: 'Checkout v2',
  keyPrefix: 'CHK',
  startDate: '2026-11-02',
  endDate: '2027-03-12',
  budgetTotalMinor: 12_000_000,
  currency: 'USD',
  timezone: 'America/Los_Angeles',
};

export const ACTIVE_SPRINT = {
  id: 'sprint-6',
  name: 'Sprint 6',
  startDate: '2027-01-04',
  endDate: '2027-01-17',
  committedPoints: 42,
  scopeDeltas: { '2027-01-05': 2, '2027-01-11': 3 },
  doneDeltas: { '2027-01-06': 8, '2027-01-12': 18 },
};

export const CLOSED_SPRINTS = [
  ['2026-12-21', '2027-01-03', 34],
  ['2026-12-07', '2026-12-20', 41],
  ['2026-11-23', '2026-12-06', 30],
].map(([startDate, endDate, completedPoints], index) => ({
  id: `sprint-${5 - index}`,
  name: `Sprint ${5 - index}`,
  startDate,
  endDate,
  closedDate: endDate,
  completedPoints,
  committedPoints: 42,
  scopeDeltas: {},
  doneDeltas: { [endDate]: completedPoints },
}));

export const THIS_WEEK = Date.parse('2027-01-12T20:00Z');
export const LAST_WEEK = Date.parse('2027-01-05T20:00Z');

/** Returns a report of January 13, 2027, on a project that has only the given records. */
export function createTestReport({
  periodKind = 'week',
  project,
  summary,
  ...recordOverrides
} = {}) {
  const records = {
    summary: { ...createEmptySummary(), ...summary },
    activeSprints: [],
    closedSprints: [],
    items: [],
    runs: [],
    previousItems: [],
    previousRuns: [],
    doneMilestones: [],
    nextMilestones: [],
    risks: [],
    decidedRequests: [],
    openRequests: [],
    notes: [],
    ...recordOverrides,
  };
  const period = listReportPeriods({
    activeSprint: records.activeSprints[0],
    lastSprint: records.closedSprints[0],
    currentDate: CURRENT_DATE,
  }).find(({ kind }) => kind === periodKind);
  return buildStatusReport({
    project: { ...PROJECT, ...project },
    period,
    currentDate: CURRENT_DATE,
    records,
  });
}

/** Returns a report with every cause and full lists, whose texts repeat `filler` up to their limits. */
export function createLongestReport(filler) {
  const createText = (length) => ''.padEnd(length, filler);
  const createRecords = (length, fields) => Array.from({ length }, (_, id) => ({ id, ...fields }));
  const amountMinor = 400_000_000_000;

  return createTestReport({
    periodKind: 'currentSprint',
    project: { name: createText(80), currency: 'IDR', budgetTotalMinor: amountMinor },
    summary: {
      recordCounts: { backlogItems: 20_000, milestones: 900 },
      totalPoints: 1_901_500,
      donePoints: 1_900_000,
      unestimatedItemCount: 1200,
      spentMinor: amountMinor * 900,
      openRiskCounts: { high: 450, medium: 450 },
      upcomingMilestoneCounts: { '2024-01-01': 450 },
      pipelines: { main: { name: createText(80), isFailing: true } },
      defaultPipelineId: 'main',
    },
    activeSprints: [{ ...ACTIVE_SPRINT, name: createText(80) }],
    closedSprints: CLOSED_SPRINTS,
    items: createRecords(200, { title: createText(300), points: 100, doneAt: THIS_WEEK }),
    runs: createRecords(200, { status: 'failed', finishedAt: THIS_WEEK }),
    previousRuns: createRecords(200, { status: 'passed', finishedAt: Date.parse('2027-01-01') }),
    doneMilestones: createRecords(1, {
      title: createText(120),
      status: 'done',
      dueDate: '2023-12-28',
    }),
    nextMilestones: createRecords(3, {
      title: createText(120),
      status: 'upcoming',
      dueDate: '2024-01-01',
    }),
    risks: createRecords(4, { title: createText(200), severity: 'medium' }),
    decidedRequests: createRecords(200, {
      title: createText(120),
      status: 'approved',
      costMinor: amountMinor,
      scheduleDays: 999,
      decidedAt: THIS_WEEK,
    }),
    openRequests: createRecords(5, { title: createText(120), status: 'open' }),
    notes: [{ text: createText(MAX_NOTE_LENGTH), updatedAt: THIS_WEEK }],
  });
}
