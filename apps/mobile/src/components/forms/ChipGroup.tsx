import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { Chip } from '../common/Chip';
import type { IconSource } from '../common/Icon';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconSource;
  dotColorHex?: string;
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

interface ChipGroupProps<Value> {
  label: string;
  options: readonly ChipOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Stretches the chips to fill each line. */
  isJustified?: boolean;
  /** The most justified chips on a line. */
  columnCount?: number;
}

/** A single choice among chips that wrap onto further lines. */
export function ChipGroup<Value extends string | number | null>({
  label,
  options,
  value,
  onChange,
  isJustified = false,
  columnCount = options.length,
}: ChipGroupProps<Value>): ReactElement {
  // Larger text needs chips as wide as their labels.
  const hasEqualWidths = useWindowDimensions().fontScale <= 1;
  const columnWidth = `${100 / (columnCount + 1)}%` as const;
  const columnStyle = hasEqualWidths ? { flexBasis: columnWidth } : { minWidth: columnWidth };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          role="radio"
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
          style={isJustified && [styles.justified, columnStyle]}
          {...chipProps}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs + spacing.xxs },
  justified: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
