import { countDaysBetween } from '../../domain/calendar.js';
import { formatCount } from '../../domain/text.js';

/** `+5`, `−3`, `0` */
export function formatPointDelta(delta) {
  if (delta === 0) return '0';
  return delta > 0 ? `+${delta}` : `−${-delta}`;
}

/** `4 days left`, `Last day`, `2 days past its end` */
export function describeDaysLeft(endDate, currentDate) {
  const dayCount = countDaysBetween(currentDate, endDate);
  if (dayCount === 0) return 'Last day';
  return dayCount > 0
    ? `${formatCount(dayCount, 'day')} left`
    : `${formatCount(-dayCount, 'day')} past its end`;
}

export function describeIdealGap(pointsAboveIdeal) {
  if (pointsAboveIdeal === 0) return 'On the ideal line';
  return `${Math.abs(pointsAboveIdeal)} ${pointsAboveIdeal > 0 ? 'above' : 'below'} the ideal line`;
}
