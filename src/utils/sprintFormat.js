import { countDaysBetween } from '../../domain/calendar.js';
import { countItems } from '../../domain/records/backlogItem.js';
import { calculateOpenPoints } from '../../domain/sprints.js';
import { formatCount } from '../../domain/text.js';

/** `5 points`, `Not estimated` */
export function formatEstimate(points) {
  return points > 0 ? formatCount(points, 'point') : 'Not estimated';
}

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

/** Explains what starting a planned sprint on `currentDate` does. */
export function describeSprintStart(sprint, currentDate) {
  const doneCount = countItems(sprint, ['done']);
  const sentences = [
    `This commits ${formatCount(calculateOpenPoints(sprint), 'point')}. Later changes show as scope.`,
    doneCount > 0 &&
      `${formatCount(doneCount, 'item that is', 'items that are')} already done will leave the sprint.`,
    sprint.startDate > currentDate && 'Its start date moves to today.',
    sprint.endDate < currentDate && 'Its end date has already passed.',
  ];
  return sentences.filter(Boolean).join(' ');
}
