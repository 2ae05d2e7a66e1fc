import { isAnyOf } from '@reduxjs/toolkit';

import { appForegrounded, storeLoaded, userDataCleared } from '../lifecycle';
import { selectTimerReminder } from '../selectors/reminders';
import { TaskQueue } from '../sync/taskQueue';
import { reconcileReminders } from '../thunks/notifications';
import type { AppStartListening, RootState } from '../types';

const isActivation = isAnyOf(storeLoaded, appForegrounded);

function affectsReminders(state: RootState, previous: RootState): boolean {
  return (
    state.records.items !== previous.records.items ||
    state.session.phase !== previous.session.phase ||
    state.notifications.permission !== previous.notifications.permission ||
    selectTimerReminder(state) !== selectTimerReminder(previous)
  );
}

/** Derives the scheduled notifications from the state after every change, local or pulled. */
export function watchReminders(startListening: AppStartListening): void {
  const queue = new TaskQueue();
  startListening({
    matcher: isActivation,
    effect: (_action, { dispatch }) =>
      queue.enqueue(() => dispatch(reconcileReminders({ shouldRenew: true }))),
  });
  startListening({
    predicate: (action, state, previous) =>
      !isActivation(action) && affectsReminders(state, previous),
    effect: (_action, { dispatch }) =>
      queue.enqueueShared(() => dispatch(reconcileReminders({ shouldRenew: false }))),
  });
  startListening({
    actionCreator: userDataCleared,
    effect: (_action, { extra }) => extra.notifier.dismissShownReminders(),
  });
}
