import { getUtcOffsetMinutes } from '../../domain/calendar';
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

export function readSystemSettings(): AppThunk<SystemSettings> {
  return (_dispatch, _getState, { locale, getDeviceTime }) => {
    const { timezone, languageTag } = locale.getLocaleSettings();
    const utcOffsetMinutes = getUtcOffsetMinutes(new Date(getDeviceTime()));
    return { timezone, utcOffsetMinutes, locale: languageTag };
  };
}

/** Writes the timezone and locale only when this device's own change, so two devices never fight. */
export function recordSystemSettings(): AppThunk {
  return (dispatch, getState) => {
    const current = dispatch(readSystemSettings());
    const previous = getState().account.systemSettings;
    if (previous?.timezone === current.timezone && previous.locale === current.locale) return;
    dispatch(systemSettingsObserved(current));
    if (previous) dispatch(updateSettings(current));
  };
}
