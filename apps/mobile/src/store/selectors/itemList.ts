import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectItems } from './records';
import { filterItems, type ItemFilter, sortItems } from '../../domain/itemList';
import { compareCreation } from '../../domain/timestamps';
import type { RootState } from '../types';

/** Keeps only the latest result: the default cache would keep one for every query and day. */
const LATEST_ONLY = { memoize: lruMemoize, argsMemoize: lruMemoize };

const selectSortedItems = createSelector(
  [selectItems, (_state: RootState, _filter: ItemFilter, soonEnd: number) => soonEnd],
  (items, soonEnd) => sortItems(items, soonEnd),
  LATEST_ONLY,
);

export const selectListedItemIds = createSelector(
  [
    selectSortedItems,
    (_state: RootState, filter: ItemFilter) => filter,
    (state: RootState) => state.records.stepsByItemId,
    (state: RootState) => state.records.categories,
  ],
  (items, filter, stepsByItemId, categories) =>
    filterItems(items, filter, stepsByItemId, categories).map(({ id }) => id),
  LATEST_ONLY,
);

/** Oldest first, so that a row stays where it is when it is ticked. */
export const selectChildren = createSelector(
  [selectItems, (_state: RootState, parentId: string) => parentId],
  (items, parentId) =>
    items
      .filter((item) => item.parentId === parentId && item.id !== parentId)
      .sort(compareCreation),
);
