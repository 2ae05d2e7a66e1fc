import { DEVICE_PREFIX, getOwnerPrefix, getSliceKey, isSliceKey, SLICE_NAMES } from './layout';
import { readMigratedEntries } from './migrations';
import { parseJson, parseRecords } from './parseRecords';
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

/** Returns the stored state, with `initialState`'s values wherever storage has none. */
export async function readState(
  { recordStorage, tokenStorage }: Services,
  initialState: RootState,
): Promise<{ state: RootState; obsoleteKeys: string[] }> {
  // The credentials come first: on a locked phone they wait for the unlock, which files need too.
  const credentials = await tokenStorage.readCredentials().catch(() => null);
  // Storage that cannot be read counts as empty: the records then come from the server again.
  const entries = await readMigratedEntries(recordStorage).catch(() => []);
  const sliceJsonByKey = new Map(entries.filter((entry) => isSliceKey(entry[0])));
  const sessionJson = sliceJsonByKey.get(getSliceKey(DEVICE_PREFIX, 'session'));
  const session = restoreSession(parseJson(sessionJson), credentials);
  const ownerPrefix = getOwnerPrefix(session.ownerId);

  let state = initialState;
  for (const name of SLICE_NAMES) {
    const fields = parseJson<object>(sliceJsonByKey.get(getSliceKey(ownerPrefix, name)));
    if (fields) state = { ...state, [name]: { ...state[name], ...fields } };
  }
  const { records, obsoleteKeys, isComplete } = parseRecords(entries, ownerPrefix);
  const sync = isComplete ? state.sync : { ...state.sync, cursor: null };
  return { state: { ...state, session, records, sync }, obsoleteKeys };
}
