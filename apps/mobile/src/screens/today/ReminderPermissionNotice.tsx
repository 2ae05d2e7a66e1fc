import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { NoticeCard } from '../../components/common/NoticeCard';
import { formatCount } from '../../domain/wording';
import { useNotificationRemedy } from '../../hooks/useNotificationRemedy';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectItemReminders } from '../../store/selectors/reminders';

/** Says that reminders, such as those set on another device, cannot be shown on this one. */
export function ReminderPermissionNotice(): ReactElement | null {
  const now = useNow();
  const remedy = useNotificationRemedy();
  const reminderCount = useAppSelector(
    (state) => selectItemReminders(state).filter(({ at }) => at > now).length,
  );
  if (!remedy || reminderCount === 0) return null;
  return (
    <NoticeCard
      icon={BellOff}
      tone="warning"
      title={`${formatCount(reminderCount, 'reminder')} can’t reach you here`}
      message={remedy.instruction}
      onPress={remedy.action?.onPress}
    />
  );
}
