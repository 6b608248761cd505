import { getTimeOfDay, isTimezone } from './calendar.js';

/** Equal times mean no quiet hours. */
export function hasQuietHours({ quietStart, quietEnd }) {
  return Boolean(quietStart && quietEnd) && quietStart !== quietEnd;
}

/** Times are `HH:mm` in `timezone`. The range includes its start, excludes its end and may cross midnight. */
export function isInQuietHours({ quietStart, quietEnd, timezone }, instant) {
  if (!hasQuietHours({ quietStart, quietEnd })) return false;

  // The rules cannot check that a profile's timezone is an IANA name.
  const timeOfDay = getTimeOfDay(instant, isTimezone(timezone) ? timezone : 'UTC');
  const crossesMidnight = quietEnd < quietStart;
  return crossesMidnight
    ? timeOfDay >= quietStart || timeOfDay < quietEnd
    : timeOfDay >= quietStart && timeOfDay < quietEnd;
}

/** Whether only mentions and announcements may alert the owner of `profile` at `instant`. */
export function isFocusActive(profile, instant) {
  return Boolean(profile.focusOn) || isInQuietHours(profile, instant);
}
