import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { ColorDot } from './ColorDot';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** A `radio` chip reports `isSelected` as its checked state. */
  role?: 'button' | 'radio';
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconSource;
  trailingIcon?: IconSource;
  dotColorHex?: string;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  isDisabled = false,
  icon,
  trailingIcon,
  dotColorHex,
  accessibilityLabel = label,
  style,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'radio' ? isSelected : undefined}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, style]}
    >
      {dotColorHex && <ColorDot colorHex={dotColorHex} />}
      {icon && <Icon source={icon} color={color} size={sizes.iconInline} />}
      <Text
        variant={isSelected ? 'labelStrong' : 'label'}
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon source={trailingIcon} color={color} size={sizes.iconInline} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
