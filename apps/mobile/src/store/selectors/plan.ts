import { createSelector } from '@reduxjs/toolkit';

import { selectOpenItems } from './records';
import { selectSyncStatus } from './sync';
import { toDayKey } from '../../domain/calendar';
import { getMorningTime, getPlanBlocks, isPlannable, type PlanBlock } from '../../domain/plan';
import { type DailyPlan, isLive } from '../../domain/records';
import { hasActivePro } from '../../domain/usage';
import type { RootState } from '../types';

/** What the Plan tab shows. */
export type PlanPhase =
  | 'needsPro'
  | 'ready'
  | 'generating'
  | 'failed'
  | 'offline'
  | 'serverUnreachable'
  | 'beforeMorning'
  | 'dayNearlyOver'
  | 'nothingToPlan';

/** Undefined without Pro, though the record stays. */
export function selectTodaysPlan(state: RootState, now: Date): DailyPlan | undefined {
  if (!hasActivePro(state.account.entitlement, now)) return undefined;
  const today = toDayKey(now);
  return [...state.records.dailyPlans.values()].find((plan) => plan.date === today && isLive(plan));
}

export const selectPlanBlocks = createSelector(
  [
    selectTodaysPlan,
    (state: RootState) => state.records.items,
    (state: RootState) => state.records.stepsByItemId,
    (_state: RootState, now: Date) => now,
  ],
  (plan, items, stepsByItemId, now): PlanBlock[] =>
    plan ? getPlanBlocks(plan, items, stepsByItemId, now) : [],
);

function selectPlannableItemCount(state: RootState, now: Date): number {
  return selectOpenItems(state).filter((item) => isPlannable(item, now)).length;
}

export function selectPlanFailureMessage(state: RootState, now: Date): string | undefined {
  const { failure } = state.plan;
  return failure?.date === toDayKey(now) ? failure.message : undefined;
}

function selectIsBeforeMorning(state: RootState, now: Date): boolean {
  return now < getMorningTime(now, state.account.settings.morningPlanTime);
}

/** Whether the app should ask for today's plan by itself. An empty plan is asked for again. */
export function selectIsPlanDue(state: RootState, now: Date): boolean {
  if (!hasActivePro(state.account.entitlement, now)) return false;
  const plan = selectTodaysPlan(state, now);
  if (plan && (plan.entries.length > 0 || plan.isDayNearlyOver)) return false;
  if (selectIsBeforeMorning(state, now) || selectPlanFailureMessage(state, now)) return false;
  return selectPlannableItemCount(state, now) > 0;
}

export function selectPlanPhase(state: RootState, now: Date): PlanPhase {
  if (!hasActivePro(state.account.entitlement, now)) return 'needsPro';
  const plan = selectTodaysPlan(state, now);
  if (plan?.entries.length) return 'ready';
  if (state.plan.isRequesting) return 'generating';
  if (plan?.isDayNearlyOver) return 'dayNearlyOver';
  if (selectPlannableItemCount(state, now) === 0) return 'nothingToPlan';

  const syncStatus = selectSyncStatus(state);
  const hasFailed = selectPlanFailureMessage(state, now) !== undefined;
  if (selectIsBeforeMorning(state, now) && !hasFailed) return 'beforeMorning';
  if (syncStatus === 'offline') return 'offline';
  if (hasFailed) return 'failed';
  if (syncStatus === 'failed') return 'serverUnreachable';
  // Without a stored plan, the request follows the sync that is under way.
  return plan ? 'nothingToPlan' : 'generating';
}
