import { deleteMergedAccount, ensureAccount, refreshOldToken } from './credentials';
import { pullChanges } from './pull';
import { pushEdits } from './push';
import { ApiError } from '../../services/apiErrors';
import { selectHasSession } from '../selectors/sync';
import { syncFailed, syncStarted, syncSucceeded } from '../slices/syncSlice';
import { recordSystemSettings } from '../thunks/settings';
import type { AppThunk } from '../types';

function runSync(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { getDeviceTime }) => {
    if (!selectHasSession(getState())) throw new ApiError('invalid_token', 'There is no session.');
    dispatch(syncStarted());
    try {
      await dispatch(ensureAccount());
      dispatch(recordSystemSettings());
      await dispatch(pushEdits());
      await dispatch(pullChanges());
      await dispatch(deleteMergedAccount());
      await dispatch(refreshOldToken());
      dispatch(syncSucceeded(getDeviceTime()));
    } catch (error) {
      dispatch(syncFailed());
      throw error;
    }
  };
}

/**
 * Creates the account if need be, pushes the queued edits and pulls. An AI request follows it,
 * so that the server sees what the user sees. Rejects with an `ApiError`.
 */
export function syncOrThrow(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { syncQueue }) => syncQueue.enqueueShared(() => dispatch(runSync()));
}

/** Syncs, and resolves to whether that succeeded. */
export function syncNow(): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    try {
      await dispatch(syncOrThrow());
      return true;
    } catch (error) {
      if (!(error instanceof ApiError)) console.error('Sync failed', error);
      return false;
    }
  };
}
