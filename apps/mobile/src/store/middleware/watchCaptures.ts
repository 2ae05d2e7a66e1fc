import { isAnyOf } from '@reduxjs/toolkit';

import { isUnedited } from '../../domain/timestamps';
import { appForegrounded, pullFinished, storeLoaded } from '../lifecycle';
import { selectCapture } from '../selectors/captures';
import { recordsReceived } from '../slices/recordsSlice';
import { credentialsReceived } from '../slices/sessionSlice';
import { capturesArrived, reviewEnded } from '../slices/sortingSlice';
import { syncFailed, syncSucceeded } from '../slices/syncSlice';
import { deleteWorkerDuplicates } from '../thunks/captures';
import { resendInterruptedSorts } from '../thunks/sorting';
import type { AppStartListening } from '../types';

export function watchCaptures(startListening: AppStartListening): void {
  startListening({
    matcher: isAnyOf(storeLoaded, appForegrounded, credentialsReceived),
    effect: async (_action, { cancelActiveListeners, dispatch, take }) => {
      cancelActiveListeners();
      // The sync that the same action starts may bring the missing result.
      await take(isAnyOf(syncSucceeded, syncFailed));
      await dispatch(resendInterruptedSorts());
    },
  });

  startListening({
    actionCreator: recordsReceived,
    effect: ({ payload: { captures = [] } }, { dispatch, getOriginalState }) => {
      const previousCaptures = getOriginalState().records.captures;
      const arrivedIds = captures
        .filter(
          ({ id, state }) => state === 'sorted' && previousCaptures.get(id)?.state === 'pending',
        )
        .map(({ id }) => id);
      if (arrivedIds.length > 0) dispatch(capturesArrived(arrivedIds));
    },
  });

  startListening({
    actionCreator: recordsReceived,
    effect: async ({ payload: { items = [] } }, { dispatch, take }) => {
      const captureIds = new Set(items.filter(isUnedited).flatMap((item) => item.captureId ?? []));
      if (captureIds.size === 0) return;
      // An edit of their steps may be on a later page.
      await take(pullFinished.match);
      for (const captureId of captureIds) dispatch(deleteWorkerDuplicates(captureId));
    },
  });

  // The edits of a discarded capture are kept until the next launch, for Undo.
  startListening({
    actionCreator: storeLoaded,
    effect: (_action, { dispatch, getState }) => {
      for (const captureId of Object.keys(getState().sorting.editsByCaptureId)) {
        if (!selectCapture(getState(), captureId)) dispatch(reviewEnded(captureId));
      }
    },
  });
}
