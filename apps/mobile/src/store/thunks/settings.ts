import { settingsEdited, type UserSettings } from '../slices/accountSlice';
import type { AppThunk } from '../types';

export function updateSettings(changes: Partial<UserSettings>): AppThunk {
  return (dispatch) => {
    dispatch(settingsEdited(changes));
  };
}
