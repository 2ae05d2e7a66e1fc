import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Appearance } from '../../services/appearance';

/** Choices that belong to this device and do not sync. */
export interface PreferencesState {
  appearance: Appearance;
}

const initialState: PreferencesState = { appearance: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChosen(state, { payload }: PayloadAction<Appearance>) {
      state.appearance = payload;
    },
  },
});

export const { appearanceChosen } = preferencesSlice.actions;
