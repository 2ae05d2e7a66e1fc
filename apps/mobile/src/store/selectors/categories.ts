import { createSelector } from '@reduxjs/toolkit';

import { selectOpenItems } from './records';

export const selectOpenCountByCategoryId = createSelector([selectOpenItems], (items) => {
  const counts = new Map<string, number>();
  for (const { categoryId } of items) {
    if (categoryId !== null) counts.set(categoryId, (counts.get(categoryId) ?? 0) + 1);
  }
  return counts;
});
