import Sparkles from 'lucide-react-native/icons/sparkles';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useStepRegeneration } from './useStepRegeneration';
import { Button } from '../../../components/common/Button';
import { NoticeCard } from '../../../components/common/NoticeCard';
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
  const { isBusy, failure, startRegeneration } = useStepRegeneration(item.id);

  function changeSteps(editedSteps: EditableStep[]): void {
    const undoEdit = dispatch(saveSteps(item.id, steps, editedSteps));
    const deletedStep = steps.find((step) => !editedSteps.some(({ id }) => id === step.id));
    if (deletedStep) showUndoToast(`${quoteTitle(deletedStep.text)} deleted`, Trash, undoEdit);
  }

  function toggleStep(step: EditableStep): void {
    if (step.done) dispatch(setStepDone(step.id, false));
    else void completeStep(item, step.id);
  }

  const regenerateButton = (
    <Button
      isCompact
      variant="link"
      icon={Sparkles}
      label={steps.length === 0 ? 'Suggest steps' : 'Regenerate steps'}
      isBusy={isBusy}
      onPress={startRegeneration}
    />
  );
  return (
    <StepsEditor
      value={steps}
      action={regenerateButton}
      notice={failure && <NoticeCard tone="warning" {...failure} onPress={startRegeneration} />}
      saveDelayMs={SAVE_DELAY_MS}
      onChange={changeSteps}
      onToggle={toggleStep}
    />
  );
}
