import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { TIMER_REMINDER_ID } from '../domain/reminders';
import { useServices } from '../hooks/useServices';
import { useAppStore } from '../hooks/useStore';
import { selectActiveTimer } from '../store/selectors/timer';

/** Opens what a tapped notification is about. Call it from a screen that only a session shows. */
export function useReminderTaps(): void {
  const store = useAppStore();
  const navigation = useNavigation();
  const { notifier } = useServices();
  useEffect(
    () =>
      notifier.subscribeToTaps((itemId) => {
        if (itemId !== TIMER_REMINDER_ID) navigation.navigate('ItemDetail', { itemId });
        else if (selectActiveTimer(store.getState())) navigation.navigate('Timer');
      }),
    [navigation, notifier, store],
  );
}
