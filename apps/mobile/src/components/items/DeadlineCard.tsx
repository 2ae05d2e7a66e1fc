import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PostponementRow } from './PostponementRow';
import { ReminderOptions } from './ReminderOptions';
import { toClockTime, toDayKey, toLocalDate } from '../../domain/calendar';
import { resolveDeadline } from '../../domain/deadlines';
import type { Reminder } from '../../domain/records';
import {
  clearDeadline,
  getActivePostponement,
  type Schedule,
  setDeadline,
} from '../../domain/schedule';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { Card } from '../common/Card';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { IconDisc } from '../common/IconDisc';
import { Section } from '../common/Section';
import { DatePickerSheet } from '../forms/DatePickerSheet';
import { TimePickerDialog } from '../forms/TimePickerDialog';
import { Toggle } from '../forms/Toggle';

const MORNING_TIME = '09:00';
const LAST_MINUTE = '23:59';

/** The time picker carries the reminder that applies once a time is set. */
type OpenPicker = { name: 'day' } | { name: 'time'; reminder: Reminder };

interface DeadlineCardProps {
  value: Schedule;
  onChange: (changes: Partial<Schedule>) => void;
}

/** The day after a "not before" date: on the same day, that date would follow the deadline. */
function suggestDueDate(schedule: Schedule, now: Date): Date {
  const postponedUntil = getActivePostponement(schedule, now);
  return postponedUntil ? addDays(toLocalDate(postponedUntil), 1) : now;
}

/** The next full hour for a deadline today, so that the suggestion is never in the past. */
function suggestClockTime(day: string, now: Date): string {
  if (day !== toDayKey(now)) return MORNING_TIME;
  const nextHour = startOfHour(addHours(now, 1));
  return toDayKey(nextHour) === day ? toClockTime(nextHour) : LAST_MINUTE;
}

export function DeadlineCard({ value, onChange }: DeadlineCardProps): ReactElement {
  const formats = useDateFormats();
  const now = useNow();
  const [picker, setPicker] = useState<OpenPicker | null>(null);
  const deadline = resolveDeadline(value);
  const dueDate = deadline ? new Date(deadline.dueAt) : suggestDueDate(value, now);
  const day = toDayKey(dueDate);
  const clockTime = deadline?.hasClockTime ? toClockTime(dueDate) : null;
  const dayText = formats.formatDate(dueDate, now);
  const timeText = formats.formatTime(dueDate);

  function chooseReminder(reminder: Reminder): void {
    if (reminder !== 'none' && clockTime === null) setPicker({ name: 'time', reminder });
    else onChange({ reminder });
  }

  return (
    <Section title="Deadline">
      <Card style={styles.card}>
        <Toggle
          label="Has a deadline"
          leading={<IconDisc icon={CalendarClock} />}
          isOn={deadline !== null}
          onChange={(isOn) =>
            onChange(isOn ? setDeadline(value, day, null, now) : clearDeadline(value))
          }
        />
        {deadline && (
          <>
            <View style={styles.chips}>
              <Chip
                icon={CalendarDays}
                label={dayText}
                accessibilityLabel={`Date, ${dayText}`}
                onPress={() => setPicker({ name: 'day' })}
                style={styles.chip}
              />
              <View style={[styles.line, styles.chip]}>
                <Chip
                  icon={Clock}
                  label={clockTime ? timeText : 'Add a time'}
                  accessibilityLabel={clockTime ? `Time, ${timeText}` : undefined}
                  onPress={() => setPicker({ name: 'time', reminder: value.reminder })}
                  style={styles.grow}
                />
                {clockTime !== null && (
                  <IconButton
                    icon={X}
                    label="Remove the time"
                    variant="plain"
                    onPress={() => onChange(setDeadline(value, day, null, now))}
                  />
                )}
              </View>
            </View>
            <ReminderOptions value={value} onChange={chooseReminder} />
          </>
        )}
        <PostponementRow
          value={value}
          onChange={(nextDay) => onChange({ postponedUntil: nextDay })}
        />
      </Card>
      {picker?.name === 'day' && (
        <DatePickerSheet
          title="Deadline"
          value={day}
          onChange={(nextDay) => onChange(setDeadline(value, nextDay, clockTime, now))}
          onClose={() => setPicker(null)}
        />
      )}
      {picker?.name === 'time' && (
        <TimePickerDialog
          title={clockTime || picker.reminder === 'none' ? 'Due at' : 'A reminder needs a due time'}
          value={clockTime ?? suggestClockTime(day, now)}
          onChange={(time) =>
            onChange({ ...setDeadline(value, day, time, now), reminder: picker.reminder })
          }
          onClose={() => setPicker(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, minWidth: '45%' },
  line: { flexDirection: 'row', alignItems: 'center' },
  grow: { flexGrow: 1 },
});
