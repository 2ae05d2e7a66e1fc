import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';

import type { IconSource } from '../../components/common/Icon';
import { useCompletion } from '../../hooks/useCompletion';
import { useAppDispatch } from '../../hooks/useStore';
import type { ActiveTimer } from '../../store/selectors/timer';
import { timerPaused, timerResumed } from '../../store/slices/timerSlice';
import { finishTimer } from '../../store/thunks/timer';

export interface TimerControls {
  pauseControl: { label: string; icon: IconSource; onPress: () => void };
  finishStep: () => void;
}

/** The controls that the timer screen and the timer bar share. */
export function useTimerControls({ timer, item }: ActiveTimer): TimerControls {
  const dispatch = useAppDispatch();
  const { completeStep } = useCompletion();
  return {
    pauseControl:
      timer.pausedAt === null
        ? { label: 'Pause', icon: Pause, onPress: () => dispatch(timerPaused(Date.now())) }
        : { label: 'Resume', icon: Play, onPress: () => dispatch(timerResumed(Date.now())) },
    finishStep() {
      dispatch(finishTimer(timer));
      void completeStep(item, timer.stepId);
    },
  };
}
