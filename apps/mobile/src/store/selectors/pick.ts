import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { type PickInputs, rankItems } from '../../domain/pick/ranking';
import { getFirstOpenStep } from '../../domain/steps';
import { getCurrentSession, type PickSession } from '../slices/pickSlice';
import type { RootState } from '../types';
import { selectUsualGapMinutes } from './account';

export function selectPickSession(state: RootState, now: Date): PickSession {
  return getCurrentSession(state.pick.session, now.getTime());
}

/** The screen and its inputs sheet each hold a ranking. */
const RANKING_CACHE_SIZE = 2;

export const selectRanking = createSelector(
  [
    (state: RootState) => state.records.items,
    (state: RootState) => state.records.stepsByItemId,
    (state: RootState) => state.records.places,
    selectUsualGapMinutes,
    (state: RootState, now: Date) => selectPickSession(state, now).skippedItemIds,
    (state: RootState, now: Date) => selectPickSession(state, now).finishedItemIds,
    (_state: RootState, now: Date) => now.getTime(),
    (_state: RootState, _now: Date, inputs: PickInputs) => inputs.minutesAvailable,
    (_state: RootState, _now: Date, inputs: PickInputs) => inputs.energy,
    (_state: RootState, _now: Date, inputs: PickInputs) => inputs.placeId,
  ],
  (
    items,
    stepsByItemId,
    places,
    usualGapMinutes,
    skippedIds,
    finishedIds,
    now,
    minutesAvailable,
    energy,
    placeId,
  ) => {
    // Undoing the last step makes its item a candidate again.
    const steplessIds = finishedIds.filter((id) => !getFirstOpenStep(stepsByItemId.get(id)));
    return rankItems(
      { items, stepsByItemId, places },
      {
        minutesAvailable,
        energy,
        placeId,
        now: new Date(now),
        usualGapMinutes,
        skippedItemIds: [...skippedIds, ...steplessIds],
      },
    );
  },
  { memoize: lruMemoize, memoizeOptions: { maxSize: RANKING_CACHE_SIZE } },
);
