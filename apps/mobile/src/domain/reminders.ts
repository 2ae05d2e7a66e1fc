import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import type { DateFormats } from './dateFormats';
import { type Deadline, type DeadlineFields, resolveDeadline } from './deadlines';
import type { Item } from './records';

/** iOS holds at most 64 notifications for an app, and the timer needs one. */
export const MAX_SCHEDULED_REMINDER_COUNT = 60;

/** Stands in place of an item's id for the notification at the timer's end. */
export const TIMER_REMINDER_ID = 'timer';

export interface ReminderText {
  title: string;
  body: string;
}

export interface ScheduledReminder extends ReminderText {
  itemId: string;
  at: Date;
}

export interface ItemReminder {
  item: Item;
  deadline: Deadline;
  at: Date;
}

export type ReminderFields = DeadlineFields & Pick<Item, 'reminder'>;

/** When the reminder is due, past or not. "1 day before" keeps the clock time across DST. */
export function getReminderTime(fields: ReminderFields): Date | null {
  const deadline = resolveDeadline(fields);
  if (!deadline) return null;
  switch (fields.reminder) {
    case 'none':
      return null;
    case 'at':
      return new Date(deadline.dueAt);
    case '1h':
      return subHours(deadline.dueAt, 1);
    case '1d':
      return subDays(deadline.dueAt, 1);
  }
}

/** The reminders of `openItems`, past ones included, soonest first. */
export function listReminders(openItems: readonly Item[]): ItemReminder[] {
  return openItems
    .filter((item) => item.reminder !== 'none')
    .flatMap((item) => {
      const deadline = resolveDeadline(item);
      const at = getReminderTime(item);
      return deadline && at ? [{ item, deadline, at }] : [];
    })
    .sort((first, second) => first.at.getTime() - second.at.getTime());
}

/** Words the notification as it should read at the moment that it is shown. */
export function toScheduledReminder(
  { item, deadline, at }: ItemReminder,
  formats: DateFormats,
): ScheduledReminder {
  const dueDate = new Date(deadline.dueAt);
  const dayText = formats.formatRelativeDay(dueDate, at).toLowerCase();
  const timeText = deadline.hasClockTime ? ` at ${formats.formatTime(dueDate)}` : '';
  const body = item.reminder === 'at' ? 'Due now' : `Due ${dayText}${timeText}`;
  return { itemId: item.id, at, title: item.title, body };
}

export function isSameReminder(first: ScheduledReminder, second: ScheduledReminder): boolean {
  return (
    first.itemId === second.itemId &&
    first.at.getTime() === second.at.getTime() &&
    first.title === second.title &&
    first.body === second.body
  );
}
