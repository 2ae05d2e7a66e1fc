/** What the Today screen lists, and how it moves an item to another day. */
import { addDays } from 'date-fns/addDays';

import { toClockTime, toDayKey, toLocalDate } from './calendar';
import { getUrgency, getUrgencyBounds, resolveDeadline } from './deadlines';
import type { Item } from './records';
import { getActivePostponement, type Schedule, setDeadline } from './schedule';

/** Item ids. No id is in two groups. */
export interface TodayGroups {
  overdue: string[];
  today: string[];
  soon: string[];
  planned: string[];
}

interface DatedItem {
  item: Item;
  dueAt: number;
}

function listIdsByDeadline(datedItems: DatedItem[]): string[] {
  return datedItems
    .sort(
      (first, second) =>
        first.dueAt - second.dueAt ||
        first.item.priority - second.item.priority ||
        (first.item.id < second.item.id ? -1 : 1),
    )
    .map(({ item }) => item.id);
}

/** `plannedItems` are those of the plan's open blocks, in its order. */
export function groupToday(
  openItems: readonly Item[],
  plannedItems: readonly Item[],
  now: Date,
): TodayGroups {
  const bounds = getUrgencyBounds(now);
  const dated: Record<'overdue' | 'today' | 'soon', DatedItem[]> = {
    overdue: [],
    today: [],
    soon: [],
  };
  for (const item of openItems) {
    const deadline = resolveDeadline(item);
    const urgency = getUrgency(deadline, bounds);
    if (deadline && urgency !== 'none') dated[urgency].push({ item, dueAt: deadline.dueAt });
  }
  const plannedIds = plannedItems
    .filter((item) => getUrgency(resolveDeadline(item), bounds) === 'none')
    .map(({ id }) => id);
  return {
    overdue: listIdsByDeadline(dated.overdue),
    today: listIdsByDeadline(dated.today),
    soon: listIdsByDeadline(dated.soon),
    planned: plannedIds,
  };
}

/**
 * Moves any deadline one day on (an overdue one to tomorrow) at the same clock time, and keeps the
 * item out of Pick until tomorrow at the earliest.
 */
export function postponeByOneDay(schedule: Schedule, now: Date): Partial<Schedule> {
  const tomorrow = toDayKey(addDays(now, 1));
  const deadline = resolveDeadline(schedule);
  if (!deadline) return { postponedUntil: getActivePostponement(schedule, now) ?? tomorrow };

  const day = toDayKey(addDays(Math.max(deadline.dueAt, now.getTime()), 1));
  const clockTime = deadline.hasClockTime ? toClockTime(new Date(deadline.dueAt)) : null;
  const moved = setDeadline(schedule, day, clockTime, now);
  return { ...moved, postponedUntil: moved.postponedUntil ?? tomorrow };
}

/** A clock time that has passed today is dropped, or the item would be overdue again. */
export function moveToToday(schedule: Schedule, now: Date): Schedule {
  const today = toDayKey(now);
  const deadline = resolveDeadline(schedule);
  const clockTime = deadline?.hasClockTime ? toClockTime(new Date(deadline.dueAt)) : null;
  const isTimeAhead = clockTime !== null && toLocalDate(today, clockTime) > now;
  return setDeadline(schedule, today, isTimeAhead ? clockTime : null, now);
}
