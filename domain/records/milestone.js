import { object, string } from 'yup';
import { calendarDateSchema, defineRequiredText } from '../validation.js';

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
