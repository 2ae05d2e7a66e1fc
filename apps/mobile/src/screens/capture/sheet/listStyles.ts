import { StyleSheet } from 'react-native';

import { spacing } from '../../../theme';

/** The padding of a list that fills a sheet. */
export const listStyles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: spacing.page,
  },
});
