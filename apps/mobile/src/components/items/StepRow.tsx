import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EditableStep } from '../../domain/steps';
import { formatMinutes } from '../../domain/wording';
import { useIsNarrowWindow } from '../../hooks/useCompactWindow';
import { sizes, spacing } from '../../theme';
import { Text } from '../common/Text';
import { Tick } from '../common/Tick';
import type { RowPosition } from '../forms/SortableList';
import { SortableRow } from '../forms/SortableRow';

interface StepRowProps {
  step: EditableStep;
  position: RowPosition;
  onPress: () => void;
  /** Without it the row shows its number in place of a tick. */
  onToggle?: (step: EditableStep) => void;
}

export function StepRow({ step, position, onPress, onToggle }: StepRowProps): ReactElement {
  const isNarrow = useIsNarrowWindow();
  const stepNumber = position.index + 1;
  const minutesText = formatMinutes(step.minutes);
  const marker = onToggle ? (
    <Tick
      label={`Step done: ${step.text}`}
      isChecked={step.done ?? false}
      onPress={() => onToggle(step)}
    />
  ) : (
    <Text aria-hidden variant="labelStrong" color="muted" align="center" style={styles.number}>
      {stepNumber}
    </Text>
  );
  return (
    <SortableRow
      label={`Step ${stepNumber}: ${step.text}, ${minutesText}`}
      position={position}
      leading={marker}
      onPress={onPress}
    >
      <View style={isNarrow ? styles.text : styles.line}>
        <Text
          variant="rowLabel"
          color={step.done ? 'muted' : 'text'}
          style={[!isNarrow && styles.text, step.done && styles.doneText]}
        >
          {step.text}
        </Text>
        <Text variant="caption" color="muted">
          {minutesText}
        </Text>
      </View>
    </SortableRow>
  );
}

const styles = StyleSheet.create({
  number: { width: sizes.touchTarget },
  line: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
});
