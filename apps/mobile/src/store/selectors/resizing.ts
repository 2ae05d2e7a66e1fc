import { createSelector } from '@reduxjs/toolkit';

import { selectUsualGapMinutes } from './account';
import { selectOpenItems } from './records';
import { isReplaceableStep } from '../../domain/steps';
import type { RootState } from '../types';

/** The open items with an open generated step longer than the usual gap, highest priority first. */
export const selectItemsToResize = createSelector(
  [selectOpenItems, (state: RootState) => state.records.stepsByItemId, selectUsualGapMinutes],
  (items, stepsByItemId, gapMinutes) =>
    items
      .filter(({ id }) =>
        stepsByItemId.get(id)?.some((step) => isReplaceableStep(step) && step.minutes > gapMinutes),
      )
      .sort((first, second) => first.priority - second.priority),
);
