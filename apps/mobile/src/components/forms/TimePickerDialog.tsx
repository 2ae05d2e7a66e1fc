import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { TimePickerModal } from 'react-native-paper-dates';

import { PICKER_LOCALE, PickerTheme } from './PickerTheme';
import { useServices } from '../../hooks/useServices';
import { ModalPresence, useCanShowModal } from '../common/ScreenModal';

const CLOCK_FACE_MIN_WIDTH = 340;
const INPUT_FONT_SIZE = 44;

interface TimePickerDialogProps {
  title: string;
  /** "HH:mm", as is the argument of `onChange`. */
  value: string;
  onChange: (clockTime: string) => void;
  /** Called after `onChange` too. */
  onClose: () => void;
}

/** A time picker on the system's 12- or 24-hour clock, open while it is mounted. */
export function TimePickerDialog({
  title,
  value,
  onChange,
  onClose,
}: TimePickerDialogProps): ReactElement | null {
  const { uses24HourClock } = useServices().locale.getLocaleSettings();
  const isNarrow = useWindowDimensions().width < CLOCK_FACE_MIN_WIDTH;
  if (!useCanShowModal()) return null;

  const [hours, minutes] = value.split(':').map(Number);
  return (
    <View style={styles.outOfFlow}>
      <ModalPresence />
      <PickerTheme backgroundColor="surface">
        <TimePickerModal
          visible
          label={title}
          confirmLabel="Set time"
          locale={PICKER_LOCALE}
          use24HourClock={uses24HourClock}
          defaultInputType={isNarrow ? 'keyboard' : 'picker'}
          inputFontSize={INPUT_FONT_SIZE}
          hours={hours}
          minutes={minutes}
          onDismiss={onClose}
          onConfirm={(time) => {
            // The picker can report midnight as hour 24.
            const parts = [time.hours % 24, time.minutes];
            onChange(parts.map((part) => String(part).padStart(2, '0')).join(':'));
            onClose();
          }}
        />
      </PickerTheme>
    </View>
  );
}

const styles = StyleSheet.create({ outOfFlow: { position: 'absolute' } });
