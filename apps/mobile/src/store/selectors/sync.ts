import { createSelector } from '@reduxjs/toolkit';

import { type EditableCollection, getLiveRecord, type RecordTypes } from '../../domain/records';
import type { SyncStatus } from '../../domain/syncWording';
import type { OutboxEntry } from '../slices/recordsSlice';
import type { RootState } from '../types';

export interface UnpushedRecord extends OutboxEntry {
  record: RecordTypes[EditableCollection];
}

export type RejectedRecord = RecordTypes[Exclude<EditableCollection, 'pickEvents'>];

const CAPTURE_COUNT_BEFORE_LINK_SUGGESTION = 3;

/** False at Welcome, where the device may hold records but syncs nothing. */
export function selectHasSession({ session }: RootState): boolean {
  return session.phase === 'gapSetup' || session.phase === 'ready';
}

/**
 * True while the device holds no user's data. Screens outlast a session by their transition and
 * save their input as they close, which must not reach the next user.
 */
export function selectIsSignedOut({ session }: RootState): boolean {
  return session.phase === 'welcome' && session.ownerId === null;
}

/** A server on the same machine or network can answer a device that reports no connection. */
export function selectIsOnline(state: RootState): boolean {
  return state.device.isConnected || state.sync.lastOutcome === 'succeeded';
}

/** True from a sign-in until the account's records have arrived, unless the sync has failed. */
export function selectIsAwaitingFirstPull(state: RootState): boolean {
  const { lastSyncedAt, isSyncing, lastOutcome } = state.sync;
  return (
    state.account.email !== null && lastSyncedAt === null && isSyncing && lastOutcome !== 'failed'
  );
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
  const entries = [...state.records.outbox.values()].filter(
    ({ collection }) => collection !== 'pickEvents',
  );
  return entries.length + (state.account.unpushedSettings ? 1 : 0);
}

/** Counts the changes that a switch of account discards. An anonymous user's come along. */
export function selectChangeCountAtRisk(state: RootState): number {
  return state.account.email === null ? 0 : selectUnpushedChangeCount(state);
}

/** Typed text, recordings and review edits never sync, so a linked user loses them on leaving. */
export function selectHasInputAtRisk({
  account,
  draft,
  voice,
  sorting,
  records,
}: RootState): boolean {
  if (account.email === null) return false;
  const hasReviewEdits = Object.keys(sorting.editsByCaptureId).some((captureId) =>
    getLiveRecord(records.captures, captureId),
  );
  return draft.text.trim() !== '' || voice.recordingIds.length > 0 || hasReviewEdits;
}

export const selectFirstRejectedRecord = createSelector(
  [(state: RootState) => state.records],
  (records): RejectedRecord | undefined => {
    for (const [id, { collection, isRejected }] of records.outbox) {
      if (!isRejected || collection === 'pickEvents') continue;
      const record = getLiveRecord<RejectedRecord>(records[collection], id);
      if (record) return record;
    }
    return undefined;
  },
);

const selectSavedCaptureCount = createSelector(
  [(state: RootState) => state.records.captures],
  (captures) => [...captures.values()].filter(({ state }) => state === 'sorted').length,
);

export function selectIsLinkSuggestionDue(state: RootState): boolean {
  if (state.account.email !== null || state.account.wasLinkSuggested) return false;
  return selectSavedCaptureCount(state) >= CAPTURE_COUNT_BEFORE_LINK_SUGGESTION;
}
