import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, shadows, sizes, spacing } from '../../theme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useCardStyles();
  return <View style={[styles.card, style]} {...viewProps} />;
}

/** For a card whose root is not a `View`, such as a pressable row. */
export const useCardStyles = createThemedStyles((colors) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.linkTint,
    boxShadow: `inset 0 0 0 ${sizes.border}px ${colors.primary}`,
  },
}));
