import { createStamp } from '../../domain/timestamps';
import {
  settingsEdited,
  type SystemSettings,
  systemSettingsObserved,
  type UserSettings,
} from '../slices/accountSlice';
import { getCorrectedTime } from '../sync/clock';
import type { AppThunk } from '../types';

export function updateSettings(changes: Partial<UserSettings> | SystemSettings): AppThunk {
  return (dispatch, getState) => {
    const { unpushedSettings, settingsUpdatedAt } = getState().account;
    const baseUpdatedAt = unpushedSettings?.updatedAt ?? settingsUpdatedAt;
    const updatedAt = createStamp(dispatch(getCorrectedTime()), baseUpdatedAt);
    dispatch(settingsEdited({ ...changes, updatedAt }));
  };
}

/** Writes the timezone and locale only when this device's own change, so two devices never fight. */
export function recordSystemSettings(): AppThunk {
  return (dispatch, getState, services) => {
    const { timezone, languageTag: locale } = services.locale.getLocaleSettings();
    const previous = getState().account.systemSettings;
    if (previous?.timezone === timezone && previous.locale === locale) return;
    dispatch(systemSettingsObserved({ timezone, locale }));
    if (previous) dispatch(updateSettings({ timezone, locale }));
  };
}
