import type { ReactElement } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Card } from '../common/Card';
import { Skeleton } from '../common/Skeleton';

const TITLE_WIDTHS: readonly DimensionValue[] = ['78%', '55%', '88%', '64%'];

/** Stands in for an empty state until the first pull after a sign-in has arrived. */
export function LoadingItems(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading your items" style={styles.rows}>
      {TITLE_WIDTHS.map((titleWidth, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton height={sizes.iconLarge} width={sizes.iconLarge} />
          <View style={styles.lines}>
            <Skeleton height={spacing.lg} width={titleWidth} />
            <Skeleton height={spacing.md} width="38%" />
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.sm + spacing.xxs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
