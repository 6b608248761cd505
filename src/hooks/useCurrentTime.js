import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getCalendarDate } from '../../domain/calendar.js';
import { useCurrentProject } from './useCurrentProject.js';
import { useServices } from './useServices.js';

const MINUTE_MS = 60_000;

/** Returns epoch milliseconds, refreshed on each multiple of `intervalMs` and on resume. */
export function useCurrentTime(intervalMs = MINUTE_MS) {
  const { clock } = useServices();
  const [currentTime, setCurrentTime] = useState(() => clock.getCurrentTime().getTime());

  useEffect(() => {
    let timer;
    function scheduleRefresh() {
      clearTimeout(timer);
      timer = setTimeout(refreshTime, intervalMs - (clock.getCurrentTime().getTime() % intervalMs));
    }
    function refreshTime() {
      setCurrentTime(clock.getCurrentTime().getTime());
      scheduleRefresh();
    }

    scheduleRefresh();
    const subscription = AppState.addEventListener('change', refreshTime);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [clock, intervalMs]);

  return currentTime;
}

/** Returns today's date in the project's time zone. It rolls over at that zone's midnight. */
export function useCurrentDate() {
  return getCalendarDate(useCurrentTime(), useCurrentProject().timezone);
}
