import { toDayKey } from '../../domain/calendar';
import { COLLECTIONS, getLiveRecords, type RecordMap, type Timestamps } from '../../domain/records';
import { selectItems, selectSteps } from '../selectors/records';
import type { AppThunk, RootState } from '../types';

const FORMAT_VERSION = 1;

function buildExport(state: RootState, now: Date): object {
  const { email, settings, usage, entitlement } = state.account;
  const collections = COLLECTIONS.map((name) => {
    const records: RecordMap<Timestamps> = state.records[name];
    return [name, getLiveRecords(records)];
  });
  return {
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    account: { email, ...settings, usage, entitlement },
    ...Object.fromEntries(collections),
    // A deleted item's steps stay in the store until the purge.
    steps: selectItems(state).flatMap(({ id }) => selectSteps(state, id)),
  };
}

/** Shares every record that is not deleted as one JSON file. It needs no connection. */
export function exportRecords(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { fileSharing, getDeviceTime }) => {
    const now = new Date(getDeviceTime());
    const json = JSON.stringify(buildExport(getState(), now), null, 2);
    await fileSharing.shareJsonFile(`meantime-${toDayKey(now)}.json`, json);
  };
}
