import { createSelector } from '@reduxjs/toolkit';

import { selectOpenItems } from './records';
import { toDayKey } from '../../domain/calendar';
import { getLiveRecord, getLiveRecords, type Item } from '../../domain/records';
import { groupToday } from '../../domain/today';
import type { RootState } from '../types';

const selectNow = (_state: RootState, now: Date): Date => now;

/** The items of today's unfinished plan entries, in the plan's order. */
const selectPlannedItems = createSelector(
  [(state: RootState) => state.records, selectNow],
  ({ dailyPlans, items, steps }, now): Item[] => {
    const plan = getLiveRecords(dailyPlans).find(({ date }) => date === toDayKey(now));
    return (plan?.entries ?? []).flatMap(({ itemId, stepId }) => {
      const item = getLiveRecord(items, itemId);
      return item?.status === 'open' && !getLiveRecord(steps, stepId)?.done ? [item] : [];
    });
  },
);

export const selectTodayGroups = createSelector(
  [selectOpenItems, selectPlannedItems, selectNow],
  groupToday,
);
