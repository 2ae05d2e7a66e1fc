import { MIN_GAP_MINUTES } from '../../domain/gaps';
import type { PickInputs } from '../../domain/pick/ranking';
import { getGapMinutesLeft, type Timer } from '../../domain/timer';
import { timerStarted, timerStopped } from '../slices/timerSlice';
import type { AppThunk } from '../types';
import { finishPick, type PickTarget, recordPickEvent, restartPick, showPickResult } from './pick';

export interface TimerRequest extends PickTarget {
  durationMinutes: number;
  pickInputs: PickInputs | null;
}

export function startTimer(request: TimerRequest): AppThunk {
  return (dispatch) => {
    dispatch(timerStarted({ ...request, startedAt: Date.now(), pausedMs: 0, pausedAt: null }));
    if (request.pickInputs) dispatch(recordPickEvent('started', request, request.pickInputs));
  };
}

/** Stops `timer` as done. After a Pick, the next one is for what remains of the gap, if any. */
export function finishTimer(timer: Timer): AppThunk {
  return (dispatch) => {
    dispatch(timerStopped());
    const { pickInputs } = timer;
    if (!pickInputs) return;
    dispatch(finishPick(timer, pickInputs));
    const minutesAvailable = getGapMinutesLeft(timer, pickInputs.minutesAvailable, Date.now());
    if (minutesAvailable < MIN_GAP_MINUTES) dispatch(restartPick());
    else dispatch(showPickResult({ ...pickInputs, minutesAvailable }));
  };
}
