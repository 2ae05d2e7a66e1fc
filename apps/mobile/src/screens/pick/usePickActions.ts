import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import SkipForward from 'lucide-react-native/icons/skip-forward';

import { type PickMoment, toPickTarget } from './usePickMoment';
import { useFeedback } from '../../components/feedback/feedbackContext';
import type { Candidate } from '../../domain/pick/ranking';
import { quoteTitle } from '../../domain/wording';
import { useCompletion } from '../../hooks/useCompletion';
import { useStartTimer } from '../../hooks/useStartTimer';
import { useAppDispatch } from '../../hooks/useStore';
import { useUndoToast } from '../../hooks/useUndoToast';
import { finishPick, setAsideUntilTomorrow, skipPick, undoSkip } from '../../store/thunks/pick';

export interface PickActions {
  openItem: () => void;
  skipItem: () => void;
  startStep: () => void;
  finishStep: () => void;
  setAsideItem: () => void;
}

export function usePickActions(winner: Candidate, moment: PickMoment): PickActions {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const showUndoToast = useUndoToast();
  const { completeStep } = useCompletion();
  const startTimer = useStartTimer();
  const { item, action } = winner;
  const { inputs, ranking } = moment;
  const target = toPickTarget(winner);

  return {
    openItem: () => navigation.navigate('ItemDetail', { itemId: item.id }),
    skipItem() {
      if (moment.isOverLimit(ranking.runnerUp)) {
        return navigation.navigate('Paywall', { reason: 'picks' });
      }
      dispatch(skipPick(target, inputs));
      showToast({
        icon: SkipForward,
        message: `Skipped ${quoteTitle(item.title)}`,
        action: { label: 'Undo', onPress: () => dispatch(undoSkip(item.id)) },
      });
    },
    startStep: () =>
      void startTimer({ ...target, durationMinutes: action.minutes, pickInputs: inputs }),
    finishStep() {
      dispatch(finishPick(target, inputs));
      void completeStep(item, action.stepId);
    },
    setAsideItem() {
      const undoEdit = dispatch(setAsideUntilTomorrow(item.id));
      showUndoToast(`${quoteTitle(item.title)} can wait until tomorrow`, CalendarClock, undoEdit);
    },
  };
}
