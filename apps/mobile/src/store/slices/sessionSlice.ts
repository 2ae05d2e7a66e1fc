import { createSlice } from '@reduxjs/toolkit';

export interface SessionState {
  /** Decides which screens exist. */
  phase: 'loading' | 'welcome' | 'gapSetup' | 'ready';
}

const initialState: SessionState = { phase: 'welcome' };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted(state) {
      state.phase = 'gapSetup';
    },
    gapSetupFinished(state) {
      state.phase = 'ready';
    },
  },
});

export const { sessionStarted, gapSetupFinished } = sessionSlice.actions;
