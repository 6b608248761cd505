import { addCalendarDays, getCalendarDate } from '../../domain/calendar.js';
import { createServerDriver } from '../server/serverDriver.js';

/** Returns what each area's seed function receives. Offsets count from now, and are negative in the past. */
export function createSeedContext() {
  const driver = createServerDriver();
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  const startTime = new Date();

  function getTime(dayOffset, minuteOffset = 0) {
    const time = new Date(startTime);
    time.setDate(time.getDate() + dayOffset);
    time.setMinutes(time.getMinutes() + minuteOffset);
    return time;
  }

  return {
    driver,
    timezone,
    getTime,
    getDate: (dayOffset) => addCalendarDays(getCalendarDate(startTime, timezone), dayOffset),
    actAs: (user, dayOffset, minuteOffset) =>
      driver.createClient(user.id, getTime(dayOffset, minuteOffset)),
  };
}
