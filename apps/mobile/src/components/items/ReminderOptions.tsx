import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Reminder } from '../../domain/records';
import { getReminderTime, type ReminderFields } from '../../domain/reminders';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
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
  const formats = useDateFormats();
  const now = useNow();
  const reminderTime = getReminderTime(value);
  const isPast = reminderTime !== null && reminderTime <= now;
  const timeText =
    reminderTime &&
    formats.formatDeadline({ dueAt: reminderTime.getTime(), hasClockTime: true }, now);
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
            onPress={() => onChange(reminder)}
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
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: spacing.sm },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: { flexGrow: 1, minWidth: '45%', paddingHorizontal: spacing.xs },
});
