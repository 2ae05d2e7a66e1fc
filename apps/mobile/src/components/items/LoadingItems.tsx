import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Skeleton } from '../common/Skeleton';

const SKELETON_COUNT = 4;
const SKELETON_HEIGHT = 76;

/** Stands in for an empty state until the first pull after a sign-in has arrived. */
export function LoadingItems(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Loading your items" style={styles.skeletons}>
      {Array.from({ length: SKELETON_COUNT }, (_, index) => (
        <Skeleton key={index} height={SKELETON_HEIGHT} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ skeletons: { gap: spacing.sm } });
