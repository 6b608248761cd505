import { getCalendarDate } from '../../domain/calendar.js';
import { formatRelativeDay } from './dateFormat.js';

const GROUP_INTERVAL_MS = 5 * 60_000;

function isSameGroup(previousMessage, message) {
  return (
    previousMessage?.authorId === message.authorId &&
    message.createdAt - previousMessage.createdAt < GROUP_INTERVAL_MS
  );
}

/**
 * Returns `{ message, dayLabel, isFirstUnread, isGroupStart, isGroupEnd }` per message, oldest
 * first. A group is one author's consecutive messages, with no pause or divider between them.
 * A first message on the day of `headerTime` has no day label.
 */
export function buildMessageRows(messages, { firstUnreadId, headerTime, timeOptions }) {
  const dates = messages.map(({ createdAt }) => getCalendarDate(createdAt, timeOptions.timezone));
  const headerDate = headerTime && getCalendarDate(headerTime, timeOptions.timezone);
  const rows = messages.map((message, index) => {
    const isDayStart = dates[index] !== (dates[index - 1] ?? headerDate);
    const isFirstUnread = message.id === firstUnreadId;
    return {
      message,
      dayLabel: isDayStart ? formatRelativeDay(message.createdAt, timeOptions) : null,
      isFirstUnread,
      isGroupStart: isDayStart || isFirstUnread || !isSameGroup(messages[index - 1], message),
    };
  });
  return rows.map((row, index) => ({ ...row, isGroupEnd: rows[index + 1]?.isGroupStart ?? true }));
}
