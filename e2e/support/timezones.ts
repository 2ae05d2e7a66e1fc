const DAY_MS = 86_400_000;

/** Returns a timezone whose clock now shows `hour`, so that a test can run at any time of day. */
export function findTimezoneAtHour(hour: number): string {
  const offsetHours = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an `Etc` zone is the opposite of its offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}

/** The browser's timezone. A run that starts at 10:00 crosses no midnight and no month's end. */
export const MORNING_TIMEZONE = findTimezoneAtHour(10);

/** Returns the day `dayOffset` days from today in `MORNING_TIMEZONE`, as YYYY-MM-DD. */
export function getDayKey(dayOffset: number): string {
  const date = new Date(Date.now() + dayOffset * DAY_MS);
  return date.toLocaleDateString('sv', { timeZone: MORNING_TIMEZONE });
}
