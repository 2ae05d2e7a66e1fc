import { ItemSchema } from '../../api/generated/schemas.gen';
import { canHaveChildren } from '../../domain/hierarchy';
import { shortenToTitle } from '../../domain/itemFields';
import type { Item, NextStep } from '../../domain/records';
import { selectChildren } from '../selectors/itemList';
import type { AppThunk } from '../types';
import {
  buildDeletionPatch,
  editRecords,
  type NewRecord,
  type RecordEdit,
  type RecordPatch,
} from './editRecords';

type NewItemFields = Pick<Item, 'id' | 'title'> & Partial<NewRecord<Item>>;

export function buildNewItem(fields: NewItemFields): NewRecord<Item> {
  return {
    captureId: null,
    kind: 'task',
    notes: null,
    categoryId: null,
    priority: ItemSchema.properties.priority.default,
    estimatedMinutes: null,
    energy: ItemSchema.properties.energy.default,
    placeId: null,
    parentId: null,
    deadline: null,
    deadlineDate: null,
    reminder: 'none',
    status: 'open',
    postponedUntil: null,
    ...fields,
  };
}

export function createItem(fields: NewItemFields): AppThunk<RecordEdit> {
  return editRecords({ create: { items: [buildNewItem(fields)] } });
}

export function updateItem(patch: RecordPatch<Item>): AppThunk<RecordEdit> {
  return editRecords({ update: { items: [patch] } });
}

export function setStepDone(stepId: string, done: boolean): AppThunk<RecordEdit> {
  return editRecords({ update: { steps: [{ id: stepId, done }] } });
}

/** Deletes the item and unlinks its children. Its steps stay with it, for Undo, until the purge. */
export function deleteItem(itemId: string): AppThunk<RecordEdit> {
  return (dispatch, getState) => {
    const unlinkPatches = selectChildren(getState(), itemId).map(({ id }) => ({
      id,
      parentId: null,
    }));
    return dispatch(
      editRecords({ update: { items: [buildDeletionPatch(itemId), ...unlinkPatches] } }),
    );
  };
}

/** Replaces `step` of a goal or an idea with a task of its own, which Pick can offer. */
export function convertStepToTask(item: Item, step: NextStep): AppThunk<RecordEdit> {
  return (dispatch, _getState, { createId }) => {
    const title = shortenToTitle(step.text);
    const task = buildNewItem({
      id: createId(),
      title,
      notes: title === step.text ? null : step.text,
      estimatedMinutes: step.minutes,
      categoryId: item.categoryId,
      priority: item.priority,
      energy: item.energy,
      placeId: item.placeId,
      parentId: canHaveChildren(item.kind) ? item.id : item.parentId,
    });
    return dispatch(
      editRecords({ create: { items: [task] }, update: { steps: [buildDeletionPatch(step.id)] } }),
    );
  };
}
