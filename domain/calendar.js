import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// Hermes on iOS accepts only the names that the system lists, which can be either one of a pair.
const RENAMED_TIMEZONES = [
  ['America/Argentina/Buenos_Aires', 'America/Buenos_Aires'],
  ['America/Nuuk', 'America/Godthab'],
  ['Asia/Ho_Chi_Minh', 'Asia/Saigon'],
  ['Asia/Kathmandu', 'Asia/Katmandu'],
  ['Asia/Kolkata', 'Asia/Calcutta'],
  ['Asia/Yangon', 'Asia/Rangoon'],
  ['Europe/Kyiv', 'Europe/Kiev'],
  ['UTC', 'Etc/UTC'],
];

const formattersByTimezone = new Map();

function createFormatter(timeZone) {
  try {
    return new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  } catch {
    return null;
  }
}

function findFormatter(timezone) {
  if (!formattersByTimezone.has(timezone)) {
    const names = RENAMED_TIMEZONES.find((pair) => pair.includes(timezone)) ?? [timezone];
    const formatter = names.map(createFormatter).find(Boolean);
    if (formatter) formattersByTimezone.set(timezone, formatter);
  }
  return formattersByTimezone.get(timezone);
}

// Reads the digits of the formatted string, because formatToParts is heuristic in Hermes on iOS.
function getZonedParts(instant, timezone) {
  const formatter = findFormatter(timezone);
  if (!formatter) throw new RangeError(`timezone must be an IANA name, received ${timezone}`);
  const [month, day, year, hour, minute] = formatter.format(instant).match(/\d+/g);
  return { year, month, day, hour: hour === '24' ? '00' : hour, minute };
}

export function isTimezone(value) {
  return typeof value === 'string' && findFormatter(value) !== undefined;
}

/** Returns the `YYYY-MM-DD` date of `instant` (a Date or epoch milliseconds) in `timezone`. */
export function getCalendarDate(instant, timezone) {
  const { year, month, day } = getZonedParts(instant, timezone);
  return `${year}-${month}-${day}`;
}

/** Returns the `HH:mm` time of `instant` in `timezone`. */
export function getTimeOfDay(instant, timezone) {
  const { hour, minute } = getZonedParts(instant, timezone);
  return `${hour}:${minute}`;
}

/** Accepts existing `YYYY-MM-DD` dates from 1900 to 2199. */
export function isCalendarDate(value) {
  return /^(19|20|21)\d{2}-\d{2}-\d{2}$/.test(value) && isValid(parseISO(value));
}

export function addCalendarDays(calendarDate, dayCount) {
  return lightFormat(addDays(parseISO(calendarDate), dayCount), 'yyyy-MM-dd');
}

/** Returns `endDate − startDate` in days; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

export function addCalendarMonths(month, monthCount) {
  return lightFormat(addMonths(parseISO(month), monthCount), 'yyyy-MM');
}

/** Returns `YYYY-MM`. */
export function getCalendarMonth(calendarDate) {
  return calendarDate.slice(0, 7);
}
