/** Formats an `HH:mm` string as `22:00` or `10:00 PM`; with `omitsMinutes`, as `22` or `10 PM`. */
export function formatTimeOfDay(timeOfDay, { locale, omitsMinutes = false }) {
  return new Date(`2000-01-01T${timeOfDay}:00Z`).toLocaleTimeString(locale, {
    timeZone: 'UTC',
    hour: 'numeric',
    ...(!omitsMinutes && { minute: '2-digit' }),
  });
}
