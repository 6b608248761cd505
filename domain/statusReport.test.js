import {
  ACTIVE_SPRINT,
  CLOSED_SPRINTS,
  createTestReport,
  LAST_WEEK,
  THIS_WEEK,
} from '../tests/support/statusReports.js';
import { getPreviousRange } from './reportPeriods.js';

const SPRINTS = { activeSprints: [ACTIVE_SPRINT], closedSprints: CLOSED_SPRINTS };

test.each([
  ['week', '2027-01-07', '2027-01-13'],
  ['currentSprint', '2027-01-04', '2027-01-13'],
  ['lastSprint', '2026-12-21', '2027-01-03'],
])('the period %s runs from %s to %s', (periodKind, startDate, endDate) => {
  expect(createTestReport({ ...SPRINTS, periodKind }).period).toMatchObject({ startDate, endDate });
});

test('the period of an active sprint with a future start date is the current day', () => {
  const activeSprints = [{ ...ACTIVE_SPRINT, startDate: '2027-01-15' }];

  expect(createTestReport({ activeSprints, periodKind: 'currentSprint' }).period.startDate).toBe(
    '2027-01-13',
  );
});

test('the previous range has the same length', () => {
  expect(getPreviousRange({ startDate: '2027-01-07', endDate: '2027-01-13' })).toEqual({
    startDate: '2026-12-31',
    endDate: '2027-01-06',
  });
});

test('a period starts at midnight in the project’s time zone', () => {
  const items = [
    { points: 5, doneAt: Date.parse('2027-01-07T08:00Z') },
    { points: 8, doneAt: Date.parse('2027-01-07T07:59Z') },
  ];

  expect(createTestReport({ items }).activity.donePoints).toBe(5);
});

test('scope changes count in the period of their day', () => {
  expect(createTestReport(SPRINTS)).toMatchObject({
    activity: { scopePoints: 3 },
    previousActivity: { scopePoints: 2 },
  });
});

test('the pass rate leaves out cancelled runs', () => {
  const runs = ['passed', 'passed', 'failed', 'cancelled'].map((status) => ({
    status,
    finishedAt: THIS_WEEK,
  }));

  expect(createTestReport({ runs }).activity.passPercent).toBe(67);
});

test('only decisions of the period count', () => {
  const decidedRequests = [
    { id: 'new', decidedAt: THIS_WEEK },
    { id: 'old', decidedAt: LAST_WEEK },
  ];

  expect(createTestReport({ decidedRequests }).decisions).toMatchObject([{ id: 'new' }]);
});

test('the weekly report drops a note that is older than its period', () => {
  expect(createTestReport({ notes: [{ text: 'Old', updatedAt: LAST_WEEK }] }).note).toBeNull();
});
