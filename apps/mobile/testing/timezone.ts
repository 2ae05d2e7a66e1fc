/** Defined by timezoneEnvironment.js. */
declare function setProcessTimezone(timezone: string): void;

/** Moves the device to the IANA `timezone` until the end of the test. Every test starts in UTC. */
export function setTimezone(timezone: string): void {
  setProcessTimezone(timezone);
}
