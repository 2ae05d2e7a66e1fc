/** The steps of a sync that keep the device's token usable. They run inside the sync queue. */
import type { AuthResponse } from '../../api/generated/types.gen';
import { type ApiErrorCode, getErrorCode } from '../../services/apiErrors';
import type { Credentials } from '../../services/tokenStorage';
import { ownerChanged } from '../lifecycle';
import { credentialsReceived } from '../slices/sessionSlice';
import { readSystemSettings } from '../thunks/settings';
import type { AppThunk } from '../types';

const TOKEN_REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** After these, another attempt to delete the merged account would get the same answer. */
const FINAL_DELETION_CODES: readonly ApiErrorCode[] = [
  'account_deleted',
  'already_linked',
  'invalid_token',
];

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

/**
 * Waits for an empty outbox, so that the merged account's records are on the server throughout.
 * A failure does not fail the sync: the next one tries again.
 */
export function deleteMergedAccount(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { credentials } = getState().session;
    if (!credentials?.mergedAccountToken || getState().records.outbox.size > 0) return;
    try {
      await api.deleteAnonymousAccount(credentials.mergedAccountToken);
    } catch (error) {
      if (!FINAL_DELETION_CODES.includes(getErrorCode(error))) return;
    }
    dispatch(credentialsReceived({ ...credentials, mergedAccountToken: undefined }));
  };
}

/** Only a linked account's token expires. */
export function refreshOldToken(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api, getDeviceTime }) => {
    const { session, account } = getState();
    if (!session.credentials || account.email === null) return;
    const tokenAge = Math.abs(getDeviceTime() - session.credentials.receivedAt);
    if (tokenAge < TOKEN_REFRESH_INTERVAL_MS) return;
    const credentials = toCredentials(await api.refreshToken(), getDeviceTime());
    dispatch(credentialsReceived({ ...session.credentials, ...credentials }));
  };
}
