import fc from 'fast-check';
import {
  addCalendarDays,
  countDaysBetween,
  getCalendarDate,
  getTimeOfDay,
  isCalendarDate,
  isTimezone,
} from './calendar.js';

const DAY_MS = 86_400_000;
const instantArbitrary = fc.date({
  min: new Date('1990-01-01'),
  max: new Date('2100-01-01'),
  noInvalidDate: true,
});

function formatUtcDate(time) {
  return new Date(time).toISOString().slice(0, 10);
}

test.each([
  ['America/Los_Angeles', '2026-05-15'],
  ['Asia/Tokyo', '2026-05-16'],
])('2026-05-16T01:00Z in %s falls on %s', (timezone, expectedDate) => {
  expect(getCalendarDate(new Date('2026-05-16T01:00Z'), timezone)).toBe(expectedDate);
});

test('any instant in India has the UTC date of five and a half hours later', () => {
  const property = fc.property(instantArbitrary, (instant) => {
    expect(getCalendarDate(instant, 'Asia/Kolkata')).toBe(
      formatUtcDate(instant.getTime() + 330 * 60_000),
    );
  });
  fc.assert(property, { seed: 2 });
});

test('midnight is 00:00, not 24:00', () => {
  expect(getTimeOfDay(new Date('2027-01-14T23:00Z'), 'Europe/Berlin')).toBe('00:00');
});

test('an unknown time zone throws an error that names it', () => {
  expect(() => getCalendarDate(new Date(), 'Mars/Olympus')).toThrow('received Mars/Olympus');
});

test.each([
  ['Europe/Kyiv', true],
  ['Europe/Kiev', true],
  ['Mars/Olympus', false],
  [undefined, false],
])('isTimezone(%s) is %s', (value, isValid) => {
  expect(isTimezone(value)).toBe(isValid);
});

test.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-2-1', false],
  ['0001-01-01', false],
  ['2027-01-01T00:00Z', false],
])('isCalendarDate(%s) is %s', (value, isValid) => {
  expect(isCalendarDate(value)).toBe(isValid);
});

// The tests run in Pacific/Auckland, where 2027-09-26 has 23 hours.
test('a day that daylight saving shortens counts as one day', () => {
  expect(countDaysBetween('2027-09-26', '2027-09-27')).toBe(1);
});

test('addCalendarDays agrees with UTC arithmetic', () => {
  const property = fc.property(
    instantArbitrary,
    fc.integer({ min: -800, max: 800 }),
    (instant, dayCount) => {
      expect(addCalendarDays(formatUtcDate(instant), dayCount)).toBe(
        formatUtcDate(instant.getTime() + dayCount * DAY_MS),
      );
    },
  );
  fc.assert(property, { seed: 2 });
});

test('countDaysBetween is the inverse of addCalendarDays', () => {
  const property = fc.property(
    instantArbitrary.map(formatUtcDate),
    fc.integer({ min: -800, max: 800 }),
    (date, dayCount) => {
      expect(countDaysBetween(date, addCalendarDays(date, dayCount))).toBe(dayCount);
    },
  );
  fc.assert(property, { seed: 2 });
});
