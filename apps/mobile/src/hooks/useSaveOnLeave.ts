import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls the latest `save` when the component unmounts and when the app leaves the foreground. */
export function useSaveOnLeave(save: () => void): void {
  const saveLatest = useEffectEvent(save);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') saveLatest();
    });
    return () => {
      subscription.remove();
      saveLatest();
    };
  }, []);
}
