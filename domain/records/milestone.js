import { object, string } from 'yup';
import { calendarDateSchema, defineRequiredText } from '../validation.js';

/** A milestone is overdue from the day after its `dueDate`. */
export function isMilestoneOverdue({ status, dueDate }, currentDate) {
  return status === 'upcoming' && dueDate < currentDate;
}

export const milestoneType = {
  collectionName: 'milestones',
  permission: 'milestone.write',
  schema: object({
    title: defineRequiredText(120, 'Enter a title.'),
    dueDate: calendarDateSchema,
    status: string().oneOf(['upcoming', 'done']).default('upcoming'),
  }),
  getSummaryCounters: ({ dueDate, status }) => ({
    upcomingMilestoneCounts: { [dueDate]: status === 'upcoming' ? 1 : 0 },
  }),
};
