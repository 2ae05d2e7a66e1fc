/**
 * Everything that changes whose records the device holds. Each change runs in the sync queue,
 * so no push or pull of one account ends after the switch to another.
 */
import { restorePurchases } from './billing';
import type {
  AuthResponse,
  LinkRequest,
  PasswordResetConfirmation,
  SignInRequest,
} from '../../api/generated/types.gen';
import { DEFAULT_CATEGORIES } from '../../domain/defaultCategories';
import { hasActivePro } from '../../domain/usage';
import type { ApiError } from '../../services/apiErrors';
import type { Credentials } from '../../services/tokenStorage';
import { ownerChanged, userDataCleared } from '../lifecycle';
import { flushWrites } from '../persistence/loadStore';
import { accountReceived, settingsDiscarded } from '../slices/accountSlice';
import { recordsReceived } from '../slices/recordsSlice';
import { credentialsReceived, sessionEnded, sessionStarted } from '../slices/sessionSlice';
import { toCredentials } from '../sync/credentials';
import { syncNow, syncOrThrow } from '../sync/syncNow';
import type { AppThunk, RootState } from '../types';

/** An anonymous user's records come along. A linked user's stay in their own account. */
function changeOwner(credentials: Credentials | null): AppThunk {
  return (dispatch, getState) => {
    if (getState().account.email !== null) dispatch(userDataCleared());
    dispatch(ownerChanged(credentials));
  };
}

/** Default categories have the same ids in every account, so an edit would replace the account's. */
function discardDefaultCategoryEdits(): AppThunk {
  return (dispatch, getState) => {
    const { categories } = getState().records;
    const heldDefaults = DEFAULT_CATEGORIES.filter(({ id }) => categories.has(id));
    dispatch(recordsReceived({ categories: heldDefaults }));
  };
}

function adoptCredentials(credentials: Credentials): AppThunk {
  return (dispatch, getState) => {
    if (credentials.userId !== getState().session.ownerId) {
      dispatch(changeOwner(credentials));
      dispatch(settingsDiscarded());
      dispatch(discardDefaultCategoryEdits());
    }
    dispatch(credentialsReceived(credentials));
  };
}

/** Runs `sendRequest`, and continues as the account that it returns. */
function authenticate(
  sendRequest: () => Promise<AuthResponse>,
  mergedAccountToken?: string,
): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncQueue, getDeviceTime }) =>
    syncQueue.enqueue(async () => {
      const response = await sendRequest();
      const credentials = toCredentials(response, getDeviceTime());
      dispatch(adoptCredentials({ ...credentials, mergedAccountToken }));
      dispatch(accountReceived({ user: response.user }));
      await dispatch(flushWrites());
    });
}

function getAnonymousToken({ account, session }: RootState): string | undefined {
  return account.email === null ? session.credentials?.token : undefined;
}

/**
 * An anonymous account may hold records, from the worker, that this device has yet to pull. It is
 * marked for deletion only if that pull succeeded. Its Pro is no record, so the store restores it.
 */
function syncAndAuthenticate(sendRequest: () => Promise<AuthResponse>): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const hasAllRecords = await dispatch(syncNow());
    const mergedAccountToken = hasAllRecords ? getAnonymousToken(getState()) : undefined;
    const { email, entitlement } = getState().account;
    const isLeavingPro = email === null && hasActivePro(entitlement, new Date());
    await dispatch(authenticate(sendRequest, mergedAccountToken));
    if (isLeavingPro) void dispatch(restorePurchases());
  };
}

/** The Start button. It needs no connection: the first sync creates the account. */
export function startSession(): AppThunk<Promise<void>> {
  return (dispatch, getState, { syncQueue }) =>
    syncQueue.enqueue(() => {
      if (getState().session.phase !== 'welcome') return;
      dispatch(changeOwner(null));
      const { categories } = getState().records;
      if (categories.size === 0) dispatch(recordsReceived({ categories: DEFAULT_CATEGORIES }));
      dispatch(sessionStarted());
    });
}

export function signIn(request: SignInRequest): AppThunk<Promise<void>> {
  return (dispatch, _getState, { api }) => dispatch(syncAndAuthenticate(() => api.signIn(request)));
}

export function confirmPasswordReset(request: PasswordResetConfirmation): AppThunk<Promise<void>> {
  return (dispatch, _getState, { api }) =>
    dispatch(syncAndAuthenticate(() => api.confirmPasswordReset(request)));
}

/** Mails the code. The sync before it creates the account, where Start had no connection. */
export function requestLink(request: LinkRequest): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    await dispatch(syncOrThrow());
    await api.requestLink(request);
  };
}

export function confirmLink(code: string): AppThunk<Promise<void>> {
  return (dispatch, _getState, { api }) => dispatch(authenticate(() => api.confirmLink({ code })));
}

/** Nobody can return to an anonymous account, so it is deleted if the server can be reached. */
export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, getState, { api, syncQueue }) =>
    syncQueue.enqueue(async () => {
      const anonymousToken = getAnonymousToken(getState());
      dispatch(userDataCleared());
      await dispatch(flushWrites());
      if (anonymousToken) api.deleteAnonymousAccount(anonymousToken).catch(() => {});
    });
}

function eraseDeletedAccount(): AppThunk<Promise<void>> {
  return (dispatch) => {
    dispatch(userDataCleared());
    dispatch(sessionEnded('accountDeleted'));
    return dispatch(flushWrites());
  };
}

/** Rejects, and keeps everything, unless the server confirms the deletion. */
export function deleteAccount(): AppThunk<Promise<void>> {
  return (dispatch, getState, { api, syncQueue }) =>
    syncQueue.enqueue(async () => {
      if (getState().session.credentials) await api.deleteAccount();
      await dispatch(eraseDeletedAccount());
    });
}

/**
 * Handles a 401. Linking revokes the old token, so a request that carried it ends nothing. Where
 * another browser tab did the linking, the 401 can arrive before the new token does.
 */
export function endRefusedSession(error: ApiError, refusedToken: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { syncQueue, tokenStorage }) => {
    if (error.code === 'invalid_token') {
      await new Promise((resolve) => setTimeout(resolve, tokenStorage.replacementTimeoutMs));
    }
    await syncQueue.enqueue(async () => {
      if (getState().session.credentials?.token !== refusedToken) return;
      if (error.code === 'account_deleted') await dispatch(eraseDeletedAccount());
      else dispatch(sessionEnded('tokenRefused'));
    });
  };
}

/** Follows a sign-in, a new token or a sign-out in another browser tab. */
export function followOtherTab(): AppThunk<Promise<void>> {
  return (dispatch, getState, { tokenStorage, syncQueue }) =>
    syncQueue.enqueue(async () => {
      const stored = await tokenStorage.readCredentials();
      if (stored?.token === getState().session.credentials?.token) return;
      if (stored) dispatch(adoptCredentials(stored));
      else dispatch(userDataCleared());
    });
}
