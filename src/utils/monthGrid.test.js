import { listMonthWeeks } from './monthGrid.js';

describe('listMonthWeeks', () => {
  test('pads the first week back to Monday', () => {
    expect(listMonthWeeks('2027-01')[0]).toEqual([
      '2026-12-28',
      '2026-12-29',
      '2026-12-30',
      '2026-12-31',
      '2027-01-01',
      '2027-01-02',
      '2027-01-03',
    ]);
  });

  test('adds no padding before a month that starts on Monday', () => {
    expect(listMonthWeeks('2027-02')[0][0]).toBe('2027-02-01');
  });

  test('holds the last day of a month that spans six weeks', () => {
    expect(listMonthWeeks('2027-08')[5][1]).toBe('2027-08-31');
  });

  test('repeats no date when daylight saving time ends', () => {
    expect(new Set(listMonthWeeks('2027-04').flat()).size).toBe(42);
  });
});
