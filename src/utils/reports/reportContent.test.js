import {
  ACTIVE_SPRINT,
  CLOSED_SPRINTS,
  createLongestReport,
  createTestReport,
  LAST_WEEK,
  THIS_WEEK,
} from '../../../tests/support/statusReports.js';
import { describeReport } from './reportContent.js';

function describeRecords(records) {
  return describeReport(createTestReport(records), 'en-US');
}

test('compares the points done with the period before', () => {
  const { metrics } = describeRecords({
    summary: { totalPoints: 200, donePoints: 100 },
    items: [{ title: 'Refunds', points: 18, doneAt: THIS_WEEK }],
    previousItems: [{ points: 8, doneAt: LAST_WEEK }],
  });

  expect(metrics[0]).toMatchObject({
    value: '18',
    caption: '+9% progress',
    badge: { label: 'Up from 8' },
  });
});

test('marks the points done as a lower bound when the query limit is reached', () => {
  expect(describeReport(createLongestReport('a'), 'en-US').metrics[0]).toMatchObject({
    value: '20,000+',
    badge: false,
  });
});

test('shows no pass rate without runs', () => {
  expect(describeRecords().metrics[3].value).toBe('No runs');
});

test('names the two largest finished items', () => {
  const items = [2, 8, 5].map((points) => ({ title: `Size ${points}`, points, doneAt: THIS_WEEK }));

  expect(describeRecords({ items }).highlights[0]).toBe(
    'The team finished 3 items, including “Size 8” and “Size 5”.',
  );
});

test.each([
  ['currentSprint', 'Sprint 6 has 21 of 47 points left, 8 above the ideal line.'],
  ['lastSprint', 'Sprint 5 closed with 34 of 42 points done.'],
])('sums up the sprint of the period %s', (periodKind, expectedText) => {
  const { highlights } = describeRecords({
    periodKind,
    activeSprints: [ACTIVE_SPRINT],
    closedSprints: CLOSED_SPRINTS,
  });

  expect(highlights[1]).toBe(expectedText);
});

test('a list’s heading counts the rows that do not fit', () => {
  expect(
    describeReport(createLongestReport('a'), 'en-US').lists.map(({ heading }) => heading),
  ).toEqual(['Milestones · 450 of 900 done', 'Risks · 900 open', 'Decisions · 200 made, 5+ open']);
});
