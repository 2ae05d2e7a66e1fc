import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsNarrowWindow } from '../../hooks/useCompactWindow';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

const GUTTER_WIDTH_24_HOUR = 42;
const GUTTER_WIDTH_12_HOUR = 60;

interface TimelineSlotProps {
  label: ReactNode;
  isLast: boolean;
  children: ReactNode;
}

/** One card of the timeline, with its time and the line that leads to the next one. */
export function TimelineSlot({ label, isLast, children }: TimelineSlotProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const isNarrow = useIsNarrowWindow();
  const { uses24HourClock } = useServices().locale.getLocaleSettings();

  if (isNarrow) {
    return (
      <View style={styles.stackedSlot}>
        <View style={styles.stackedLabel}>{label}</View>
        {children}
      </View>
    );
  }

  const gutterWidth = uses24HourClock ? GUTTER_WIDTH_24_HOUR : GUTTER_WIDTH_12_HOUR;
  return (
    <View style={styles.slot}>
      <View style={[styles.gutter, { width: gutterWidth * fontScale }]}>
        {label}
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stackedSlot: { gap: spacing.xs },
  stackedLabel: { flexDirection: 'row', gap: spacing.sm },
  slot: { flexDirection: 'row', gap: spacing.sm },
  gutter: { alignItems: 'center', paddingTop: spacing.md },
  line: {
    flex: 1,
    width: sizes.borderStrong,
    marginTop: spacing.sm,
    marginBottom: -spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  card: { flex: 1 },
}));
