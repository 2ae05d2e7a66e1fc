import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ColorDot } from './ColorDot';
import { Icon, type IconSource } from './Icon';
import { Text } from './Text';
import { radii, sizes, spacing, type Tone, toneColors, useColors } from '../../theme';

const BADGE_COLORS = {
  ...toneColors,
  accent: { foreground: 'onAccent', background: 'accent' },
  onGradient: { foreground: 'onGradient', background: 'gradientFill' },
} as const;

interface BadgeProps {
  label: string;
  tone?: Tone | 'accent' | 'onGradient';
  icon?: IconSource;
  dotColorHex?: string;
}

export function Badge({ label, tone = 'neutral', icon, dotColorHex }: BadgeProps): ReactElement {
  const colors = useColors();
  const { foreground, background } = BADGE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {dotColorHex && <ColorDot colorHex={dotColorHex} />}
      {icon && <Icon source={icon} color={foreground} size={sizes.iconSmall} />}
      <Text variant="captionStrong" color={foreground} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
