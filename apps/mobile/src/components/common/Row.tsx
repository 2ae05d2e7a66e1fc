import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { sizes, spacing } from '../../theme';

interface RowProps {
  label: string;
  onPress: () => void;
  icon?: IconSource;
  value?: string;
  /** Shown before `value`, for example a colour dot or a badge. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

/** A row of a `RowGroup` that opens something. */
export function Row({
  label,
  onPress,
  icon,
  value,
  accessory,
  isDestructive = false,
}: RowProps): ReactElement {
  return (
    <Touchable
      aria-label={value ? `${label}, ${value}` : label}
      onPress={onPress}
      style={styles.row}
    >
      {icon && <Icon source={icon} color={isDestructive ? 'danger' : 'muted'} />}
      <View style={styles.texts}>
        <Text variant="rowLabel" color={isDestructive ? 'danger' : 'text'} style={styles.label}>
          {label}
        </Text>
        <View style={styles.detail}>
          {accessory}
          {value && (
            <Text variant="rowLabel" color="muted" numberOfLines={1} style={styles.value}>
              {value}
            </Text>
          )}
        </View>
      </View>
      <Icon source={ChevronRight} color="muted" size={sizes.iconInline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  // With large text the value moves below the label.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexShrink: 1 },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flexShrink: 1 },
});
