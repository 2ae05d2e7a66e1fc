import { useEffect, useState } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useAppSelector } from '../../../hooks/useStore';

interface MicrophonePermission {
  isDenied: boolean;
  requestPermission: () => Promise<boolean>;
}

/** Reads the permission again when the app returns, for example from the system settings. */
export function useMicrophonePermission(): MicrophonePermission {
  const { recorder } = useServices();
  const isInForeground = useAppSelector((state) => state.device.isInForeground);
  const [isDenied, setIsDenied] = useState(false);
  useEffect(() => {
    if (isInForeground) void recorder.isPermissionDenied().then(setIsDenied);
  }, [isInForeground, recorder]);
  return {
    isDenied,
    async requestPermission() {
      const isGranted = await recorder.requestPermission();
      setIsDenied(!isGranted);
      return isGranted;
    },
  };
}
