import {
  EDITABLE_COLLECTIONS,
  type EditableCollection,
  type RecordTypes,
  type Timestamps,
} from '../../domain/records';
import { createStamp } from '../../domain/timestamps';
import { selectIsSignedOut } from '../selectors/sync';
import { recordsEdited } from '../slices/recordsSlice';
import { getCorrectedTime } from '../sync/clock';
import type { AppThunk } from '../types';

export type NewRecord<Value> = Omit<Value, keyof Timestamps>;

/** The fields to change in the record with `id`. Setting `deletedAt` deletes it. */
export type RecordPatch<Value> = { id: string } & Partial<Omit<Value, 'createdAt' | 'updatedAt'>>;

export interface RecordEdit {
  create?: { [Name in EditableCollection]?: readonly NewRecord<RecordTypes[Name]>[] };
  update?: { [Name in EditableCollection]?: readonly RecordPatch<RecordTypes[Name]>[] };
}

type EditableRecord = RecordTypes[EditableCollection];

function getPreviousFields(record: EditableRecord, patch: object): object {
  return Object.fromEntries(Object.entries(record).filter(([field]) => field in patch));
}

/**
 * The only way in which the user's records change: stamps `edit` and applies it in one action.
 * A patch for an unknown id is ignored. Returns the edit that undoes this one.
 */
export function editRecords({ create = {}, update = {} }: RecordEdit): AppThunk<RecordEdit> {
  return (dispatch, getState) => {
    if (selectIsSignedOut(getState())) return {};

    const now = dispatch(getCorrectedTime());
    const timestamp = new Date(now).toISOString();

    const batch: Record<string, object[]> = {};
    const undoPatches: Record<string, object[]> = {};
    for (const collection of EDITABLE_COLLECTIONS) {
      const storedRecords = getState().records[collection];
      const records: object[] = [];
      const patches: object[] = [];
      const newRecords = create[collection] ?? [];
      for (const [index, record] of newRecords.entries()) {
        // One millisecond apart, so that records created together keep their order on every device.
        const createdAt = new Date(now - (newRecords.length - 1 - index)).toISOString();
        const updatedAt = createStamp(now, storedRecords.get(record.id)?.updatedAt);
        records.push({ ...record, createdAt, updatedAt, deletedAt: null });
        patches.push({ id: record.id, deletedAt: timestamp });
      }
      for (const patch of update[collection] ?? []) {
        const previous = storedRecords.get(patch.id);
        if (!previous) continue;
        const updatedAt = createStamp(now, previous.updatedAt);
        const deletion = patch.deletedAt ? { deletedAt: updatedAt } : {};
        records.push({ ...previous, ...patch, ...deletion, updatedAt });
        patches.push(getPreviousFields(previous, patch));
      }
      if (records.length === 0) continue;
      batch[collection] = records;
      undoPatches[collection] = patches;
    }
    dispatch(recordsEdited(batch));
    return { update: undoPatches };
  };
}

export function buildDeletionPatch(id: string): { id: string; deletedAt: string } {
  return { id, deletedAt: new Date().toISOString() };
}
