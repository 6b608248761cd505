import { countDaysBetween, getCalendarDate } from '../../domain/calendar.js';
import { formatCount } from '../../domain/text.js';

const MAX_DAYS_WITHOUT_YEAR = 180;

const formatterCache = new Map();

function getFormatter(locale, options) {
  const key = JSON.stringify([locale, options]);
  if (!formatterCache.has(key)) formatterCache.set(key, new Intl.DateTimeFormat(locale, options));
  return formatterCache.get(key);
}

/** Formats a `YYYY-MM-DD` or `YYYY-MM` string with Intl.DateTimeFormat options. */
export function formatCalendarDate(calendarDate, options) {
  // Both steps use UTC: a cached formatter keeps its time zone when the device's changes.
  return getFormatter('en-US', { ...options, timeZone: 'UTC' }).format(Date.parse(calendarDate));
}

/** `Jan 22` */
export function formatShortDate(calendarDate) {
  return formatCalendarDate(calendarDate, { month: 'short', day: 'numeric' });
}

/** `Fri, Jan 22` */
export function formatWeekdayDate(calendarDate) {
  return formatCalendarDate(calendarDate, { weekday: 'short', month: 'short', day: 'numeric' });
}

/** `Jan 22, 2027` */
export function formatFullDate(calendarDate) {
  return formatCalendarDate(calendarDate, { month: 'short', day: 'numeric', year: 'numeric' });
}

/** `Friday, January 22, 2027` */
export function formatLongDate(calendarDate) {
  return formatCalendarDate(calendarDate, {
    weekday: 'long',
    month: 'long',
    day: 'numeric',
    year: 'numeric',
  });
}

/** `Jan 22`, with the year if it is not the current one. */
export function formatDate(calendarDate, currentDate) {
  const isCurrentYear = calendarDate.slice(0, 4) === currentDate.slice(0, 4);
  return isCurrentYear ? formatShortDate(calendarDate) : formatFullDate(calendarDate);
}

/** `Jan 4 – Jan 17` */
export function formatDateRange(startDate, endDate) {
  return `${formatShortDate(startDate)} – ${formatShortDate(endDate)}`;
}

/** `In 9 days`, `Due today`, `2 days overdue` */
export function formatDueDistance(dueDate, currentDate) {
  const dayCount = countDaysBetween(currentDate, dueDate);
  if (dayCount === 0) return 'Due today';
  return dayCount > 0
    ? `In ${formatCount(dayCount, 'day')}`
    : `${formatCount(-dayCount, 'day')} overdue`;
}

/** `10:42` or `10:42 AM`. The options of this and the functions below come from useTimeOptions. */
export function formatClockTime(time, { locale, timezone }) {
  return getFormatter(locale, { hour: 'numeric', minute: '2-digit', timeZone: timezone }).format(
    time,
  );
}

/** `Today`, `Yesterday`, `Tue`, `Dec 18`, and with the year once it could be mistaken. */
export function formatRelativeDay(time, { currentTime, timezone }) {
  const date = getCalendarDate(time, timezone);
  const currentDate = getCalendarDate(currentTime, timezone);
  const dayCount = countDaysBetween(date, currentDate);
  if (dayCount <= 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < 7) return formatCalendarDate(date, { weekday: 'short' });
  return dayCount <= MAX_DAYS_WITHOUT_YEAR ? formatShortDate(date) : formatDate(date, currentDate);
}

/** The clock time for today, and otherwise as formatRelativeDay. */
export function formatTimeOrDay(time, timeOptions) {
  const day = formatRelativeDay(time, timeOptions);
  return day === 'Today' ? formatClockTime(time, timeOptions) : day;
}

/** `Just now`, `12m ago`, `2h ago`, then as formatRelativeDay. `isCompact` drops the `ago`. */
export function formatRelativeTime(time, { isCompact = false, ...options }) {
  const minuteCount = Math.floor((options.currentTime - time) / 60_000);
  const suffix = isCompact ? '' : ' ago';
  if (minuteCount < 1) return isCompact ? 'Now' : 'Just now';
  if (minuteCount < 60) return `${minuteCount}m${suffix}`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)}h${suffix}`;
  return formatRelativeDay(time, options);
}

/** `Los Angeles` for `America/Los_Angeles` */
export function formatTimezone(timezone) {
  return timezone.split('/').at(-1).replaceAll('_', ' ');
}
