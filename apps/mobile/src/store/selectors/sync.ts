import { createSelector } from '@reduxjs/toolkit';

import type { EditableCollection, RecordTypes } from '../../domain/records';
import type { OutboxEntry } from '../slices/recordsSlice';
import type { RootState } from '../types';

export interface UnpushedRecord extends OutboxEntry {
  record: RecordTypes[EditableCollection];
}

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'failed';

/** False at Welcome, where the device may hold records but syncs nothing. */
export function selectHasSession({ session }: RootState): boolean {
  return session.phase === 'gapSetup' || session.phase === 'ready';
}

/** A server on the same machine or network can answer a device that reports no connection. */
export function selectIsOnline(state: RootState): boolean {
  return state.device.isConnected || state.sync.lastOutcome === 'succeeded';
}

export function selectSyncStatus(state: RootState): SyncStatus {
  if (!selectIsOnline(state)) return 'offline';
  if (state.sync.lastOutcome === 'failed') return 'failed';
  return state.sync.isSyncing ? 'syncing' : 'synced';
}

export const selectUnpushedRecords = createSelector(
  [(state: RootState) => state.records],
  (records) =>
    [...records.outbox].flatMap(([id, entry]): UnpushedRecord[] => {
      const record = records[entry.collection].get(id);
      return record ? [{ ...entry, record }] : [];
    }),
);

/** Counts the changes that the user would miss, so Pick history is left out. */
export function selectUnpushedChangeCount(state: RootState): number {
  const records = selectUnpushedRecords(state).filter(
    ({ collection }) => collection !== 'pickEvents',
  );
  return records.length + (state.account.unpushedSettings ? 1 : 0);
}
