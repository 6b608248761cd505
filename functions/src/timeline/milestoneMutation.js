import { countDaysBetween } from '../../../domain/calendar.js';
import { milestoneType } from '../../../domain/records/milestone.js';
import { formatCount, formatUserToken } from '../../../domain/text.js';

function describeChange(before, after) {
  if (!before) return { kind: 'milestone.created', action: 'added a milestone' };
  if (!after) return { kind: 'milestone.deleted', action: 'removed a milestone' };
  if (before.status !== after.status) {
    return after.status === 'done'
      ? { kind: 'milestone.reached', action: 'marked a milestone as done' }
      : { kind: 'milestone.reopened', action: 'reopened a milestone' };
  }
  const dayCount = countDaysBetween(before.dueDate, after.dueDate);
  if (dayCount === 0) return null;
  const distance = `${formatCount(Math.abs(dayCount), 'day')} ${dayCount > 0 ? 'later' : 'earlier'}`;
  return { kind: 'milestone.moved', action: `moved a milestone ${distance}` };
}

function describeEvent({ before, after, userId }) {
  const change = describeChange(before, after);
  if (!change) return null;
  return {
    kind: change.kind,
    targetType: 'milestone',
    summary: `${formatUserToken(userId)} ${change.action}`,
    detail: (after ?? before).title,
  };
}

export const milestoneMutation = { recordType: milestoneType, describeEvent };
