import { createSelector } from '@reduxjs/toolkit';

import { getAllowances } from '../../domain/usage';
import type { RootState } from '../types';

export function selectUsualGapMinutes(state: RootState): number {
  return state.account.settings.usualGapMinutes;
}

export const selectAllowances = createSelector(
  [
    (state: RootState) => state.account.usage,
    (state: RootState) => state.account.entitlement,
    (state: RootState) => state.records.pickEvents,
    (_state: RootState, now: Date) => now,
  ],
  (usage, entitlement, pickEvents, now) =>
    getAllowances(usage, entitlement, pickEvents.values(), now),
);
