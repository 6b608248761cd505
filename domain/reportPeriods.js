import { addCalendarDays, countDaysBetween } from './calendar.js';

function buildSprintPeriod(kind, sprint, currentDate) {
  const endDate = sprint.closedDate ?? currentDate;
  // `startDate` can follow `currentDate` after a change of the project's time zone.
  const startDate = sprint.startDate < endDate ? sprint.startDate : endDate;
  return { kind, id: sprint.id, sprint, startDate, endDate };
}

/**
 * Returns the periods that a report can cover, as `{ kind, id, startDate, endDate, sprint }`.
 * `sprint` is the one whose burndown the report shows.
 */
export function listReportPeriods({ activeSprint, lastSprint, currentDate }) {
  const weekStartDate = addCalendarDays(currentDate, -6);
  const recentSprint = lastSprint?.closedDate >= weekStartDate ? lastSprint : undefined;
  return [
    {
      kind: 'week',
      id: 'week',
      sprint: activeSprint ?? recentSprint,
      startDate: weekStartDate,
      endDate: currentDate,
    },
    activeSprint && buildSprintPeriod('currentSprint', activeSprint, currentDate),
    lastSprint && buildSprintPeriod('lastSprint', lastSprint, currentDate),
  ].filter(Boolean);
}

/** Returns the equally long range of dates that ends the day before `startDate`. */
export function getPreviousRange({ startDate, endDate }) {
  return {
    startDate: addCalendarDays(startDate, -countDaysBetween(startDate, endDate) - 1),
    endDate: addCalendarDays(startDate, -1),
  };
}
