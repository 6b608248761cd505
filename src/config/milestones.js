import { countDaysBetween } from '../../domain/calendar.js';
import { isMilestoneOverdue } from '../../domain/records/milestone.js';
import { formatDueDistance } from '../utils/dateFormat.js';

const DUE_SOON_DAYS = 14;

/** Returns the `{ label, icon, tone }` of a milestone's state on `currentDate`. */
export function describeMilestoneState(milestone, currentDate) {
  if (milestone.status === 'done') {
    return { label: 'Done', icon: 'checkmark-circle', tone: 'success' };
  }

  const label = formatDueDistance(milestone.dueDate, currentDate);
  if (isMilestoneOverdue(milestone, currentDate)) {
    return { label, icon: 'alert-circle', tone: 'danger' };
  }

  const isDueSoon = countDaysBetween(currentDate, milestone.dueDate) <= DUE_SOON_DAYS;
  return { label, icon: 'ellipse-outline', tone: isDueSoon ? 'primary' : 'neutral' };
}
