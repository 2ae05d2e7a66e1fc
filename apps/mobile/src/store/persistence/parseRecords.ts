import { isSliceKey, type StoredRecord } from './layout';
import {
  type Collection,
  COLLECTIONS,
  type EditableCollection,
  type RecordTypes,
} from '../../domain/records';
import { isNewer } from '../../domain/timestamps';
import type { StorageEntry } from '../../services/recordStorage';
import { buildRecordsState, type OutboxEntry, type RecordsState } from '../slices/recordsSlice';

interface StoredEdit extends Required<StoredRecord> {
  key: string;
  collection: EditableCollection;
}

interface ParsedRecords {
  records: RecordsState;
  /** Unpushed versions that a newer version has replaced, and values that cannot be parsed. */
  obsoleteKeys: string[];
  /** False where a value cannot be parsed. */
  isComplete: boolean;
}

type RecordMaps = { [Name in Collection]: Map<string, RecordTypes[Name]> };

export function parseJson<Value>(json: string | undefined): Partial<Value> | null {
  try {
    return JSON.parse(json ?? 'null') as Partial<Value> | null;
  } catch {
    return null;
  }
}

function compareNewestFirst(first: StoredEdit, second: StoredEdit): number {
  return Date.parse(second.record.updatedAt) - Date.parse(first.record.updatedAt);
}

/** Takes the newest stored version of each of the owner's records, and the server's in a tie. */
export function parseRecords(entries: readonly StorageEntry[], ownerPrefix: string): ParsedRecords {
  const maps = new Map(
    COLLECTIONS.map((name) => [name as string, new Map<string, RecordTypes[Collection]>()]),
  );
  const edits: StoredEdit[] = [];
  const obsoleteKeys: string[] = [];
  for (const [key, json] of entries) {
    if (isSliceKey(key) || !key.startsWith(ownerPrefix)) continue;
    const collection = key.slice(ownerPrefix.length, key.indexOf('/', ownerPrefix.length));
    const recordMap = maps.get(collection);
    if (!recordMap) continue;
    const { record, earlierStamps } = parseJson<StoredRecord>(json) ?? {};
    if (!record) obsoleteKeys.push(key);
    else if (!earlierStamps) recordMap.set(record.id, record);
    else edits.push({ key, collection: collection as EditableCollection, record, earlierStamps });
  }
  const isComplete = obsoleteKeys.length === 0;

  const outbox = new Map<string, OutboxEntry>();
  for (const { key, collection, record, earlierStamps } of edits.sort(compareNewestFirst)) {
    const otherVersion = maps.get(collection)?.get(record.id);
    if (otherVersion && !isNewer(record, otherVersion)) {
      obsoleteKeys.push(key);
      continue;
    }
    maps.get(collection)?.set(record.id, record);
    outbox.set(record.id, { collection, earlierStamps, isRejected: false });
  }
  const records = buildRecordsState({ ...(Object.fromEntries(maps) as RecordMaps), outbox });
  return { records, obsoleteKeys, isComplete };
}
