import { useEffect } from 'react';

import { getTimerEnd } from '../../domain/timer';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectActiveTimer } from '../../store/selectors/timer';
import { timerStopped } from '../../store/slices/timerSlice';

/** Signals the timer's end, and stops a timer whose step was finished or deleted elsewhere. */
export function useTimerLifecycle(): void {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const hasTimer = useAppSelector((state) => state.timer.current !== null);
  const active = useAppSelector(selectActiveTimer);
  const endAt = active && getTimerEnd(active.timer);

  useEffect(() => {
    if (hasTimer && !active) dispatch(timerStopped());
  }, [active, dispatch, hasTimer]);

  useEffect(() => {
    if (endAt === null || endAt <= Date.now()) return;
    const timeout = setTimeout(() => haptics.signalSuccess(), endAt - Date.now());
    return () => clearTimeout(timeout);
  }, [endAt, haptics]);
}
