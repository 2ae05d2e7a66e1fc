import type { RecordEdit, RecordPatch } from './editRecords';
import { replaceGeneratedSteps } from './steps';
import type { NextStep } from '../../domain/records';
import { type ApiErrorCode, getErrorCode } from '../../services/apiErrors';
import { selectItemsToResize } from '../selectors/resizing';
import { syncOrThrow } from '../sync/syncNow';
import type { AppThunk } from '../types';

interface ResizeOptions {
  /** Once aborted, no further item is requested. */
  signal: AbortSignal;
  onProgress: (attemptedCount: number) => void;
}

export interface ResizeResult {
  resizedCount: number;
  /** The latest failure, if any. */
  errorCode: ApiErrorCode | null;
  /** Restores the steps of every resized item. */
  undoEdit: RecordEdit;
}

/**
 * Regenerates the steps of each item in `selectItemsToResize`, one request at a time. An item that
 * the server cannot handle is skipped; any other failure ends the run, and keeps what was done.
 */
export function resizeSteps({
  signal,
  onProgress,
}: ResizeOptions): AppThunk<Promise<ResizeResult>> {
  return async (dispatch, getState) => {
    const undoPatches: RecordPatch<NextStep>[] = [];
    let resizedCount = 0;
    let errorCode: ApiErrorCode | null = null;

    async function resizeItem(itemId: string): Promise<void> {
      try {
        const undoEdit = await dispatch(replaceGeneratedSteps(itemId, 'resize'));
        if (!undoEdit) return;
        undoPatches.push(...(undoEdit.update?.steps ?? []));
        resizedCount += 1;
      } catch (error) {
        if (getErrorCode(error) !== 'sorting_failed') throw error;
        errorCode = 'sorting_failed';
      }
    }

    try {
      await dispatch(syncOrThrow());
      for (const [index, item] of selectItemsToResize(getState()).entries()) {
        if (signal.aborted) break;
        await resizeItem(item.id);
        onProgress(index + 1);
      }
    } catch (error) {
      errorCode = getErrorCode(error);
    }
    return { resizedCount, errorCode, undoEdit: { update: { steps: undoPatches } } };
  };
}
