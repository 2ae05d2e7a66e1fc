import CircleCheck from 'lucide-react-native/icons/circle-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useMemo } from 'react';

import { useServices } from './useServices';
import { useAppStore } from './useStore';
import { useUndoToast } from './useUndoToast';
import { useFeedback } from '../components/feedback/feedbackContext';
import type { Item } from '../domain/records';
import { getFirstOpenStep } from '../domain/steps';
import { quoteTitle } from '../domain/wording';
import { selectSteps } from '../store/selectors/records';
import { setStepDone, updateItem } from '../store/thunks/items';

export interface Completion {
  completeItem: (item: Item) => void;
  reopenItem: (item: Item) => void;
  /**
   * Completes the step, and asks "Mark item done?" after the last one. With a null `stepId` the
   * item is its own step. Resolves once any question is answered.
   */
  completeStep: (item: Item, stepId: string | null) => Promise<void>;
}

/** Completing an item or a step, with haptics and Undo, the same on every screen. */
export function useCompletion(): Completion {
  const store = useAppStore();
  const { haptics } = useServices();
  const { showDialog } = useFeedback();
  const showUndoToast = useUndoToast();

  return useMemo(() => {
    function completeItem(item: Item): void {
      haptics.signalSuccess();
      const undoEdit = store.dispatch(updateItem({ id: item.id, status: 'done' }));
      showUndoToast(`${quoteTitle(item.title)} done`, CircleCheck, undoEdit);
    }

    function reopenItem(item: Item): void {
      const undoEdit = store.dispatch(updateItem({ id: item.id, status: 'open' }));
      showUndoToast(`${quoteTitle(item.title)} reopened`, RotateCcw, undoEdit);
    }

    async function completeStep(item: Item, stepId: string | null): Promise<void> {
      if (stepId === null) return completeItem(item);
      haptics.signalSuccess();
      const undoEdit = store.dispatch(setStepDone(stepId, true));
      const steps = selectSteps(store.getState(), item.id);
      if (item.status === 'open' && !getFirstOpenStep(steps)) {
        const choice = await showDialog({
          icon: CircleCheck,
          title: 'Mark item done?',
          message: `That was the last step of ${quoteTitle(item.title)}.`,
          choices: [{ value: 'done', label: 'Mark done' }],
          dismissLabel: 'Not yet',
        });
        if (choice === 'done') return completeItem(item);
      }
      const stepText = steps.find(({ id }) => id === stepId)?.text ?? item.title;
      showUndoToast(`${quoteTitle(stepText)} done`, CircleCheck, undoEdit);
    }

    return { completeItem, reopenItem, completeStep };
  }, [haptics, showDialog, showUndoToast, store]);
}
