import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GradientSurface } from '../../components/common/GradientSurface';
import { Ring } from '../../components/common/Ring';
import { Text } from '../../components/common/Text';
import { radii, spacing } from '../../theme';

const RING_SIZE = 60;

interface PlanSummaryProps {
  title: string;
  detail: string;
  fraction: number;
  /** Drawn inside the ring. */
  children: ReactNode;
}

export function PlanSummary({ title, detail, fraction, children }: PlanSummaryProps): ReactElement {
  return (
    <GradientSurface style={styles.summary}>
      <Ring fraction={fraction} size={RING_SIZE} trackColor="gradientTrack">
        {children}
      </Ring>
      <View aria-live="polite" style={styles.labels}>
        <Text role="heading" variant="heading" color="onGradient">
          {title}
        </Text>
        <Text variant="bodySmall" color="onGradient">
          {detail}
        </Text>
      </View>
    </GradientSurface>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  labels: { flex: 1 },
});
