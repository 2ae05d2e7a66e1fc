import { type ReactElement, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from 'react-native-svg';

import { brandColors } from '../../theme';

/** The brand gradient with its teal glow, behind `children`. Use at most one large one a screen. */
export function GradientSurface({ style, children, ...viewProps }: ViewProps): ReactElement {
  const id = useId().replace(/\W/g, '');
  return (
    <View style={[styles.surface, style]} {...viewProps}>
      <View aria-hidden style={styles.backdrop}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={`base${id}`} x1="0" y1="1" x2="1" y2="0">
              <Stop offset="0" stopColor={brandColors.gradientStart} />
              <Stop offset="1" stopColor={brandColors.gradientEnd} />
            </LinearGradient>
            <RadialGradient id={`glow${id}`} cx="100" cy="0" r="70" gradientUnits="userSpaceOnUse">
              <Stop offset="0" stopColor={brandColors.accent} stopOpacity={0.78} />
              <Stop offset="0.5" stopColor={brandColors.accent} stopOpacity={0.22} />
              <Stop offset="1" stopColor={brandColors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Rect width="100" height="100" fill={`url(#base${id})`} />
          <Rect width="100" height="100" fill={`url(#glow${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', backgroundColor: brandColors.gradientStart },
  backdrop: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
