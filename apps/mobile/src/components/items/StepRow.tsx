import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { EditableStep } from '../../domain/steps';
import { formatMinutes } from '../../domain/wording';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Tick } from '../common/Tick';
import { Touchable } from '../common/Touchable';

interface StepRowProps {
  step: EditableStep;
  index: number;
  stepCount: number;
  onPress: () => void;
  onMove: (toIndex: number) => void;
  /** Without it the row shows its number in place of a tick. */
  onToggle?: (step: EditableStep) => void;
}

export function StepRow({
  step,
  index,
  stepCount,
  onPress,
  onMove,
  onToggle,
}: StepRowProps): ReactElement {
  const styles = useStyles();
  const minutesText = formatMinutes(step.minutes);
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(index < stepCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];
  return (
    <View style={styles.row}>
      {onToggle ? (
        <Tick
          label={`Step done: ${step.text}`}
          isChecked={step.done ?? false}
          onPress={() => onToggle(step)}
        />
      ) : (
        <Text aria-hidden variant="labelStrong" color="muted" align="center" style={styles.number}>
          {index + 1}
        </Text>
      )}
      <Touchable
        aria-label={`Step ${index + 1}: ${step.text}, ${minutesText}`}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
        onPress={onPress}
        style={styles.body}
      >
        <Text
          variant="rowLabel"
          color={step.done ? 'muted' : 'text'}
          style={[styles.text, step.done && styles.doneText]}
        >
          {step.text}
        </Text>
        <Text variant="caption" color="muted">
          {minutesText}
        </Text>
      </Touchable>
      {stepCount > 1 ? (
        <Sortable.Handle style={styles.handle}>
          <Icon source={GripVertical} color="muted" size={sizes.iconInline} />
        </Sortable.Handle>
      ) : (
        <View style={styles.endPadding} />
      )}
      <View style={styles.divider} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    backgroundColor: colors.surface,
  },
  number: { width: sizes.touchTarget },
  body: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  doneText: { textDecorationLine: 'line-through' },
  handle: {
    width: sizes.touchTarget,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
  endPadding: { width: spacing.lg },
  divider: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    height: sizes.border,
    backgroundColor: colors.border,
  },
}));
