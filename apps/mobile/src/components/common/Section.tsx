import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { type ColorName, sizes, spacing } from '../../theme';

interface SectionProps {
  title: string;
  titleColor?: ColorName;
  /** Shown at the end of the title line, for example a link button. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  titleColor = 'muted',
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.titleLine}>
        <Text role="heading" variant="section" color={titleColor}>
          {title}
        </Text>
        {action && <View style={styles.action}>{action}</View>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  // A button's touch target reaches into the space around the title instead of adding to it.
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', marginVertical: -spacing.sm },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
