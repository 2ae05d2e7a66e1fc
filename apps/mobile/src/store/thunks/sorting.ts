/** Sends captures to the sorter, and records how each request ended. */
import { moveCaptureToDraft } from './captures';
import { editRecords } from './editRecords';
import { readSystemSettings } from './settings';
import { NOTHING_FOUND } from '../../domain/captures';
import type { Capture, Proposal } from '../../domain/records';
import { createNextStamp } from '../../domain/timestamps';
import { type ApiErrorCode, getErrorCode } from '../../services/apiErrors';
import { selectUsualGapMinutes } from '../selectors/account';
import { selectCapture, selectCaptureEntries, selectCaptureEntry } from '../selectors/captures';
import { selectIsOnline } from '../selectors/sync';
import { draftCleared } from '../slices/draftSlice';
import { recordsEdited, recordsReceived } from '../slices/recordsSlice';
import { sortRequested, sortSettled } from '../slices/sortingSlice';
import { syncNow, syncOrThrow } from '../sync/syncNow';
import type { AppThunk, RootState } from '../types';

/** After these errors the capture waits for the worker instead of for the user's Retry. */
const WAITING_CODES: readonly ApiErrorCode[] = [
  'unreachable',
  'service_unavailable',
  'invalid_token',
];

type CaptureProgress = Pick<Capture, 'state' | 'errorMessage'>;

function isAwaitingResult(state: RootState, captureId: string): boolean {
  return selectCaptureEntry(state, captureId)?.status === 'sorting';
}

/** True when the server has everything that the sorter reads, which saves a sync's two requests. */
function isServerUpToDate({ records, session, sync }: RootState): boolean {
  return (
    session.credentials !== null &&
    sync.lastOutcome === 'succeeded' &&
    [...records.outbox.values()].every(({ collection }) => collection === 'captures')
  );
}

/**
 * Does nothing where the capture was discarded, or finished elsewhere, during the request. The
 * stamp is only just newer than the stored one, so that such a change also wins when it syncs later.
 */
function recordFailure(captureId: string, progress: CaptureProgress): AppThunk {
  return (dispatch, getState) => {
    const capture = selectCapture(getState(), captureId);
    if (!capture || !isAwaitingResult(getState(), captureId)) return;
    const updatedAt = createNextStamp(capture.updatedAt);
    dispatch(recordsEdited({ captures: [{ ...capture, ...progress, updatedAt }] }));
  };
}

function receiveProposals({ id, createdAt }: Capture, items: Proposal[]): AppThunk {
  return (dispatch, getState) => {
    if (items.length === 0) {
      dispatch(recordFailure(id, { state: 'failed', errorMessage: NOTHING_FOUND }));
    } else if (isAwaitingResult(getState(), id)) {
      const result = { id, captureId: id, items, createdAt, updatedAt: createdAt, deletedAt: null };
      dispatch(recordsReceived({ sortResults: [result] }));
      // Brings the new usage.
      void dispatch(syncNow());
    }
  };
}

/** Resolves to the error's code, or null. The server counts a capture once, however often it is sent. */
function requestSort(captureId: string): AppThunk<Promise<ApiErrorCode | null>> {
  return async (dispatch, getState, { api }) => {
    if (getState().sorting.requestedIds.includes(captureId)) return null;
    dispatch(sortRequested(captureId));
    try {
      if (!isServerUpToDate(getState())) await dispatch(syncOrThrow());
      const capture = selectCapture(getState(), captureId);
      if (!capture || !isAwaitingResult(getState(), captureId)) return null;
      const { items } = await api.sortCapture({
        captureId,
        text: capture.rawText,
        capturedAt: capture.createdAt,
        ...dispatch(readSystemSettings()),
        usualGapMinutes: selectUsualGapMinutes(getState()),
      });
      dispatch(receiveProposals(capture, items));
      return null;
    } catch (error) {
      const code = getErrorCode(error);
      const progress: CaptureProgress = WAITING_CODES.includes(code)
        ? { state: 'pending', errorMessage: null }
        : { state: 'failed', errorMessage: code };
      dispatch(recordFailure(captureId, progress));
      return code;
    } finally {
      dispatch(sortSettled(captureId));
    }
  };
}

/** Moves the draft into a new capture, which is `pending` while the device is offline. */
export function captureDraft(): AppThunk<Pick<Capture, 'id' | 'state'>> {
  return (dispatch, getState, { createId }) => {
    const { text, source } = getState().draft;
    const id = createId();
    const state = selectIsOnline(getState()) ? 'sorting' : 'pending';
    const rawText = text.trim();
    dispatch(
      editRecords({ create: { captures: [{ id, rawText, source, state, errorMessage: null }] } }),
    );
    dispatch(draftCleared());
    return { id, state };
  };
}

/** Over the free limit, the text returns to the draft. */
export function sortNewCapture(captureId: string): AppThunk<Promise<ApiErrorCode | null>> {
  return async (dispatch) => {
    const code = await dispatch(requestSort(captureId));
    if (code === 'sort_limit_reached') dispatch(moveCaptureToDraft(captureId));
    return code;
  };
}

export function retrySort(captureId: string): AppThunk<Promise<ApiErrorCode | null>> {
  return (dispatch) => {
    dispatch(
      editRecords({
        update: { captures: [{ id: captureId, state: 'sorting', errorMessage: null }] },
      }),
    );
    return dispatch(requestSort(captureId));
  };
}

/** Sends the captures whose request ended with the process that made it. */
export function resendInterruptedSorts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    for (const { capture, status } of selectCaptureEntries(getState())) {
      if (status === 'sorting') await dispatch(requestSort(capture.id));
    }
  };
}
