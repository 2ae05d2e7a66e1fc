import { createSelector } from '@reduxjs/toolkit';

import { getLiveRecord, type Item } from '../../domain/records';
import type { Timer } from '../../domain/timer';
import type { RootState } from '../types';
import { selectItem } from './records';

export interface ActiveTimer {
  timer: Timer;
  item: Item;
  /** The step's text, or the item's title where the item is its own step. */
  text: string;
}

/** Null when no timer runs, or when its item or step was finished or deleted in the meantime. */
export const selectActiveTimer = createSelector(
  [
    (state: RootState) => state.timer.current,
    (state: RootState) => selectItem(state, state.timer.current?.itemId),
    (state: RootState) => getLiveRecord(state.records.steps, state.timer.current?.stepId),
  ],
  (timer, item, step): ActiveTimer | null => {
    if (!timer || item?.status !== 'open') return null;
    if (timer.stepId !== null && (!step || step.done)) return null;
    return { timer, item, text: step?.text ?? item.title };
  },
);
