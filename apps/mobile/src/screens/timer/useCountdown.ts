import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

import { formatCountdown, getRemainingMs, type Timer } from '../../domain/timer';

/** Shorter than a second, so that the display never skips one. */
const POLL_INTERVAL_MS = 250;

export interface Countdown {
  text: string;
  remainingFraction: number;
  isFinished: boolean;
  isPaused: boolean;
}

function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** The component renders again each time the displayed second changes. */
export function useCountdown(timer: Timer): Countdown {
  const remainingMs = useSyncExternalStore(
    subscribeToTicks,
    () => Math.ceil(getRemainingMs(timer, Date.now()) / 1000) * 1000,
  );
  return {
    text: formatCountdown(remainingMs),
    remainingFraction: remainingMs / (timer.durationMinutes * millisecondsInMinute),
    isFinished: remainingMs === 0,
    isPaused: timer.pausedAt !== null,
  };
}
