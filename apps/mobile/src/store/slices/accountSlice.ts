import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { DEFAULT_GAP_MINUTES } from '../../domain/gaps';
import type { Entitlement, Usage, User } from '../../domain/records';
import { EPOCH, isNewer } from '../../domain/timestamps';
import { ownerChanged } from '../lifecycle';

export type UserSettings = Pick<User, 'usualGapMinutes' | 'morningPlanTime'>;
export interface SystemSettings extends Pick<User, 'timezone' | 'locale'> {
  /** The server uses it where it does not know `timezone`. */
  utcOffsetMinutes: number;
}
export type SettingsEdit = Partial<UserSettings & SystemSettings> & Pick<User, 'updatedAt'>;

export interface AccountState {
  settings: UserSettings;
  /** The stamp of the server's version of the settings. */
  settingsUpdatedAt: string;
  /** The changed settings that the server does not have yet. */
  unpushedSettings: SettingsEdit | null;
  /** This device's timezone and locale when it last looked. Only a change in them is pushed. */
  systemSettings: SystemSettings | null;
  /** The account's timezone, in which the server makes the plan. Null before the first pull. */
  timezone: string | null;
  /** Null for an anonymous account. */
  email: string | null;
  usage: Usage | null;
  entitlement: Entitlement | null;
  /** The user has answered the one suggestion to add an email. */
  wasLinkSuggested: boolean;
}

interface AccountPayload {
  user: User;
  usage?: Usage;
  entitlement?: Entitlement;
}

const initialState: AccountState = {
  settings: { usualGapMinutes: DEFAULT_GAP_MINUTES, morningPlanTime: '07:30' },
  settingsUpdatedAt: EPOCH,
  unpushedSettings: null,
  systemSettings: null,
  timezone: null,
  email: null,
  usage: null,
  entitlement: null,
  wasLinkSuggested: false,
};

function applySettings(state: AccountState, changes: Partial<UserSettings & SystemSettings>): void {
  state.timezone = changes.timezone ?? state.timezone;
  state.settings.usualGapMinutes = changes.usualGapMinutes ?? state.settings.usualGapMinutes;
  state.settings.morningPlanTime = changes.morningPlanTime ?? state.settings.morningPlanTime;
}

/** Assigns only values that differ, so that an unchanged pull renders and writes nothing. */
function mergeFields<Value extends object>(current: Value | null, received: Value): Value {
  return current ? Object.assign(current, received) : received;
}

export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    /** Dispatch it through `updateSettings`, which adds the stamp. */
    settingsEdited(state, { payload }: PayloadAction<SettingsEdit>) {
      applySettings(state, payload);
      state.unpushedSettings = { ...state.unpushedSettings, ...payload };
    },
    settingsPushed(state, { payload }: PayloadAction<SettingsEdit>) {
      if (state.unpushedSettings?.updatedAt === payload.updatedAt) state.unpushedSettings = null;
    },
    /** The user signed in to an existing account, whose settings prevail. */
    settingsDiscarded(state) {
      state.unpushedSettings = null;
    },
    systemSettingsObserved(state, { payload }: PayloadAction<SystemSettings>) {
      state.systemSettings = payload;
    },
    accountReceived(state, { payload }: PayloadAction<AccountPayload>) {
      const { user, usage, entitlement } = payload;
      state.email = user.email;
      if (usage) state.usage = mergeFields(state.usage, usage);
      if (entitlement) state.entitlement = mergeFields(state.entitlement, entitlement);
      state.settingsUpdatedAt = user.updatedAt;
      if (state.unpushedSettings && !isNewer(state.unpushedSettings, user)) {
        state.unpushedSettings = null;
      }
      applySettings(state, { ...user, ...state.unpushedSettings });
    },
    linkSuggestionAnswered(state) {
      state.wasLinkSuggested = true;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(ownerChanged, (state) => ({
      ...state,
      settingsUpdatedAt: EPOCH,
      timezone: null,
      email: null,
      usage: null,
      entitlement: null,
    })),
});

export const {
  settingsEdited,
  settingsPushed,
  settingsDiscarded,
  systemSettingsObserved,
  accountReceived,
  linkSuggestionAnswered,
} = accountSlice.actions;
