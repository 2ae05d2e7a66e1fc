import { DEVICE_PREFIX, getOwnerPrefix, getSliceKey, SLICE_NAMES } from './layout';
import { migrateStorage } from './migrations';
import { parseJson, parseRecords } from './parseRecords';
import type { RecordStorage, StorageEntry } from '../../services/recordStorage';
import type { Services } from '../../services/services';
import type { Credentials } from '../../services/tokenStorage';
import type { SessionState } from '../slices/sessionSlice';
import type { RootState } from '../types';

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
