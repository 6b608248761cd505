import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { addCalendarDays } from '../../domain/calendar.js';

const DAYS_PER_WEEK = 7;
// The most that a month can span. A constant count keeps the grid's height constant.
const WEEK_COUNT = 6;

/** Returns six Monday-to-Sunday weeks of `YYYY-MM-DD` dates. The first holds day 1 of `month`. */
export function listMonthWeeks(month) {
  const firstDate = `${month}-01`;
  const firstMonday = addCalendarDays(firstDate, 1 - getISODay(parseISO(firstDate)));

  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      addCalendarDays(firstMonday, weekIndex * DAYS_PER_WEEK + dayIndex),
    ),
  );
}
