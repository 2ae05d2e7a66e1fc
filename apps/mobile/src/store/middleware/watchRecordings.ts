import type { UnknownAction } from '@reduxjs/toolkit';

import { appForegrounded, userDataCleared } from '../lifecycle';
import { recordingQueued } from '../slices/voiceSlice';
import { getRetryDelay } from '../sync/backoff';
import { transcribeRecordings } from '../thunks/voice';
import type { AppStartListening, RootState } from '../types';

/** Each attempt uploads the audio, so after these the queue waits for the next trigger. */
const MAX_ATTEMPT_COUNT = 6;

function isTranscriptionTrigger(
  action: UnknownAction,
  state: RootState,
  previousState: RootState,
): boolean {
  // True for the first successful sync after a launch, a reconnection or an outage.
  const isServerBack =
    state.sync.lastOutcome === 'succeeded' && previousState.sync.lastOutcome !== 'succeeded';
  return isServerBack || recordingQueued.match(action) || appForegrounded.match(action);
}

export function watchRecordings(startListening: AppStartListening): void {
  startListening({
    predicate: isTranscriptionTrigger,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      for (let failureCount = 0; failureCount < MAX_ATTEMPT_COUNT; failureCount += 1) {
        if (await dispatch(transcribeRecordings())) return;
        await delay(getRetryDelay(failureCount));
      }
    },
  });

  startListening({
    actionCreator: userDataCleared,
    effect: (_action, { extra: { recordingStorage } }) => recordingStorage.deleteAllRecordings(),
  });
}
