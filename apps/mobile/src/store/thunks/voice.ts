/** The queue that turns recordings into text in the draft. */
import type { AudioUpload } from '../../services/api';
import { type ApiErrorCode, getErrorCode } from '../../services/apiErrors';
import { flushWrites } from '../persistence/loadStore';
import { selectIsSignedOut } from '../selectors/sync';
import { draftAppended } from '../slices/draftSlice';
import {
  type EmptyReason,
  recordingDequeued,
  recordingGaveNoText,
  recordingGaveText,
  recordingQueued,
  transcriptionEnded,
  transcriptionStarted,
} from '../slices/voiceSlice';
import { syncOrThrow } from '../sync/syncNow';
import type { AppThunk } from '../types';

/** The server would refuse the same audio again. */
const PERMANENT_CODES: readonly ApiErrorCode[] = [
  'invalid_audio',
  'audio_too_long',
  'payload_too_large',
];

type Transcription = { text: string } | { emptyReason: EmptyReason };

export function queueRecording(audioUri: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { createId, recordingStorage }) => {
    const recordingId = createId();
    await recordingStorage.keepAudio(audioUri, recordingId);
    if (selectIsSignedOut(getState())) await recordingStorage.deleteRecording(recordingId);
    else dispatch(recordingQueued(recordingId));
  };
}

function discardRecording(recordingId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { recordingStorage }) => {
    dispatch(recordingDequeued(recordingId));
    // The transcript reaches storage before its audio leaves it.
    await dispatch(flushWrites());
    await recordingStorage.deleteRecording(recordingId);
  };
}

export function discardRecordings(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await Promise.all(getState().voice.recordingIds.map((id) => dispatch(discardRecording(id))));
  };
}

/** Rejects only with an error after which another attempt can succeed. */
function transcribeAudio(audio: AudioUpload | undefined): AppThunk<Promise<Transcription>> {
  return async (_dispatch, _getState, { api }) => {
    if (!audio) return { emptyReason: 'invalid_audio' };
    try {
      const { text } = await api.transcribeAudio(audio);
      return text === '' ? { emptyReason: 'silence' } : { text };
    } catch (error) {
      if (!PERMANENT_CODES.includes(getErrorCode(error))) throw error;
      return { emptyReason: getErrorCode(error) };
    }
  };
}

function transcribeRecording(recordingId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { recordingStorage }) => {
    const audio = await recordingStorage.readRecording(recordingId);
    const transcription = await dispatch(transcribeAudio(audio));
    // The user may have discarded it, or signed out, during the request.
    if (!getState().voice.recordingIds.includes(recordingId)) return;
    if ('text' in transcription) {
      dispatch(draftAppended({ text: transcription.text, source: 'voice' }));
      dispatch(recordingGaveText());
    } else {
      dispatch(recordingGaveNoText(transcription.emptyReason));
    }
    await dispatch(discardRecording(recordingId));
  };
}

/** Transcribes the queue in order, and resolves to whether it is empty. */
export function transcribeRecordings(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const getOldestId = (): string | undefined => getState().voice.recordingIds[0];
    if (getOldestId() === undefined) return true;
    if (getState().voice.isTranscribing) return false;
    dispatch(transcriptionStarted());
    try {
      // Creates the account, where Start was tapped offline.
      await dispatch(syncOrThrow());
      for (let id = getOldestId(); id !== undefined; id = getOldestId()) {
        await dispatch(transcribeRecording(id));
      }
      dispatch(transcriptionEnded(null));
      return true;
    } catch (error) {
      dispatch(transcriptionEnded(getErrorCode(error)));
      return false;
    }
  };
}
