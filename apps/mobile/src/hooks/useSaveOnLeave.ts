import { useEffect, useEffectEvent } from 'react';

import { useAppSelector } from './useStore';

/** Calls the latest `save` when the component unmounts and when the app leaves the foreground. */
export function useSaveOnLeave(save: () => void): void {
  const isInForeground = useAppSelector((state) => state.device.isInForeground);
  const saveLatest = useEffectEvent(save);
  useEffect(() => {
    if (!isInForeground) saveLatest();
  }, [isInForeground]);
  useEffect(() => () => saveLatest(), []);
}
