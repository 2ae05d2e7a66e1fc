import { createSelector } from '@reduxjs/toolkit';

import { selectOpenItems } from './records';
import { selectActiveTimer } from './timer';
import { listReminders, type ScheduledReminder, TIMER_REMINDER_ID } from '../../domain/reminders';
import { getTimerEnd } from '../../domain/timer';

export const selectItemReminders = createSelector([selectOpenItems], listReminders);

/** Null while no timer runs. */
export const selectTimerReminder = createSelector(
  [selectActiveTimer],
  (active): ScheduledReminder | null => {
    const endAt = active && getTimerEnd(active.timer);
    if (!active || endAt === null) return null;
    return {
      itemId: TIMER_REMINDER_ID,
      at: new Date(endAt),
      title: 'Time’s up',
      body: active.text,
    };
  },
);
