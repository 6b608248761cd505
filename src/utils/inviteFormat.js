import { getCalendarDate } from '../../domain/calendar.js';
import { countRemainingUses } from '../../domain/invites.js';
import { formatCount } from '../../domain/text.js';
import { formatShortDate } from './dateFormat.js';

/** `3 uses left · until Jan 16` */
export function formatInviteValidity(invite, timezone) {
  const expiryDate = formatShortDate(getCalendarDate(invite.expiresAt, timezone));
  return `${formatCount(countRemainingUses(invite), 'use')} left · until ${expiryDate}`;
}
