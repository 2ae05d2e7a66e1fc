import { useNavigation } from '@react-navigation/native';
import TimerIcon from 'lucide-react-native/icons/timer';

import { useAppStore } from './useStore';
import { useFeedback } from '../components/feedback/feedbackContext';
import { quoteTitle } from '../domain/wording';
import { selectActiveTimer } from '../store/selectors/timer';
import { askNotificationPermission } from '../store/thunks/notifications';
import { getPickKey } from '../store/thunks/pick';
import { startTimer, type TimerRequest } from '../store/thunks/timer';

/** Returns a function that opens the timer for a step. It asks before replacing another step's. */
export function useStartTimer(): (request: TimerRequest) => Promise<void> {
  const store = useAppStore();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();

  return async (request) => {
    const active = selectActiveTimer(store.getState());
    const isSameStep = active !== null && getPickKey(active.timer) === getPickKey(request);
    if (active && !isSameStep) {
      const choice = await showDialog({
        icon: TimerIcon,
        title: 'Switch to this one?',
        message: `The timer for ${quoteTitle(active.text)} will stop.`,
        choices: [{ value: 'switch', label: 'Switch' }],
      });
      if (!choice) return;
    }
    if (!isSameStep) store.dispatch(startTimer(request));
    navigation.navigate('Timer');
    void store.dispatch(askNotificationPermission());
  };
}
