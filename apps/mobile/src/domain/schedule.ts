/** Edits of a deadline that keep the reminder and the "not before" date consistent with it. */
import { addDays } from 'date-fns/addDays';

import { type DayKey, toDayKey } from './calendar';
import { buildDeadlineFields, resolveDeadline } from './deadlines';
import type { Item } from './records';

export type Schedule = Pick<Item, 'deadline' | 'deadlineDate' | 'reminder' | 'postponedUntil'>;

function isPostponedUntilDeadline(schedule: Schedule): boolean {
  const deadline = resolveDeadline(schedule);
  return deadline !== null && schedule.postponedUntil === toDayKey(new Date(deadline.dueAt));
}

/**
 * Up to tomorrow, only a clock time marks an appointment: postponing in Today leaves the same two
 * dates on an ordinary task, which a later deadline must not take out of Pick.
 */
function isAppointment(schedule: Schedule, now: Date): boolean {
  const isAfterTomorrow = getActivePostponement(schedule, addDays(now, 1)) !== null;
  return isPostponedUntilDeadline(schedule) && (isAfterTomorrow || schedule.deadlineDate === null);
}

/** An appointment's "not before" date moves with its deadline. Any other stays, but never after it. */
function getPostponedUntil(schedule: Schedule, deadlineDay: DayKey, now: Date): DayKey | null {
  const { postponedUntil } = schedule;
  if (postponedUntil === null) return null;
  const day =
    isAppointment(schedule, now) || postponedUntil > deadlineDay ? deadlineDay : postponedUntil;
  return day > toDayKey(now) ? day : null;
}

/** A reminder needs a clock time, so a null `clockTime` turns it off. */
export function setDeadline(
  schedule: Schedule,
  day: DayKey,
  clockTime: string | null,
  now: Date,
): Schedule {
  return {
    ...buildDeadlineFields(day, clockTime),
    reminder: clockTime === null ? 'none' : schedule.reminder,
    postponedUntil: getPostponedUntil(schedule, day, now),
  };
}

export function clearDeadline(schedule: Schedule): Schedule {
  return {
    deadline: null,
    deadlineDate: null,
    reminder: 'none',
    postponedUntil: isPostponedUntilDeadline(schedule) ? null : schedule.postponedUntil,
  };
}

/** Returns `postponedUntil` while it still keeps the item out of Pick. */
export function getActivePostponement(
  { postponedUntil }: Pick<Item, 'postponedUntil'>,
  now: Date,
): DayKey | null {
  return postponedUntil !== null && postponedUntil > toDayKey(now) ? postponedUntil : null;
}
