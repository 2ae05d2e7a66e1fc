import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { type DayKey, toDayKey, toLocalDate } from './calendar';
import type { Item } from './records';

export const SOON_DAY_COUNT = 3;

export type DeadlineFields = Pick<Item, 'deadline' | 'deadlineDate'>;

export interface Deadline {
  /** Milliseconds since the epoch. For a deadline with no clock time, the end of its day. */
  dueAt: number;
  hasClockTime: boolean;
}

export type Urgency = 'overdue' | 'today' | 'soon' | 'none';

function getEndOfDay(dayKey: DayKey): number {
  // This runs for every dated item in a pass, so it avoids a general date parser.
  const year = Number(dayKey.slice(0, 4));
  const monthIndex = Number(dayKey.slice(5, 7)) - 1;
  return new Date(year, monthIndex, Number(dayKey.slice(8)) + 1).getTime() - 1;
}

/** `deadlineDate` decides where it is set, so that Friday stays Friday in every timezone. */
export function resolveDeadline({ deadline, deadlineDate }: DeadlineFields): Deadline | null {
  if (deadlineDate) return { dueAt: getEndOfDay(deadlineDate), hasClockTime: false };
  return deadline ? { dueAt: Date.parse(deadline), hasClockTime: true } : null;
}

/** Returns the fields for a deadline on `dayKey`, at `clockTime` ("HH:mm") or with no time. */
export function buildDeadlineFields(dayKey: DayKey, clockTime: string | null): DeadlineFields {
  return {
    deadline: toLocalDate(dayKey, clockTime ?? '23:59').toISOString(),
    deadlineDate: clockTime ? null : dayKey,
  };
}

/** The day boundaries that urgency depends on, computed once for a pass over many items. */
export interface UrgencyBounds {
  now: number;
  today: DayKey;
  tomorrowStart: number;
  soonEnd: number;
}

export function getUrgencyBounds(now: Date): UrgencyBounds {
  const todayStart = startOfDay(now);
  return {
    now: now.getTime(),
    today: toDayKey(now),
    tomorrowStart: addDays(todayStart, 1).getTime(),
    soonEnd: addDays(todayStart, SOON_DAY_COUNT + 1).getTime(),
  };
}

export function getUrgency(deadline: Deadline | null, bounds: UrgencyBounds): Urgency {
  if (!deadline || deadline.dueAt >= bounds.soonEnd) return 'none';
  if (deadline.dueAt <= bounds.now) return 'overdue';
  return deadline.dueAt < bounds.tomorrowStart ? 'today' : 'soon';
}

export function isDue(urgency: Urgency): boolean {
  return urgency === 'overdue' || urgency === 'today';
}
