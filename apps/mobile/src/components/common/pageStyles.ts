import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../theme';

/** The layout that screens, sheets and their lists share. */
export const pageStyles = StyleSheet.create({
  column: { width: '100%', maxWidth: sizes.contentWidth, alignSelf: 'center' },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.page,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
