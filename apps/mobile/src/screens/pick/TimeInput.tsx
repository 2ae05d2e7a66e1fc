import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import { ChipGroup } from '../../components/forms/ChipGroup';
import { Stepper } from '../../components/forms/Stepper';
import { GAP_PRESETS, MAX_GAP_MINUTES, MIN_GAP_MINUTES, stepGapMinutes } from '../../domain/gaps';
import { spacing } from '../../theme';

const PRESET_OPTIONS = GAP_PRESETS.map((minutes) => ({
  value: minutes,
  label: String(minutes),
  accessibilityLabel: `${minutes} minutes`,
}));

interface TimeInputProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function TimeInput({ minutes, onChange }: TimeInputProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Stepper
        valueText={`${minutes} minutes`}
        decreaseLabel="Less time"
        increaseLabel="More time"
        canDecrease={minutes > MIN_GAP_MINUTES}
        canIncrease={minutes < MAX_GAP_MINUTES}
        onStep={(direction) => onChange(stepGapMinutes(minutes, direction))}
      >
        <Text variant="numeral">
          {minutes}
          <Text color="muted" style={styles.unit}>
            {' min'}
          </Text>
        </Text>
      </Stepper>
      <ChipGroup<number>
        isJustified
        label="Time available"
        options={PRESET_OPTIONS}
        value={minutes}
        onChange={onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, paddingTop: spacing.sm },
  // Nested text would impose its own line height and inherit the numeral's letter spacing.
  unit: { lineHeight: undefined, letterSpacing: 0 },
});
