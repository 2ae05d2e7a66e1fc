import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { type DeadlineFields, resolveDeadline } from './deadlines';
import type { Item } from './records';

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
