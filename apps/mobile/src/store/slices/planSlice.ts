import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { DayKey } from '../../domain/calendar';
import { appForegrounded, connectionRestored, ownerChanged } from '../lifecycle';

export interface PlanFailure {
  date: DayKey;
  /** In the user's words. */
  message: string;
}

/** The request for the day's first plan. The plans themselves are records. */
export interface PlanState {
  isRequesting: boolean;
  /** Stops automatic requests for its date, until the next foreground or reconnect. */
  failure: PlanFailure | null;
}

const initialState: PlanState = { isRequesting: false, failure: null };

export const planSlice = createSlice({
  name: 'plan',
  initialState,
  reducers: {
    planRequested: () => ({ isRequesting: true, failure: null }),
    planRequestEnded: (_state, { payload }: PayloadAction<PlanFailure | null>) => ({
      isRequesting: false,
      failure: payload,
    }),
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(appForegrounded, connectionRestored, ownerChanged), (state) => {
      state.failure = null;
    }),
});

export const { planRequested, planRequestEnded } = planSlice.actions;
