import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReminderDeliveryHint } from './ReminderDeliveryHint';
import type { Reminder } from '../../domain/records';
import { getReminderTime, type ReminderFields } from '../../domain/reminders';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { askNotificationPermission } from '../../store/thunks/notifications';
import { sizes, spacing } from '../../theme';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const OPTIONS: readonly { reminder: Reminder; label: string }[] = [
  { reminder: 'none', label: 'None' },
  { reminder: 'at', label: 'At time' },
  { reminder: '1h', label: '1 hour before' },
  { reminder: '1d', label: '1 day before' },
];

interface ReminderOptionsProps {
  value: ReminderFields;
  onChange: (reminder: Reminder) => void;
}

export function ReminderOptions({ value, onChange }: ReminderOptionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const isDenied = useAppSelector((state) => state.notifications.permission === 'denied');
  const formats = useDateFormats();
  const now = useNow();
  const reminderTime = getReminderTime(value);
  const isPast = reminderTime !== null && reminderTime <= now;
  const timeText =
    reminderTime &&
    formats.formatDeadline({ dueAt: reminderTime.getTime(), hasClockTime: true }, now);

  async function chooseReminder(reminder: Reminder): Promise<void> {
    if (reminder !== 'none' && (await dispatch(askNotificationPermission())) === 'denied') return;
    onChange(reminder);
  }

  return (
    <View style={styles.block}>
      <View style={styles.titleLine}>
        <Icon source={Bell} color="muted" size={sizes.iconSmall} />
        <Text variant="caption" color="muted">
          Remind me
        </Text>
      </View>
      <View role="radiogroup" aria-label="Remind me" style={styles.options}>
        {OPTIONS.map(({ reminder, label }) => (
          <Chip
            key={reminder}
            role="radio"
            label={label}
            isSelected={reminder === value.reminder}
            isDisabled={isDenied && reminder !== 'none'}
            onPress={() => void chooseReminder(reminder)}
            style={styles.option}
          />
        ))}
      </View>
      {timeText !== null && (
        <Text aria-live="polite" variant="caption" color={isPast ? 'warning' : 'muted'}>
          {isPast
            ? `${timeText} has already passed. Choose a later time to be reminded.`
            : `Reminder: ${timeText}`}
        </Text>
      )}
      <ReminderDeliveryHint hasReminder={reminderTime !== null && !isPast} />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.xs },
});
