/** The steps of a sync that keep the device's token usable. They run inside the sync queue. */
import type { AuthResponse } from '../../api/generated/types.gen';
import type { Credentials } from '../../services/tokenStorage';
import { ownerChanged } from '../lifecycle';
import { credentialsReceived } from '../slices/sessionSlice';
import { readSystemSettings } from '../thunks/settings';
import type { AppThunk } from '../types';

const TOKEN_REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

export function toCredentials({ token, user }: AuthResponse, receivedAt: number): Credentials {
  return { userId: user.id, token, receivedAt };
}

/** Creates the anonymous account at the first connection after Start. */
export function ensureAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, getDeviceTime }) => {
    if (getState().session.credentials) return;
    const response = await api.createAnonymousAccount(dispatch(readSystemSettings()));
    dispatch(ownerChanged(toCredentials(response, getDeviceTime())));
  };
}

/** Only a linked account's token expires. */
export function refreshOldToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, getDeviceTime }) => {
    const { session, account } = getState();
    if (!session.credentials || account.email === null) return;
    const tokenAge = Math.abs(getDeviceTime() - session.credentials.receivedAt);
    if (tokenAge < TOKEN_REFRESH_INTERVAL_MS) return;
    dispatch(credentialsReceived(toCredentials(await api.refreshToken(), getDeviceTime())));
  };
}
