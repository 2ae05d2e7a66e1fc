import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { type ColorName, radii, sizes, spacing, useColors } from '../../theme';

const VARIANT_COLORS = {
  primary: { background: 'primary', border: 'primary', label: 'onPrimary' },
  secondary: { background: 'surface', border: 'border', label: 'text' },
  link: { background: 'transparent', border: 'transparent', label: 'link' },
  danger: { background: 'dangerFill', border: 'dangerFill', label: 'onPrimary' },
  accent: { background: 'accent', border: 'accent', label: 'onAccent' },
  onGradient: { background: 'gradientFill', border: 'transparent', label: 'onGradient' },
  inverse: { background: 'onPrimary', border: 'onPrimary', label: 'primary' },
} as const satisfies Record<string, Record<'background' | 'border' | 'label', ColorName>>;

export type ButtonVariant = keyof typeof VARIANT_COLORS;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  isCompact?: boolean;
  icon?: IconSource;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  isCompact = false,
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const variantColors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => !isBusy && onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isCompact && variant === 'link' && styles.inlineLink,
        {
          backgroundColor: colors[variantColors.background],
          borderColor: colors[variantColors.border],
        },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[variantColors.label]} />}
      {icon && !isBusy && (
        <Icon
          source={icon}
          color={variantColors.label}
          size={isCompact ? sizes.iconInline : sizes.icon}
        />
      )}
      <Text
        variant={isCompact ? 'labelStrong' : 'button'}
        color={variantColors.label}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: sizes.border,
  },
  compact: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
  inlineLink: { minWidth: sizes.touchTarget, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
