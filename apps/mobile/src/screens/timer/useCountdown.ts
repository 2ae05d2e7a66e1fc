import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { useMemo, useSyncExternalStore } from 'react';

import { getRemainingMs, type Timer } from '../../domain/timer';
import { formatSeconds } from '../../domain/wording';

/** Shorter than a second, so that the display never skips one. */
const POLL_INTERVAL_MS = 250;

export interface Countdown {
  text: string;
  remainingFraction: number;
  isFinished: boolean;
  isPaused: boolean;
}

interface SecondsStore {
  subscribe: (onChange: () => void) => () => void;
  getSnapshot: () => number;
}

/** Reads the clock only on a tick, so that the snapshot cannot change during a render. */
function createSecondsStore(timer: Timer): SecondsStore {
  const readSeconds = (): number =>
    Math.ceil(getRemainingMs(timer, Date.now()) / millisecondsInSecond);
  let remainingSeconds = readSeconds();
  return {
    subscribe(onChange) {
      const interval = setInterval(() => {
        remainingSeconds = readSeconds();
        onChange();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(interval);
    },
    getSnapshot: () => remainingSeconds,
  };
}

/** The component renders again each time the displayed second changes. */
export function useCountdown(timer: Timer): Countdown {
  const { subscribe, getSnapshot } = useMemo(() => createSecondsStore(timer), [timer]);
  const remainingSeconds = useSyncExternalStore(subscribe, getSnapshot);
  return {
    text: formatSeconds(remainingSeconds),
    remainingFraction: remainingSeconds / (timer.durationMinutes * secondsInMinute),
    isFinished: remainingSeconds === 0,
    isPaused: timer.pausedAt !== null,
  };
}
