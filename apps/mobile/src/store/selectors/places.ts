import { createSelector } from '@reduxjs/toolkit';

import { selectCategories, selectOpenItems } from './records';
import { getLiveRecord, type Item } from '../../domain/records';
import type { RootState } from '../types';

/** Undefined stands for a place that is not saved yet. */
function getPlaceId(_state: RootState, placeId: string | undefined): string | undefined {
  return placeId;
}

export const selectPlaceItemIds = createSelector([selectOpenItems, getPlaceId], (items, placeId) =>
  items.filter((item) => item.placeId === placeId).map(({ id }) => id),
);

/** The open items of the place, then those with no place in the order of their categories. */
export const selectPlaceableItems = createSelector(
  [selectOpenItems, selectCategories, (state: RootState) => state.records.places, getPlaceId],
  (items, categories, places, placeId) => {
    const categoryIndexes = new Map<string | null, number>(
      categories.map(({ id }, index) => [id, index]),
    );
    const getCategoryIndex = ({ categoryId }: Item): number =>
      categoryIndexes.get(categoryId) ?? categories.length;
    const unplacedItems = items
      .filter((item) => !getLiveRecord(places, item.placeId))
      .sort((first, second) => getCategoryIndex(first) - getCategoryIndex(second));
    return [...items.filter((item) => item.placeId === placeId), ...unplacedItems];
  },
);
