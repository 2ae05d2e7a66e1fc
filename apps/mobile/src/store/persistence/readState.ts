import { DEVICE_PREFIX, getOwnerPrefix, isSliceKey, SLICE_NAMES } from './layout';
import { readMigratedEntries } from './migrations';
import { parseRecords } from './parseRecords';
import { parseSlices } from './parseSlices';
import type { Services } from '../../services/services';
import type { Credentials } from '../../services/tokenStorage';
import type { SessionState } from '../slices/sessionSlice';
import type { RootState } from '../types';

function restoreSession(
  stored: SessionState | undefined,
  credentials: Credentials | null,
): SessionState {
  if (!stored) {
    // The keychain outlives the app's other storage.
    const ownerId = credentials?.userId ?? null;
    return { phase: credentials ? 'ready' : 'welcome', ownerId, credentials, endReason: null };
  }
  const { phase, ownerId, endReason } = stored;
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
  const sliceEntries = entries.filter((entry) => isSliceKey(entry[0]));
  const deviceSlices = parseSlices(sliceEntries, DEVICE_PREFIX, ['session'], initialState);
  const session = restoreSession(deviceSlices.session, credentials);
  const ownerPrefix = getOwnerPrefix(session.ownerId);

  const state = {
    ...initialState,
    ...parseSlices(sliceEntries, ownerPrefix, SLICE_NAMES, initialState),
  };
  const { records, obsoleteKeys, isComplete } = parseRecords(entries, ownerPrefix);
  const sync = isComplete ? state.sync : { ...state.sync, cursor: null };
  return { state: { ...state, session, records, sync }, obsoleteKeys };
}
