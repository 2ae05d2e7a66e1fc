import type { Category } from './records';
import { EPOCH } from './timestamps';
import { CategorySchema } from '../api/generated/schemas.gen';

/** The categories of a new account, exactly as the server stores them: older than any edit. */
export const DEFAULT_CATEGORIES: readonly Category[] = CategorySchema['x-defaults'].map(
  (category, sortOrder) => ({
    ...category,
    sortOrder,
    createdAt: EPOCH,
    updatedAt: EPOCH,
    deletedAt: null,
  }),
);
