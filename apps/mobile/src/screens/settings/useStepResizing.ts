import Scissors from 'lucide-react-native/icons/scissors';
import { useEffect, useRef, useState } from 'react';

import { formatCount } from '../../domain/wording';
import { useAppStore } from '../../hooks/useStore';
import { useUndoToast } from '../../hooks/useUndoToast';
import { ERROR_MESSAGES } from '../../services/apiErrors';
import { selectItemsToResize } from '../../store/selectors/resizing';
import { type ResizeResult, resizeSteps } from '../../store/thunks/resizeSteps';

interface StepResizing {
  /** Null unless a run is in progress. */
  progress: { attemptedCount: number; totalCount: number } | null;
  /** Why the latest run left items as they were. */
  failure: string | null;
  startResizing: () => void;
  stopResizing: () => void;
}

function describeFailure({ errorCode }: ResizeResult): string {
  switch (errorCode) {
    case 'unreachable':
      return 'Resizing needs a connection. Try again once you’re online.';
    case 'rate_limited':
      return 'That’s as many as we can resize at once. Carry on in a quarter of an hour.';
    case 'sorting_failed':
    case null:
      return 'We couldn’t write shorter steps for these. Try again, or edit them by hand.';
    default:
      return ERROR_MESSAGES[errorCode];
  }
}

/** Runs `resizeSteps` until it ends, is stopped, or the component unmounts; then offers Undo. */
export function useStepResizing(): StepResizing {
  const store = useAppStore();
  const showUndoToast = useUndoToast();
  const [progress, setProgress] = useState<StepResizing['progress']>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const controller = useRef<AbortController>(undefined);
  useEffect(() => () => controller.current?.abort(), []);

  async function runResizing(): Promise<void> {
    controller.current = new AbortController();
    const { signal } = controller.current;
    const totalCount = selectItemsToResize(store.getState()).length;
    const onProgress = (attemptedCount: number): void =>
      setProgress({ attemptedCount, totalCount });
    setFailure(null);
    onProgress(0);

    const result = await store.dispatch(resizeSteps({ signal, onProgress }));

    const isComplete = selectItemsToResize(store.getState()).length === 0;
    setProgress(null);
    if (!isComplete && !signal.aborted) setFailure(describeFailure(result));
    if (result.resizedCount === 0) return;
    const countText = isComplete
      ? formatCount(result.resizedCount, 'item')
      : `${result.resizedCount} of ${formatCount(totalCount, 'item')}`;
    showUndoToast(`Steps resized for ${countText}`, Scissors, result.undoEdit);
  }

  return {
    progress,
    failure,
    startResizing: () => void runResizing(),
    stopResizing: () => controller.current?.abort(),
  };
}
