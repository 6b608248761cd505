import { isCalendarDate } from '../calendar.js';
import { CsvError, quoteCell } from './problems.js';

const MAX_DATE_LENGTH = 80;
const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/;
const TIME_PATTERN = /(t|,? (at )?)\d{1,2}:\d{2}.*$/;
const ORDINAL_PATTERN = /(\d)(st|nd|rd|th)/;
const UNORDERED_DATE_PATTERN = /^(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{2}|\d{4})$/;
const ORDERED_DATE_PATTERNS = [
  /^(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.](?<day>\d{1,2})$/,
  /^(?<year>20\d{2})(?<month>\d{2})(?<day>\d{2})$/,
  /^(?<day>\d{1,2})[-/. ]*(?<month>[a-z]{3})[a-z]*[-/., ]*(?<year>\d{2}|\d{4})$/,
  /^(?<month>[a-z]{3})[a-z]*[-/. ]+(?<day>\d{1,2})[-/, ]+(?<year>\d{2}|\d{4})$/,
];

function extractDateText(cell) {
  return cell
    .slice(0, MAX_DATE_LENGTH)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\s+/g, ' ')
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_PATTERN, '$1');
}

function splitDate(dateText, dateOrder) {
  const [, first, second, year] = UNORDERED_DATE_PATTERN.exec(dateText) ?? [];
  if (year) {
    return dateOrder === 'dayFirst'
      ? { year, month: second, day: first }
      : { year, month: first, day: second };
  }
  return ORDERED_DATE_PATTERNS.map((pattern) => pattern.exec(dateText)).find(Boolean)?.groups;
}

/**
 * Returns the `YYYY-MM-DD` date as written, ignoring any time, or null. `dateOrder` is `dayFirst` or
 * `monthFirst`, and applies to dates such as `01/02/2027`.
 */
export function parseDateCell(cell, dateOrder) {
  const parts = splitDate(extractDateText(cell), dateOrder);
  if (!parts) return null;
  const year = parts.year.length === 2 ? `20${parts.year}` : parts.year;
  const month = Number(parts.month) || MONTH_NAMES.indexOf(parts.month) + 1;
  const date = `${year}-${String(month).padStart(2, '0')}-${parts.day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : null;
}

export function isDateCell(cell) {
  return Boolean(parseDateCell(cell, 'dayFirst') ?? parseDateCell(cell, 'monthFirst'));
}

/** Returns the order that a column proves, or undefined if it needs none. Throws if it is ambiguous. */
export function detectDateOrder(cells) {
  const dates = cells
    .map((cell) => UNORDERED_DATE_PATTERN.exec(extractDateText(cell)))
    .filter(Boolean)
    .map(([text, first, second]) => ({ text, first: Number(first), second: Number(second) }));
  const isDayFirst = dates.some(({ first, second }) => first > 12 && second <= 12);
  const isMonthFirst = dates.some(({ first, second }) => second > 12 && first <= 12);
  if (isDayFirst !== isMonthFirst) return isDayFirst ? 'dayFirst' : 'monthFirst';

  const ambiguousDate = dates.find(({ first, second }) => first !== second);
  if (!ambiguousDate) return undefined;
  throw new CsvError(
    `Does the day or the month come first in dates like ${quoteCell(ambiguousDate.text)}?`,
    { optionName: 'dateOrder' },
  );
}
