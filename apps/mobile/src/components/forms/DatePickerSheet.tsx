import { addDays } from 'date-fns/addDays';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-paper-dates';

import { ChipGroup } from './ChipGroup';
import { PICKER_LOCALE, PickerTheme } from './PickerTheme';
import { type DayKey, toDayKey, toLocalDate } from '../../domain/calendar';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme';
import { Sheet } from '../common/Sheet';

/** The month's header and six weeks. */
const CALENDAR_HEIGHT = 430;

const SHORTCUTS = [
  { label: 'Today', dayCount: 0 },
  { label: 'Tomorrow', dayCount: 1 },
  { label: 'In a week', dayCount: 7 },
];

interface DatePickerSheetProps {
  title: string;
  subtitle?: string;
  value: DayKey | undefined;
  /** With `lastDay`, the inclusive bounds of the days that can be chosen. */
  firstDay?: DayKey;
  lastDay?: DayKey;
  onChange: (day: DayKey) => void;
  onClose: () => void;
}

function toOptionalDate(day: DayKey | undefined): Date | undefined {
  return day === undefined ? undefined : toLocalDate(day);
}

/** A calendar with shortcuts. Choosing a day closes the sheet. */
export function DatePickerSheet({
  title,
  subtitle,
  value,
  firstDay,
  lastDay,
  onChange,
  onClose,
}: DatePickerSheetProps): ReactElement {
  const now = useNow();
  const { startsWeekOnSunday } = useServices().locale.getLocaleSettings();
  const shortcuts = SHORTCUTS.map(({ label, dayCount }) => ({
    label,
    value: toDayKey(addDays(now, dayCount)),
  })).filter(({ value: day }) => day >= (firstDay ?? day) && day <= (lastDay ?? day));

  function chooseDay(day: DayKey): void {
    onChange(day);
    onClose();
  }

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <ChipGroup isJustified label="Day" options={shortcuts} value={value} onChange={chooseDay} />
      <View style={styles.calendar}>
        <PickerTheme backgroundColor="background">
          <Calendar
            mode="single"
            locale={PICKER_LOCALE}
            startWeekOnMonday={!startsWeekOnSunday}
            date={toOptionalDate(value)}
            validRange={{ startDate: toOptionalDate(firstDay), endDate: toOptionalDate(lastDay) }}
            onChange={({ date }) => date && chooseDay(toDayKey(date))}
          />
        </PickerTheme>
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: { height: CALENDAR_HEIGHT, marginHorizontal: -spacing.md },
});
