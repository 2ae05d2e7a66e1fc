import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { sessionEnded } from './sessionSlice';
import { appForegrounded, connectionLost, connectionRestored, ownerChanged } from '../lifecycle';

export interface SyncState {
  /** Opaque. Null makes the next pull start at the account's first record. */
  cursor: string | null;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** By the device's clock, in milliseconds since the epoch. */
  lastSyncedAt: number | null;
  isSyncing: boolean;
  /** How the latest sync ended. Null where the conditions have changed since. */
  lastOutcome: 'succeeded' | 'failed' | null;
  /** The conditions have changed since the latest sync began, so its outcome does not count. */
  isSyncOutdated: boolean;
}

const initialState: SyncState = {
  cursor: null,
  clockOffsetMs: 0,
  lastSyncedAt: null,
  isSyncing: false,
  lastOutcome: null,
  isSyncOutdated: false,
};

const isOutcomeOutdated = isAnyOf(
  connectionLost,
  connectionRestored,
  appForegrounded,
  sessionEnded,
);

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncStarted(state) {
      state.isSyncing = true;
      state.isSyncOutdated = false;
    },
    syncSucceeded(state, { payload }: PayloadAction<number>) {
      state.isSyncing = false;
      if (!state.isSyncOutdated) state.lastOutcome = 'succeeded';
      state.lastSyncedAt = payload;
    },
    syncFailed(state) {
      state.isSyncing = false;
      if (!state.isSyncOutdated) state.lastOutcome = 'failed';
    },
    cursorAdvanced(state, { payload }: PayloadAction<string>) {
      state.cursor = payload;
    },
    clockOffsetMeasured(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(ownerChanged, (state) => ({ ...state, cursor: null, lastSyncedAt: null }))
      .addMatcher(isOutcomeOutdated, (state) => ({
        ...state,
        lastOutcome: null,
        isSyncOutdated: true,
      })),
});

export const { syncStarted, syncSucceeded, syncFailed, cursorAdvanced, clockOffsetMeasured } =
  syncSlice.actions;
