import { useMemo } from 'react';
import { useCurrentTime } from './useCurrentTime.js';
import { useServices } from './useServices.js';

/** Returns the options that format an instant for this device. They change once a minute. */
export function useTimeOptions() {
  const { locale, timezone } = useServices();
  const currentTime = useCurrentTime();
  return useMemo(() => ({ currentTime, locale, timezone }), [currentTime, locale, timezone]);
}
