import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { Card } from '../../../components/common/Card';
import { pageStyles } from '../../../components/common/pageStyles';
import { Skeleton } from '../../../components/common/Skeleton';
import { spacing } from '../../../theme';

const TITLE_WIDTHS: readonly DimensionValue[] = ['70%', '45%', '58%'];
const BADGE_WIDTHS = [64, 76, 40];
const BADGE_HEIGHT = 22;

/** Cards in the shape of the proposals to come. */
export function SortingPlaceholder(): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Sorting"
      style={[pageStyles.content, styles.frame]}
    >
      {TITLE_WIDTHS.map((titleWidth, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton height={spacing.lg} width={titleWidth} />
          <View style={styles.badges}>
            {BADGE_WIDTHS.map((width) => (
              <Skeleton key={width} height={BADGE_HEIGHT} width={width} />
            ))}
          </View>
          <Skeleton height={spacing.md} />
          <Skeleton height={spacing.md} width="80%" />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  card: { gap: spacing.md },
  badges: { flexDirection: 'row', gap: spacing.sm },
});
