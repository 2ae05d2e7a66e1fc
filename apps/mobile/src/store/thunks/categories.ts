import { buildDeletionPatch, editRecords, type RecordEdit } from './editRecords';
import type { CategoryFields } from '../../domain/categories';
import type { Category } from '../../domain/records';
import { selectCategories } from '../selectors/records';
import type { AppThunk } from '../types';

/** Adds a category after the others. */
export function createCategory(fields: CategoryFields): AppThunk<RecordEdit> {
  return (dispatch, getState, { createId }) => {
    const sortOrder = (selectCategories(getState()).at(-1)?.sortOrder ?? -1) + 1;
    const category = { ...fields, id: createId(), sortOrder };
    return dispatch(editRecords({ create: { categories: [category] } }));
  };
}

export function updateCategory(id: string, fields: CategoryFields): AppThunk<RecordEdit> {
  return editRecords({ update: { categories: [{ ...fields, id }] } });
}

/** Writes only the categories whose index changed. */
export function reorderCategories(orderedCategories: readonly Category[]): AppThunk<RecordEdit> {
  const patches = orderedCategories.flatMap(({ id, sortOrder }, index) =>
    sortOrder === index ? [] : [{ id, sortOrder: index }],
  );
  return editRecords({ update: { categories: patches } });
}

/** Its items keep their `categoryId`, which then reads as none, so Undo restores them too. */
export function deleteCategory(id: string): AppThunk<RecordEdit> {
  return editRecords({ update: { categories: [buildDeletionPatch(id)] } });
}
