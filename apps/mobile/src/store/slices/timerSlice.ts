import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { extendTimer, type Timer } from '../../domain/timer';

export const TIMER_EXTENSION_MINUTES = 5;

export interface TimerState {
  current: Timer | null;
}

const initialState: TimerState = { current: null };

/** A numeric payload is the time of the event, in milliseconds since the epoch. */
export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    timerStarted(state, { payload }: PayloadAction<Timer>) {
      state.current = payload;
    },
    timerPaused({ current }, { payload: now }: PayloadAction<number>) {
      if (current) current.pausedAt ??= now;
    },
    timerResumed({ current }, { payload: now }: PayloadAction<number>) {
      if (!current || current.pausedAt === null) return;
      current.pausedMs += now - current.pausedAt;
      current.pausedAt = null;
    },
    timerExtended(state, { payload: now }: PayloadAction<number>) {
      state.current &&= extendTimer(state.current, TIMER_EXTENSION_MINUTES, now);
    },
    timerStopped(state) {
      state.current = null;
    },
  },
});

export const { timerStarted, timerPaused, timerResumed, timerExtended, timerStopped } =
  timerSlice.actions;
