/** Calendar days and clock times in the device's timezone. */
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day as "YYYY-MM-DD". Keys sort in date order. */
export type DayKey = string;

export function toDayKey(date: Date): DayKey {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** Returns `clockTime` ("HH:mm") on `dayKey`. */
export function toLocalDate(dayKey: DayKey, clockTime = '00:00'): Date {
  return parseISO(`${dayKey}T${clockTime}`);
}

/** Returns "HH:mm". */
export function toClockTime(date: Date): string {
  return lightFormat(date, 'HH:mm');
}

/** Whether clocks in two IANA timezones agree at `date`. One timezone can have several names. */
export function isSameLocalTime(first: string, second: string, date: Date): boolean {
  try {
    return (
      date.toLocaleString('en', { timeZone: first }) ===
      date.toLocaleString('en', { timeZone: second })
    );
  } catch {
    // The device's timezone data can lack a name that the server has.
    return first === second;
  }
}

/** Returns how far the device's clock is ahead of UTC at `date`. */
export function getUtcOffsetMinutes(date: Date): number {
  // Unlike a negation, the subtraction gives 0 and not -0 in UTC.
  return 0 - date.getTimezoneOffset();
}
