import {
  getOwnerPrefix,
  getRecordKey,
  getSliceKey,
  SLICE_NAMES,
  type StoredRecord,
} from './layout';
import { PERSISTED_SLICES, type SliceName } from './persistedSlices';
import { type Collection, COLLECTIONS } from '../../domain/records';
import type { StorageEntry } from '../../services/recordStorage';
import { getOutboxEntry, type RecordsState } from '../slices/recordsSlice';
import type { RootState } from '../types';

export interface StorageChanges {
  entries: StorageEntry[];
  removedKeys: string[];
}

function serializeSlice(state: RootState, name: SliceName): string {
  const fields: readonly string[] | undefined = PERSISTED_SLICES[name]?.fields;
  if (!fields) return JSON.stringify(state[name]);
  const storedFields = Object.entries(state[name]).filter(([field]) => fields.includes(field));
  return JSON.stringify(Object.fromEntries(storedFields));
}

function hasSliceChanged(previous: RootState, next: RootState, name: SliceName): boolean {
  if (previous[name] === next[name]) return false;
  return serializeSlice(previous, name) !== serializeSlice(next, name);
}

function findChangedIds(
  previous: ReadonlyMap<string, unknown> | undefined,
  next: ReadonlyMap<string, unknown>,
): string[] {
  if (previous === next) return [];
  const ids: string[] = [];
  next.forEach((value, id) => previous?.get(id) !== value && ids.push(id));
  previous?.forEach((_value, id) => !next.has(id) && ids.push(id));
  return ids;
}

function getStoredRecord(
  records: RecordsState | undefined,
  collection: Collection,
  id: string,
): StoredRecord | undefined {
  const record = records?.[collection].get(id);
  if (!records || !record) return undefined;
  return { record, earlierStamps: getOutboxEntry(records, collection, id)?.earlierStamps };
}

function diffRecords(
  previous: RecordsState | undefined,
  next: RecordsState,
  ownerPrefix: string,
): StorageChanges {
  const changes: StorageChanges = { entries: [], removedKeys: [] };
  const requeuedIds = findChangedIds(previous?.outbox, next.outbox);
  for (const collection of COLLECTIONS) {
    const changedIds = findChangedIds(previous?.[collection], next[collection]);
    for (const id of new Set([...changedIds, ...requeuedIds])) {
      const before = getStoredRecord(previous, collection, id);
      const after = getStoredRecord(next, collection, id);
      const keyAfter = after && getRecordKey(ownerPrefix, collection, after);
      if (keyAfter) changes.entries.push([keyAfter, JSON.stringify(after)]);
      if (!before) continue;

      const keyBefore = getRecordKey(ownerPrefix, collection, before);
      const wasUnpushed = before.earlierStamps !== undefined;
      if (wasUnpushed && keyBefore !== keyAfter) changes.removedKeys.push(keyBefore);
      if (!after) {
        changes.removedKeys.push(getRecordKey(ownerPrefix, collection, { record: before.record }));
      }
    }
  }
  return changes;
}

/** Returns the write that takes storage from `previous` to `next`. Null stands for empty storage. */
export function diffState(previous: RootState | null, next: RootState): StorageChanges {
  const ownerPrefix = getOwnerPrefix(next.session.ownerId);
  const changes = diffRecords(previous?.records, next.records, ownerPrefix);
  for (const name of SLICE_NAMES) {
    if (previous && !hasSliceChanged(previous, next, name)) continue;
    changes.entries.push([getSliceKey(ownerPrefix, name), serializeSlice(next, name)]);
  }
  return changes;
}
