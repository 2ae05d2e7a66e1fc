import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { draftCleared, draftTyped } from './draftSlice';
import type { ApiErrorCode } from '../../services/apiErrors';

/** Why a recording was discarded without giving any text. */
export type EmptyReason = 'silence' | ApiErrorCode;

export interface VoiceState {
  /** The recordings that await transcription, oldest first. Their audio is in `RecordingStorage`. */
  recordingIds: string[];
  isTranscribing: boolean;
  /** Why the latest attempt left recordings in the queue. */
  failureCode: ApiErrorCode | null;
  emptyReason: EmptyReason | null;
  /** What the latest recording gave, until the user has been told. */
  unreportedResult: 'text' | 'empty' | null;
}

const initialState: VoiceState = {
  recordingIds: [],
  isTranscribing: false,
  failureCode: null,
  emptyReason: null,
  unreportedResult: null,
};

export const voiceSlice = createSlice({
  name: 'voice',
  initialState,
  reducers: {
    recordingQueued(state, { payload: recordingId }: PayloadAction<string>) {
      state.recordingIds.push(recordingId);
      state.emptyReason = null;
    },
    recordingDequeued(state, { payload: recordingId }: PayloadAction<string>) {
      state.recordingIds = state.recordingIds.filter((id) => id !== recordingId);
    },
    recordingGaveText(state) {
      state.unreportedResult = 'text';
    },
    recordingGaveNoText(state, { payload }: PayloadAction<EmptyReason>) {
      state.emptyReason = payload;
      state.unreportedResult = 'empty';
    },
    recordingResultReported(state) {
      state.unreportedResult = null;
    },
    transcriptionStarted(state) {
      state.isTranscribing = true;
    },
    transcriptionEnded(state, { payload: failureCode }: PayloadAction<ApiErrorCode | null>) {
      state.isTranscribing = false;
      state.failureCode = failureCode;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(draftTyped, draftCleared), (state) => {
      state.emptyReason = null;
    }),
});

export const {
  recordingQueued,
  recordingDequeued,
  recordingGaveText,
  recordingGaveNoText,
  recordingResultReported,
  transcriptionStarted,
  transcriptionEnded,
} = voiceSlice.actions;
