import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconSource } from './Icon';
import { Touchable } from './Touchable';
import { type ColorName, radii, sizes, useColors } from '../../theme';

const VARIANT_COLORS = {
  filled: { background: 'fill', icon: 'text' },
  plain: { background: 'transparent', icon: 'muted' },
  tinted: { background: 'linkTint', icon: 'link' },
  primary: { background: 'primary', icon: 'onPrimary' },
  onGradient: { background: 'gradientFill', icon: 'onGradient' },
} as const satisfies Record<string, Record<'background' | 'icon', ColorName>>;

interface IconButtonProps {
  icon: IconSource;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'filled',
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const variantColors = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor: colors[variantColors.background] }]}
    >
      <Icon source={icon} color={variantColors.icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
