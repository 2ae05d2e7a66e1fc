import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';

import { NoticeCard } from '../../components/common/NoticeCard';
import { useFeedback } from '../../components/feedback/feedbackContext';
import { isSameLocalTime } from '../../domain/calendar';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { readSystemSettings, updateSettings } from '../../store/thunks/settings';

/** Signing in keeps the account's timezone. Where the device's differs, this offers to replace it. */
export function TimezoneNotice({ now }: { now: Date }): ReactElement | null {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const { timezone } = useServices().locale.getLocaleSettings();
  const accountTimezone = useAppSelector((state) => state.account.timezone);
  if (!accountTimezone || isSameLocalTime(accountTimezone, timezone, now)) return null;

  function applyDeviceTimezone(): void {
    dispatch(updateSettings(dispatch(readSystemSettings())));
    showToast({ message: 'New plans follow this device’s time', icon: Globe });
  }

  return (
    <NoticeCard
      icon={Globe}
      tone="warning"
      title="Use this device’s time zone"
      message="Your plans are made for another one, so their times are off here."
      onPress={applyDeviceTimezone}
    />
  );
}
