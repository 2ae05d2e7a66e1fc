import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactElement } from 'react';

import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { flushWrites } from '../../store/persistence/loadStore';
import { NoticeCard } from '../common/NoticeCard';

export function FailedWriteNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const hasFailedWrite = useAppSelector((state) => state.device.hasFailedWrite);
  if (!hasFailedWrite) return null;
  return (
    <NoticeCard
      icon={HardDrive}
      tone="danger"
      title="Can’t save on this device"
      message="Keep Meantime open, free up some space, then tap to try again."
      onPress={() => void dispatch(flushWrites())}
    />
  );
}
