import { readState } from './readState';
import { storeLoaded, storeLoadStarted } from '../lifecycle';
import { writeFailed, writeRecovered } from '../slices/deviceSlice';
import type { AppThunk } from '../types';

/** Fills the store from storage, which starts the watchers. Later calls only wait for the first. */
export function loadStore(): AppThunk<Promise<void>> {
  return async (dispatch, getState, context) => {
    const isLoaded = (): boolean => getState().session.phase !== 'loading';
    if (isLoaded()) return;
    await context.syncQueue.enqueue(async () => {
      if (isLoaded()) return;
      dispatch(storeLoadStarted());
      const { state, obsoleteKeys } = await readState(context, getState());
      if (obsoleteKeys.length > 0) {
        // The next launch tries again.
        await context.recordStorage.writeEntries([], obsoleteKeys).catch(() => {});
      }
      context.stateWriter.setStoredState(state);
      dispatch(storeLoaded(state));
    });
  };
}

/** Resolves once storage holds the current state, or `device.hasFailedWrite` says otherwise. */
export function flushWrites(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { stateWriter }) => {
    try {
      await stateWriter.writeState(getState);
      if (getState().device.hasFailedWrite) dispatch(writeRecovered());
    } catch {
      if (!getState().device.hasFailedWrite) dispatch(writeFailed());
    }
  };
}
