import { millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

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

function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** The component renders again each time the displayed second changes. */
export function useCountdown(timer: Timer): Countdown {
  const remainingSeconds = useSyncExternalStore(subscribeToTicks, () =>
    Math.ceil(getRemainingMs(timer, Date.now()) / millisecondsInSecond),
  );
  return {
    text: formatSeconds(remainingSeconds),
    remainingFraction: remainingSeconds / (timer.durationMinutes * secondsInMinute),
    isFinished: remainingSeconds === 0,
    isPaused: timer.pausedAt !== null,
  };
}
