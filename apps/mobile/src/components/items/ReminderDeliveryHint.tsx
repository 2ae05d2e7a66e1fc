import type { ReactElement } from 'react';

import { useNotificationRemedy } from '../../hooks/useNotificationRemedy';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { Button } from '../common/Button';
import { HintLine } from '../common/HintLine';

/** Says what could keep a reminder from arriving on this device, with the remedy. */
export function ReminderDeliveryHint({
  hasReminder,
}: {
  hasReminder: boolean;
}): ReactElement | null {
  const { needsOpenPage, openExactAlarmSettings } = useServices().notifier;
  const isDenied = useAppSelector((state) => state.notifications.permission === 'denied');
  const remedy = useNotificationRemedy();

  if (remedy && (hasReminder || isDenied)) {
    const problem = hasReminder ? 'This reminder can’t reach you here.' : 'Reminders are off.';
    return (
      <HintLine color="warning" text={`${problem} ${remedy.instruction}`}>
        {remedy.action && <Button {...remedy.action} variant="link" isCompact />}
      </HintLine>
    );
  }
  if (!hasReminder) return null;
  if (needsOpenPage) return <HintLine text="Reminders need this page to stay open." />;
  if (!openExactAlarmSettings) return null;
  return (
    <HintLine text="It can come late unless Meantime may set “Alarms & reminders”.">
      <Button label="Check the setting" variant="link" isCompact onPress={openExactAlarmSettings} />
    </HintLine>
  );
}
