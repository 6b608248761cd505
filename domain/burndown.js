import { addCalendarDays, countDaysBetween } from './calendar.js';
import { sumNumbers } from './collections.js';

function sumDeltasThrough(deltasByDate, lastDate) {
  return sumNumbers(
    Object.entries(deltasByDate).map(([date, delta]) => (date <= lastDate ? delta : 0)),
  );
}

/**
 * Returns the totals and one entry per day of a started sprint. `remainingPoints` is null on future
 * days. The days run past `endDate` while the sprint stays open; changes made before `startDate`
 * count on the first day.
 */
export function calculateBurndown(sprint, currentDate) {
  const { startDate, endDate, closedDate, committedPoints, scopeDeltas, doneDeltas } = sprint;
  const endIndex = countDaysBetween(startDate, endDate);
  const currentIndex = Math.max(countDaysBetween(startDate, closedDate ?? currentDate), 0);

  const days = Array.from({ length: Math.max(endIndex, currentIndex) + 1 }, (_, index) => {
    const date = addCalendarDays(startDate, index);
    const remainingPoints =
      committedPoints + sumDeltasThrough(scopeDeltas, date) - sumDeltasThrough(doneDeltas, date);
    return {
      date,
      remainingPoints: index <= currentIndex ? remainingPoints : null,
      idealPoints: index >= endIndex ? 0 : (committedPoints * (endIndex - index)) / endIndex,
      scopeDelta: scopeDeltas[date] ?? 0,
    };
  });

  const currentDay = days[currentIndex];
  return {
    days,
    currentIndex,
    isClosed: Boolean(closedDate),
    committedPoints,
    maxPoints: Math.max(committedPoints, ...days.map((day) => day.remainingPoints ?? 0)),
    remainingPoints: currentDay.remainingPoints,
    donePoints: sumDeltasThrough(doneDeltas, currentDay.date),
    scopePoints: sumDeltasThrough(scopeDeltas, currentDay.date),
    pointsAboveIdeal: Math.round(currentDay.remainingPoints - currentDay.idealPoints),
  };
}
