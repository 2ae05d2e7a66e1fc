import {
  DEVICE_PREFIX,
  getOwnerPrefix,
  getSliceKey,
  SLICE_NAMES,
  type StoredRecord,
} from './layout';
import { migrateStorage } from './migrations';
import { type Collection, COLLECTIONS, type EditableCollection } from '../../domain/records';
import { isNewer } from '../../domain/timestamps';
import type { RecordStorage, StorageEntry } from '../../services/recordStorage';
import type { Services } from '../../services/services';
import type { Credentials } from '../../services/tokenStorage';
import { buildRecordsState, type OutboxEntry, type RecordsState } from '../slices/recordsSlice';
import type { SessionState } from '../slices/sessionSlice';
import { groupByCollection } from '../sync/batches';
import type { RootState } from '../types';

interface RecordVersion extends StoredRecord {
  key: string;
  collection: Collection;
}

interface ParsedRecords {
  records: RecordsState;
  /** Unpushed versions that a newer version has replaced, and values that cannot be parsed. */
  obsoleteKeys: string[];
  isComplete: boolean;
}

function parseJson<Value>(json: string | undefined): Partial<Value> | null {
  try {
    return JSON.parse(json ?? 'null') as Partial<Value> | null;
  } catch {
    return null;
  }
}

/** In a tie the server's version wins. */
function isPreferred(first: StoredRecord, second: StoredRecord): boolean {
  if (first.earlierStamps === undefined) return !isNewer(second.record, first.record);
  return isNewer(first.record, second.record);
}

function parseRecords(entries: StorageEntry[]): ParsedRecords {
  const versionById = new Map<string, RecordVersion>();
  const obsoleteKeys: string[] = [];
  let isComplete = true;
  for (const [key, json] of entries) {
    const collection = key.split('/', 2)[1] as Collection;
    if (!COLLECTIONS.includes(collection)) continue;
    const { record, earlierStamps } = parseJson<StoredRecord>(json) ?? {};
    if (!record) {
      obsoleteKeys.push(key);
      isComplete = false;
      continue;
    }
    // A sort result shares its id with its capture.
    const id = collection + record.id;
    const version = { key, collection, record, earlierStamps };
    const other = versionById.get(id);
    const [winner, loser] =
      other && isPreferred(other, version) ? [other, version] : [version, other];
    versionById.set(id, winner);
    if (loser?.earlierStamps !== undefined) obsoleteKeys.push(loser.key);
  }

  const outbox = new Map<string, OutboxEntry>();
  for (const { collection, record, earlierStamps } of versionById.values()) {
    if (earlierStamps === undefined) continue;
    const editedCollection = collection as EditableCollection;
    outbox.set(record.id, { collection: editedCollection, earlierStamps, isRejected: false });
  }
  const records = buildRecordsState(groupByCollection(versionById.values()), outbox);
  return { records, obsoleteKeys, isComplete };
}

function restoreSession(
  stored: Partial<SessionState> | null,
  credentials: Credentials | null,
): SessionState {
  if (!stored?.phase) {
    // The keychain outlives the app's other storage.
    const ownerId = credentials?.userId ?? null;
    return { phase: credentials ? 'ready' : 'welcome', ownerId, credentials, endReason: null };
  }
  const { phase, ownerId = null, endReason = null } = stored;
  if (ownerId === null) return { phase, ownerId, credentials: null, endReason };
  if (ownerId === credentials?.userId) return { phase, ownerId, credentials, endReason };
  return { phase: 'welcome', ownerId, credentials: null, endReason: 'tokenRefused' };
}

/** Storage that cannot be read counts as empty: the records then come from the server again. */
function readEntriesOrNone(storage: RecordStorage, keyPrefix: string): Promise<StorageEntry[]> {
  return storage.readEntries(keyPrefix).catch(() => []);
}

/** Returns the stored state, with `initialState`'s values wherever storage has none. */
export async function readState(
  { recordStorage, tokenStorage }: Services,
  initialState: RootState,
): Promise<{ state: RootState; obsoleteKeys: string[] }> {
  await migrateStorage(recordStorage).catch(() => {});
  const [credentials, deviceEntries] = await Promise.all([
    tokenStorage.readCredentials().catch(() => null),
    readEntriesOrNone(recordStorage, DEVICE_PREFIX),
  ]);
  const sessionJson = new Map(deviceEntries).get(getSliceKey(DEVICE_PREFIX, 'session'));
  const session = restoreSession(parseJson(sessionJson), credentials);
  const ownerPrefix = getOwnerPrefix(session.ownerId);
  const entries = [...deviceEntries, ...(await readEntriesOrNone(recordStorage, ownerPrefix))];

  let state = initialState;
  for (const name of SLICE_NAMES) {
    const sliceKey = getSliceKey(ownerPrefix, name);
    const fields = parseJson<object>(entries.find(([key]) => key === sliceKey)?.[1]);
    if (fields) state = { ...state, [name]: { ...state[name], ...fields } };
  }
  const { records, obsoleteKeys, isComplete } = parseRecords(entries);
  const sync = isComplete ? state.sync : { ...state.sync, cursor: null };
  return { state: { ...state, session, records, sync }, obsoleteKeys };
}
