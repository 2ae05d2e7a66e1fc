import { isAnyOf } from '@reduxjs/toolkit';

import {
  appBackgrounded,
  appForegrounded,
  changeNoticed,
  connectionLost,
  connectionRestored,
  morningTimeReached,
  storeLoaded,
} from '../lifecycle';
import { selectHasSession } from '../selectors/sync';
import { settingsEdited } from '../slices/accountSlice';
import { recordsEdited } from '../slices/recordsSlice';
import { credentialsReceived, sessionStarted } from '../slices/sessionSlice';
import { getRetryDelay } from '../sync/backoff';
import { syncNow } from '../sync/syncNow';
import type { AppStartListening } from '../types';

/** Edits that follow each other this closely share a push. */
const EDIT_DEBOUNCE_MS = 150;

const isEdit = isAnyOf(recordsEdited, settingsEdited);

const isSyncTrigger = isAnyOf(
  isEdit,
  storeLoaded,
  sessionStarted,
  credentialsReceived,
  changeNoticed,
  appForegrounded,
  appBackgrounded,
  connectionRestored,
  connectionLost,
  morningTimeReached,
);

/** Syncs after each trigger, and retries with backoff until a sync succeeds. */
export function watchSync(startListening: AppStartListening): void {
  startListening({
    matcher: isSyncTrigger,
    effect: async (action, { cancelActiveListeners, delay, dispatch, getState }) => {
      cancelActiveListeners();
      if (isEdit(action)) await delay(EDIT_DEBOUNCE_MS);
      for (let failureCount = 0; selectHasSession(getState()); failureCount += 1) {
        if (await dispatch(syncNow())) return;
        await delay(getRetryDelay(failureCount));
      }
    },
  });
}
