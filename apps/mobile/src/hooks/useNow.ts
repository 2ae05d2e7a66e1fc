import { millisecondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function getMinuteStart(): number {
  return Date.now() - (Date.now() % millisecondsInMinute);
}

function subscribeToMinutes(onChange: () => void): () => void {
  let timeout: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timeout = setTimeout(
      () => {
        onChange();
        scheduleTick();
      },
      getMinuteStart() + millisecondsInMinute - Date.now(),
    );
  }
  scheduleTick();
  // Timers are suspended in the background.
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timeout);
    subscription.remove();
  };
}

/** The start of the current minute. The component renders again when the minute changes. */
export function useNow(): Date {
  const minuteStart = useSyncExternalStore(subscribeToMinutes, getMinuteStart);
  return useMemo(() => new Date(minuteStart), [minuteStart]);
}
