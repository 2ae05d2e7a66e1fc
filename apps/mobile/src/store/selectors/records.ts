import { createSelector } from '@reduxjs/toolkit';

import {
  type Category,
  getLiveRecord,
  getLiveRecords,
  type Item,
  type NextStep,
  type Place,
} from '../../domain/records';
import type { RootState } from '../types';

const NO_STEPS: readonly NextStep[] = [];

type OptionalId = string | null | undefined;

export function selectItem(state: RootState, itemId: OptionalId): Item | undefined {
  return getLiveRecord(state.records.items, itemId);
}

export function selectCategory(state: RootState, categoryId: OptionalId): Category | undefined {
  return getLiveRecord(state.records.categories, categoryId);
}

export function selectPlace(state: RootState, placeId: OptionalId): Place | undefined {
  return getLiveRecord(state.records.places, placeId);
}

export function selectSteps(state: RootState, itemId: string): readonly NextStep[] {
  return state.records.stepsByItemId.get(itemId) ?? NO_STEPS;
}

export const selectItems = createSelector([(state: RootState) => state.records.items], (items) =>
  getLiveRecords(items),
);

export const selectOpenItems = createSelector([selectItems], (items) =>
  items.filter((item) => item.status === 'open'),
);

export const selectCategories = createSelector(
  [(state: RootState) => state.records.categories],
  (categories) =>
    getLiveRecords(categories).sort(
      (first, second) => first.sortOrder - second.sortOrder || first.id.localeCompare(second.id),
    ),
);

export const selectPlaces = createSelector([(state: RootState) => state.records.places], (places) =>
  getLiveRecords(places).sort((first, second) => first.name.localeCompare(second.name)),
);
