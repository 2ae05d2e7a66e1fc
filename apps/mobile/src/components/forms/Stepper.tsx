import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { IconButton } from '../common/IconButton';

interface StepperProps {
  decreaseLabel: string;
  increaseLabel: string;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: 1 | -1) => void;
  /** The current value, shown between the buttons. */
  children: ReactNode;
}

export function Stepper({
  decreaseLabel,
  increaseLabel,
  canDecrease,
  canIncrease,
  onStep,
  children,
}: StepperProps): ReactElement {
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
