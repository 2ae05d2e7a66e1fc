import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { OptionCard } from '../common/OptionCard';
import { Sheet } from '../common/Sheet';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  subtitle?: string;
  options: readonly SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
  /** Shown below the options. */
  children?: ReactNode;
}

/** A single choice among a few options. Choosing closes the sheet. */
export function OptionSheet<Value extends string | null>({
  options,
  value,
  onChange,
  children,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" aria-label={sheetProps.title} style={styles.options}>
        {options.map((option) => (
          <OptionCard
            key={String(option.value)}
            title={option.label}
            description={option.description}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </View>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({ options: { gap: spacing.sm } });
