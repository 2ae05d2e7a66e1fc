import { millisecondsInMinute } from 'date-fns/constants';

import type { PickInputs } from './pick/ranking';

/** Held as timestamps in milliseconds, so that it runs on while the app is closed. */
export interface Timer {
  itemId: string;
  stepId: string | null;
  /** The inputs of the Pick that started it; null when it was started from the plan. */
  pickInputs: PickInputs | null;
  durationMinutes: number;
  startedAt: number;
  /** The total length of the pauses that have ended. */
  pausedMs: number;
  pausedAt: number | null;
}

function getScheduledEnd({ startedAt, pausedMs, durationMinutes }: Timer): number {
  return startedAt + pausedMs + durationMinutes * millisecondsInMinute;
}

/** When the timer ends; null while it is paused. */
export function getTimerEnd(timer: Timer): number | null {
  return timer.pausedAt === null ? getScheduledEnd(timer) : null;
}

export function getRemainingMs(timer: Timer, now: number): number {
  const remainingMs = getScheduledEnd(timer) - (timer.pausedAt ?? now);
  return Math.min(Math.max(0, remainingMs), timer.durationMinutes * millisecondsInMinute);
}

/** Time since the end counts as a pause, so the extension always gives its full length. */
export function extendTimer(timer: Timer, extraMinutes: number, now: number): Timer {
  const overrunMs = Math.max(0, (timer.pausedAt ?? now) - getScheduledEnd(timer));
  return {
    ...timer,
    durationMinutes: timer.durationMinutes + extraMinutes,
    pausedMs: timer.pausedMs + overrunMs,
  };
}

/** What remains of the gap. Pauses count, because the gap runs on during them. */
export function getGapMinutesLeft(timer: Timer, gapMinutes: number, now: number): number {
  return Math.max(0, gapMinutes - Math.round((now - timer.startedAt) / millisecondsInMinute));
}
