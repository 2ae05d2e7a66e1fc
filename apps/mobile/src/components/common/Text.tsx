import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, type TextVariant, textVariants, useColors } from '../../theme';

/** Large type grows less with the system font size, so that it still fits a narrow phone. */
const MAX_FONT_SCALE: Partial<Record<TextVariant, number>> = {
  numeral: 1.2,
  display: 1.4,
  title: 1.6,
};

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      textBreakStrategy={align === 'center' ? 'balanced' : undefined}
      lineBreakStrategyIOS="standard"
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant] ?? 2}
      style={[textVariants[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
