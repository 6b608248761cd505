import {
  formatDate,
  formatDueDistance,
  formatRelativeTime,
  formatTimeOrDay,
  formatTimezone,
} from './dateFormat.js';

// Saturday, January 9, 10:00 in Los Angeles.
const TIME_OPTIONS = {
  currentTime: new Date('2027-01-09T18:00:00Z'),
  locale: 'en-GB',
  timezone: 'America/Los_Angeles',
};

test.each([
  ['2027-01-22', 'Jan 22'],
  ['2026-12-31', 'Dec 31, 2026'],
])('formatDate shows %s in 2027 as %s', (date, expectedText) => {
  expect(formatDate(date, '2027-01-09')).toBe(expectedText);
});

test.each([
  ['2027-01-07', '2 days overdue'],
  ['2027-01-09', 'Due today'],
  ['2027-01-10', 'In 1 day'],
])('formatDueDistance shows %s on January 9 as %s', (dueDate, expectedText) => {
  expect(formatDueDistance(dueDate, '2027-01-09')).toBe(expectedText);
});

test.each([
  ['2027-01-09T18:02:00Z', 'Just now'],
  ['2027-01-09T17:01:00Z', '59m ago'],
  ['2027-01-08T18:01:00Z', '23h ago'],
  ['2027-01-08T18:00:00Z', 'Yesterday'],
  ['2027-01-03T18:00:00Z', 'Sun'],
  ['2027-01-02T18:00:00Z', 'Jan 2'],
  ['2026-12-18T18:00:00Z', 'Dec 18'],
  ['2026-03-02T18:00:00Z', 'Mar 2, 2026'],
])('formatRelativeTime shows %s as %s', (instant, expectedText) => {
  expect(formatRelativeTime(Date.parse(instant), TIME_OPTIONS)).toBe(expectedText);
});

test('formatTimeOrDay takes the day from the given time zone', () => {
  expect(formatTimeOrDay(Date.parse('2027-01-09T07:59:00Z'), TIME_OPTIONS)).toBe('Yesterday');
});

test('formatTimezone shows the city of a nested zone', () => {
  expect(formatTimezone('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});
