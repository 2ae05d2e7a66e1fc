import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Credentials } from '../../services/tokenStorage';
import { ownerChanged, userDataCleared } from '../lifecycle';

export type SessionEndReason = 'tokenRefused' | 'accountDeleted';

export interface SessionState {
  /** Decides which screens exist. */
  phase: 'loading' | 'welcome' | 'gapSetup' | 'ready';
  /** The account whose records this device holds. Null until the first connection creates it. */
  ownerId: string | null;
  credentials: Credentials | null;
  /** Why the user is back at Welcome without having signed out. */
  endReason: SessionEndReason | null;
}

const initialState: SessionState = {
  phase: 'loading',
  ownerId: null,
  credentials: null,
  endReason: null,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.phase = 'gapSetup';
      state.endReason = null;
    },
    gapSetupFinished(state) {
      state.phase = 'ready';
    },
    /** The owner of this device's records has a new token. */
    credentialsReceived(state, { payload }: PayloadAction<Credentials>) {
      state.credentials = payload;
      state.endReason = null;
      if (state.phase === 'welcome') state.phase = 'ready';
    },
    sessionEnded(state, { payload }: PayloadAction<SessionEndReason>) {
      state.phase = 'welcome';
      state.endReason = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(ownerChanged, (state, { payload }) => {
        state.ownerId = payload?.userId ?? null;
        state.credentials = payload;
      })
      .addCase(userDataCleared, (): SessionState => ({ ...initialState, phase: 'welcome' })),
});

export const { sessionStarted, gapSetupFinished, credentialsReceived, sessionEnded } =
  sessionSlice.actions;
