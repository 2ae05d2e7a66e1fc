import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';
import { isAccurateEnough, type LocationFix } from '../domain/places';

const SLOW_FIX_MS = 6000;

export type LocationStatus =
  'locating' | 'located' | 'notAsked' | 'denied' | 'unavailable' | 'slow' | 'inaccurate';

interface LocationState {
  status: LocationStatus;
  /** Set only with the status `located`. */
  fix: LocationFix | null;
}

export interface LocationReading extends LocationState {
  /** Asks for permission where the system still allows that, and reads the position again. */
  requestLocation: () => void;
}

/**
 * Reads the position when the screen gains focus and when the app returns to the foreground.
 * Only `requestLocation`, or `shouldPrompt` on focus, shows the system's permission prompt.
 */
export function useLocationFix({ shouldPrompt = false } = {}): LocationReading {
  const { location } = useServices();
  const [state, setState] = useState<LocationState>({ status: 'locating', fix: null });
  const latestReadId = useRef(0);

  const readLocation = useCallback(
    async (canPrompt: boolean) => {
      const readId = (latestReadId.current += 1);
      const report = (status: LocationStatus, fix: LocationFix | null = null): void => {
        if (readId === latestReadId.current) setState({ status, fix });
      };
      let slowTimeout: ReturnType<typeof setTimeout> | undefined;
      try {
        const permission = await (canPrompt
          ? location.requestPermission()
          : location.getPermissionStatus());
        if (permission !== 'granted')
          return report(permission === 'denied' ? 'denied' : 'notAsked');
        report('locating');
        slowTimeout = setTimeout(() => report('slow'), SLOW_FIX_MS);
        const fix = await location.getCurrentFix();
        if (isAccurateEnough(fix)) report('located', fix);
        else report('inaccurate');
      } catch {
        report('unavailable');
      } finally {
        clearTimeout(slowTimeout);
      }
    },
    [location],
  );

  useFocusEffect(
    useCallback(() => {
      void readLocation(shouldPrompt);
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') void readLocation(false);
      });
      return () => subscription.remove();
    }, [readLocation, shouldPrompt]),
  );

  return { ...state, requestLocation: () => void readLocation(true) };
}
