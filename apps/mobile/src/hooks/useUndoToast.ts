import { useCallback } from 'react';

import { useAppDispatch } from './useStore';
import type { IconSource } from '../components/common/Icon';
import { useFeedback } from '../components/feedback/feedbackContext';
import { editRecords, type RecordEdit } from '../store/thunks/editRecords';

type ShowUndoToast = (message: string, icon: IconSource, undoEdit: RecordEdit) => void;

/** Returns a function that shows a toast whose Undo applies the edit that `editRecords` returned. */
export function useUndoToast(): ShowUndoToast {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  return useCallback(
    (message, icon, undoEdit) =>
      showToast({
        message,
        icon,
        action: { label: 'Undo', onPress: () => dispatch(editRecords(undoEdit)) },
      }),
    [dispatch, showToast],
  );
}
