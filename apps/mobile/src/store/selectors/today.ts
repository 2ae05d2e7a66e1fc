import { createSelector } from '@reduxjs/toolkit';

import { selectPlanBlocks } from './plan';
import { selectOpenItems } from './records';
import { groupToday } from '../../domain/today';
import type { RootState } from '../types';

export const selectTodayGroups = createSelector(
  [selectOpenItems, selectPlanBlocks, (_state: RootState, now: Date) => now],
  (openItems, planBlocks, now) => {
    const plannedItems = planBlocks
      .filter(({ status }) => status === 'open')
      .map(({ item }) => item);
    return groupToday(openItems, plannedItems, now);
  },
);
