import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_GAP_MINUTES } from '../../domain/gaps';
import type { Entitlement, Usage, User } from '../../domain/records';

export type UserSettings = Pick<User, 'usualGapMinutes' | 'morningPlanTime'>;

export interface AccountState {
  settings: UserSettings;
  /** Null for an anonymous account. */
  email: string | null;
  usage: Usage | null;
  entitlement: Entitlement | null;
}

const initialState: AccountState = {
  settings: { usualGapMinutes: DEFAULT_GAP_MINUTES, morningPlanTime: '07:30' },
  email: null,
  usage: null,
  entitlement: null,
};

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    settingsEdited(state, { payload }: PayloadAction<Partial<UserSettings>>) {
      Object.assign(state.settings, payload);
    },
  },
});

export const { settingsEdited } = accountSlice.actions;
