import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { Deadline } from './deadlines';

export interface LocaleSettings {
  languageTag: string;
  regionCode: string | null;
  timezone: string;
  uses24HourClock: boolean;
  startsWeekOnSunday?: boolean;
}

/** English wording, with the date order and the clock of the user's system. */
export interface DateFormats {
  /** "17:00" or "5:00 PM". */
  formatTime(date: Date): string;
  /** "Fri 15 Jan", with the year when it differs from that of `now`. */
  formatDate(date: Date, now: Date): string;
  /** "Friday 15 January". */
  formatLongDate(date: Date): string;
  /** "1 February". */
  formatDayAndMonth(date: Date): string;
  /** "Yesterday", "Today", "Tomorrow", "Sun" within a week, or else as `formatDate`. */
  formatRelativeDay(date: Date, now: Date): string;
  /** As `formatRelativeDay`, followed by the time where the deadline has one. */
  formatDeadline(deadline: Deadline, now: Date): string;
  /** As `formatDeadline`, with "Sun" for "Today" or "Tomorrow", so it is still true a day later. */
  formatDeadlineByWeekday(deadline: Deadline, now: Date): string;
}

const NEARBY_DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const DAYS_IN_WEEK = 7;

function createDateFormats({ regionCode, uses24HourClock }: LocaleSettings): DateFormats {
  const createFormat = (options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat =>
    new Intl.DateTimeFormat(regionCode ? `en-${regionCode}` : 'en', options);
  const time = createFormat({
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const weekday = createFormat({ weekday: 'short' });
  const dateThisYear = createFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const dateWithYear = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const longDate = createFormat({ weekday: 'long', day: 'numeric', month: 'long' });
  const dayAndMonth = createFormat({ day: 'numeric', month: 'long' });

  function formatDate(date: Date, now: Date): string {
    return (date.getFullYear() === now.getFullYear() ? dateThisYear : dateWithYear).format(date);
  }

  function formatWeekdayOrDate(date: Date, now: Date): string {
    const dayCount = differenceInCalendarDays(date, now);
    return dayCount >= 0 && dayCount < DAYS_IN_WEEK ? weekday.format(date) : formatDate(date, now);
  }

  function formatRelativeDay(date: Date, now: Date): string {
    return NEARBY_DAY_NAMES[differenceInCalendarDays(date, now)] ?? formatWeekdayOrDate(date, now);
  }

  function appendClockTime(day: string, { dueAt, hasClockTime }: Deadline): string {
    return hasClockTime ? `${day} ${time.format(dueAt)}` : day;
  }

  return {
    formatTime: (date) => time.format(date),
    formatDate,
    formatLongDate: (date) => longDate.format(date),
    formatDayAndMonth: (date) => dayAndMonth.format(date),
    formatRelativeDay,
    formatDeadline: (deadline, now) =>
      appendClockTime(formatRelativeDay(new Date(deadline.dueAt), now), deadline),
    formatDeadlineByWeekday: (deadline, now) =>
      appendClockTime(formatWeekdayOrDate(new Date(deadline.dueAt), now), deadline),
  };
}

const formatsBySettings = new WeakMap<LocaleSettings, DateFormats>();

/** Cached per `settings` object, because creating an `Intl.DateTimeFormat` is slow on Hermes. */
export function getDateFormats(settings: LocaleSettings): DateFormats {
  const formats = formatsBySettings.get(settings) ?? createDateFormats(settings);
  formatsBySettings.set(settings, formats);
  return formats;
}

/** "Due tomorrow 17:00", "Overdue since yesterday", or "Overdue since 09:30" on the same day. */
export function describeDeadline(deadline: Deadline, formats: DateFormats, now: Date): string {
  const when = formats
    .formatDeadline(deadline, now)
    .replace(/^(Yesterday|Today|Tomorrow)/, (day) => day.toLowerCase());
  if (deadline.dueAt > now.getTime()) return `Due ${when}`;
  return `Overdue since ${when.replace(/^today /, '')}`;
}
