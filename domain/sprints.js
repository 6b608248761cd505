import { addCalendarDays, countDaysBetween } from './calendar.js';
import { sumNumbers } from './collections.js';

const DEFAULT_SPRINT_DAYS = 14;
const LAST_NUMBER_PATTERN = /\d+(?=\D*$)/;

/** Returns the mean of the sprints' completed points, rounded, or null when there is no sprint. */
export function calculateAverageVelocity(closedSprints) {
  if (closedSprints.length === 0) return null;
  return Math.round(
    sumNumbers(closedSprints.map((sprint) => sprint.completedPoints)) / closedSprints.length,
  );
}

/** Returns the points of the open items of a sprint or a summary. */
export function calculateOpenPoints({ totalPoints, donePoints }) {
  return totalPoints - donePoints;
}

/** Returns the active sprint, or else the next planned one, or else the last closed one. */
export function findCurrentSprint(openSprints, closedSprints) {
  return (
    openSprints.find(({ status }) => status === 'active') ?? openSprints[0] ?? closedSprints[0]
  );
}

function incrementSprintName(name) {
  return LAST_NUMBER_PATTERN.test(name)
    ? name.replace(LAST_NUMBER_PATTERN, (digits) => Number(digits) + 1)
    : '';
}

/** Returns the name and dates that continue from `latestSprint`, starting today at the earliest. */
export function suggestNextSprint(latestSprint, currentDate) {
  if (!latestSprint) {
    return {
      name: 'Sprint 1',
      startDate: currentDate,
      endDate: addCalendarDays(currentDate, DEFAULT_SPRINT_DAYS - 1),
    };
  }
  const followingDate = addCalendarDays(latestSprint.closedDate ?? latestSprint.endDate, 1);
  const startDate = followingDate > currentDate ? followingDate : currentDate;
  return {
    name: incrementSprintName(latestSprint.name),
    startDate,
    endDate: addCalendarDays(
      startDate,
      countDaysBetween(latestSprint.startDate, latestSprint.endDate),
    ),
  };
}
