import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PRIORITY_LABELS } from '../../domain/wording';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, sizes, spacing } from '../../theme';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface PriorityFieldProps {
  value: number;
  onChange: (priority: number) => void;
}

export function PriorityField({ value, onChange }: PriorityFieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Section title="Priority">
      <View role="radiogroup" aria-label="Priority" style={styles.options}>
        {Object.entries(PRIORITY_LABELS).map(([priority, label]) => {
          const isSelected = Number(priority) === value;
          return (
            <Touchable
              key={priority}
              role="radio"
              aria-label={`P${priority}, ${label}`}
              aria-checked={isSelected}
              onPress={() => onChange(Number(priority))}
              style={[styles.option, isSelected && styles.selected]}
            >
              <Text variant="rowTitle" color={isSelected ? 'onPrimary' : 'text'}>
                P{priority}
              </Text>
              <Text
                adjustsFontSizeToFit
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                numberOfLines={1}
                variant="caption"
                color={isSelected ? 'onPrimary' : 'muted'}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const useStyles = createThemedStyles((colors) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
