import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { StepsEditor } from '../../../components/items/StepsEditor';
import type { Item } from '../../../domain/records';
import type { EditableStep } from '../../../domain/steps';
import { quoteTitle } from '../../../domain/wording';
import { useCompletion } from '../../../hooks/useCompletion';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { selectSteps } from '../../../store/selectors/records';
import { setStepDone } from '../../../store/thunks/items';
import { saveSteps } from '../../../store/thunks/steps';
import { SAVE_DELAY_MS } from '../saveDelay';

export function StepsSection({ item }: { item: Item }): ReactElement {
  const dispatch = useAppDispatch();
  const steps = useAppSelector((state) => selectSteps(state, item.id));
  const { completeStep } = useCompletion();
  const showUndoToast = useUndoToast();

  function changeSteps(editedSteps: EditableStep[]): void {
    const undoEdit = dispatch(saveSteps(item.id, steps, editedSteps));
    const deletedStep = steps.find((step) => !editedSteps.some(({ id }) => id === step.id));
    if (deletedStep) showUndoToast(`${quoteTitle(deletedStep.text)} deleted`, Trash, undoEdit);
  }

  function toggleStep(step: EditableStep): void {
    if (step.done) dispatch(setStepDone(step.id, false));
    else void completeStep(item, step.id);
  }

  return (
    <StepsEditor
      value={steps}
      saveDelayMs={SAVE_DELAY_MS}
      onChange={changeSteps}
      onToggle={toggleStep}
    />
  );
}
