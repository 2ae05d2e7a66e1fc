import { isAnyOf } from '@reduxjs/toolkit';

import { getNextMorningTime } from '../../domain/plan';
import { hasActivePro } from '../../domain/usage';
import { appForegrounded, morningTimeReached, pullFinished, storeLoaded } from '../lifecycle';
import { fetchPlanIfDue } from '../thunks/plan';
import type { AppStartListening } from '../types';

/** Timers are suspended in the background, so the timeout is also set again on foreground. */
const isTimeoutTrigger = isAnyOf(storeLoaded, appForegrounded, morningTimeReached);

/**
 * Asks for a due plan after each pull. Launch, foreground, reconnect, a purchase and the morning
 * time all start a sync, and by its end a plan that another device asked for has arrived.
 */
export function watchMorningPlan(startListening: AppStartListening): void {
  startListening({
    actionCreator: pullFinished,
    effect: (_action, { dispatch }) => dispatch(fetchPlanIfDue()),
  });

  let timeout: ReturnType<typeof setTimeout> | undefined;
  startListening({
    predicate: (action, { account }, { account: previousAccount }) =>
      isTimeoutTrigger(action) ||
      account.entitlement !== previousAccount.entitlement ||
      account.settings.morningPlanTime !== previousAccount.settings.morningPlanTime,
    effect: (_action, { dispatch, getState }) => {
      clearTimeout(timeout);
      const { entitlement, settings } = getState().account;
      const now = new Date();
      if (!hasActivePro(entitlement, now)) return;
      const delayMs = getNextMorningTime(now, settings.morningPlanTime).getTime() - now.getTime();
      timeout = setTimeout(() => dispatch(morningTimeReached()), delayMs);
    },
  });
}
