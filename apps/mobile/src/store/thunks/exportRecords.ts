import type { PullResponse } from '../../api/generated/types.gen';
import { toDayKey } from '../../domain/calendar';
import {
  COLLECTIONS,
  getLiveRecords,
  type PickEvent,
  type RecordMap,
  type Timestamps,
} from '../../domain/records';
import type { Api } from '../../services/api';
import { selectItems, selectSteps } from '../selectors/records';
import type { AppThunk, RootState } from '../types';

const FORMAT_VERSION = 1;

/** The device keeps two months of Pick events; the server keeps them all. */
async function pullAllPickEvents(api: Api): Promise<PickEvent[]> {
  const pickEvents: PickEvent[] = [];
  let page: PullResponse | undefined;
  do {
    page = await api.pullRecords(page?.cursor ?? null);
    pickEvents.push(...page.pickEvents);
  } while (page.hasMore);
  return pickEvents;
}

function buildExport(state: RootState, serverPickEvents: PickEvent[] | null, now: Date): object {
  const { email, settings, usage, entitlement } = state.account;
  const collections = COLLECTIONS.map((name) => {
    const records: RecordMap<Timestamps> = state.records[name];
    return [name, getLiveRecords(records)];
  });
  const { pickEvents } = state.records;
  const olderPickEvents = (serverPickEvents ?? []).filter(({ id }) => !pickEvents.has(id));
  return {
    formatVersion: FORMAT_VERSION,
    exportedAt: now.toISOString(),
    isPickHistoryComplete: serverPickEvents !== null,
    account: { email, ...settings, usage, entitlement },
    ...Object.fromEntries(collections),
    // A deleted item's steps stay in the store until the purge.
    steps: selectItems(state).flatMap(({ id }) => selectSteps(state, id)),
    pickEvents: [...olderPickEvents, ...pickEvents.values()],
  };
}

/**
 * Shares every record that is not deleted as one JSON file. Where the server does not answer, the
 * file has only the Pick events on the device.
 */
export function exportRecords(): AppThunk<Promise<{ isPickHistoryComplete: boolean }>> {
  return async (_dispatch, getState, { api, fileSharing, getDeviceTime }) => {
    const hasAccount = getState().session.credentials !== null;
    const serverPickEvents = hasAccount ? await pullAllPickEvents(api).catch(() => null) : [];
    const now = new Date(getDeviceTime());
    const json = JSON.stringify(buildExport(getState(), serverPickEvents, now), null, 2);
    await fileSharing.shareJsonFile(`meantime-${toDayKey(now)}.json`, json);
    return { isPickHistoryComplete: serverPickEvents !== null };
  };
}
