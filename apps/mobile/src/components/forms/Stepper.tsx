import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { spacing } from '../../theme';
import { IconButton } from '../common/IconButton';

interface StepperProps {
  /** The current value as a screen reader says it. */
  valueText: string;
  decreaseLabel: string;
  increaseLabel: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: 1 | -1) => void;
  /** The current value, shown between the buttons. */
  children: ReactNode;
}

export function Stepper({
  valueText,
  decreaseLabel,
  increaseLabel,
  canDecrease,
  canIncrease,
  onStep,
  children,
}: StepperProps): ReactElement {
  useChangeAnnouncement(valueText);
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={decreaseLabel}
        isDisabled={!canDecrease}
        onPress={() => onStep(-1)}
      />
      <View aria-live="polite" style={styles.value}>
        {children}
      </View>
      <IconButton
        icon={Plus}
        label={increaseLabel}
        isDisabled={!canIncrease}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1, alignItems: 'center' },
});
