import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { millisecondsInMinute } from 'date-fns/constants';

import type { PickInputs } from '../../domain/pick/ranking';
import type { Energy } from '../../domain/records';

const SESSION_IDLE_MS = 30 * millisecondsInMinute;

export interface PickSession {
  lastActiveAt: number;
  /** An input that is absent follows its default: the usual gap, or the detected place. */
  chosenInputs: Partial<Pick<PickInputs, 'minutesAvailable' | 'placeId'>>;
  isShowingResult: boolean;
  skippedItemIds: string[];
  /** Items whose last step was done here. They are not offered again as their own step. */
  finishedItemIds: string[];
  /** The step ids, or item ids where there is no step, that already counted as a Pick. */
  countedKeys: string[];
}

export interface PickState {
  energy: Energy;
  session: PickSession;
}

const NEW_SESSION: PickSession = {
  lastActiveAt: 0,
  chosenInputs: {},
  isShowingResult: false,
  skippedItemIds: [],
  finishedItemIds: [],
  countedKeys: [],
};

const initialState: PickState = { energy: 'medium', session: NEW_SESSION };

/** Returns `session`, or a new one once it has been idle for 30 minutes. */
export function getCurrentSession(session: PickSession, now: number): PickSession {
  return now - session.lastActiveAt < SESSION_IDLE_MS ? session : NEW_SESSION;
}

export const pickSlice = createSlice({
  name: 'pick',
  initialState,
  reducers: {
    energyChosen(state, { payload }: PayloadAction<Energy>) {
      state.energy = payload;
    },
    pickSessionUpdated(state, { payload }: PayloadAction<PickSession>) {
      state.session = payload;
    },
  },
});

export const { energyChosen, pickSessionUpdated } = pickSlice.actions;
