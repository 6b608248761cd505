import { object } from 'yup';
import { countDaysBetween, isCalendarDate } from '../calendar.js';
import {
  calendarDateSchema,
  defineOptionalText,
  defineRequiredText,
  endDateSchema,
  optionalIdSchema,
} from '../validation.js';

const MAX_SPRINT_DAYS = 180;

function isWithinMaxDuration(endDate, { parent: { startDate } }) {
  if (!isCalendarDate(startDate) || !isCalendarDate(endDate)) return true;
  return countDaysBetween(startDate, endDate) < MAX_SPRINT_DAYS;
}

/** `targetSprintId` receives the unfinished items; null is the backlog. */
export const sprintCloseSchema = object({ targetSprintId: optionalIdSchema });

export const sprintType = {
  collectionName: 'sprints',
  permission: 'sprint.write',
  schema: object({
    name: defineRequiredText(80, 'Enter a name.'),
    goal: defineOptionalText(280),
    startDate: calendarDateSchema,
    endDate: endDateSchema.test(
      'max-duration',
      `A sprint can last at most ${MAX_SPRINT_DAYS} days.`,
      isWithinMaxDuration,
    ),
  }),
  initialFields: {
    status: 'planned',
    // Totals of the items that are in the sprint now.
    totalPoints: 0,
    donePoints: 0,
    itemCounts: {},
    // The burndown: the points at Start, and the changes by calendar date while active.
    startedAt: null,
    committedPoints: 0,
    scopeDeltas: {},
    doneDeltas: {},
    // The result, written once at Close.
    completedPoints: null,
    closedDate: null,
    closedAt: null,
  },
};
