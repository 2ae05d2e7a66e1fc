import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect } from 'react';

import { useAppSelector } from './useStore';
import { useFeedback } from '../components/feedback/feedbackContext';

/** Reports a failed write on whichever screen is open. The tabs show a lasting notice as well. */
export function useFailedWriteToast(): void {
  const { showToast } = useFeedback();
  const hasFailedWrite = useAppSelector((state) => state.device.hasFailedWrite);
  useEffect(() => {
    if (hasFailedWrite) showToast({ message: 'That wasn’t saved on this device', icon: HardDrive });
  }, [hasFailedWrite, showToast]);
}
