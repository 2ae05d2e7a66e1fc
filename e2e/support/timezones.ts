/** Returns a timezone whose clock now shows `hour`, so that a test can run at any time of day. */
export function findTimezoneAtHour(hour: number): string {
  const offsetHours = ((hour - new Date().getUTCHours() + 36) % 24) - 12;
  // The sign of an `Etc` zone is the opposite of its offset's.
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
}
