import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '../../components/common/Card';
import { Text } from '../../components/common/Text';
import type { Allowance, Allowances } from '../../domain/usage';
import { createThemedStyles, radii, spacing } from '../../theme';

const BAR_HEIGHT = 8;

interface UsageMeterProps {
  label: string;
  allowance: Allowance;
  isPro: boolean;
}

function UsageMeter({ label, allowance, isPro }: UsageMeterProps): ReactElement | null {
  const styles = useStyles();
  const { usedCount, limit, remainingCount } = allowance;
  if (limit === null) return null;
  const limitText = isPro ? 'no limit' : `of ${limit}`;
  // A month that began with Pro can hold more than the free limit.
  const shownCount = isPro ? usedCount : Math.min(usedCount, limit);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${shownCount} ${limitText}`}
      style={styles.meter}
    >
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <Text variant="title">
        {shownCount}
        <Text variant="bodySmall" color="muted">
          {isPro ? ' · ' : ' '}
          {limitText}
        </Text>
      </Text>
      {!isPro && (
        <View style={styles.track}>
          <View
            style={[
              styles.bar,
              remainingCount === 0 && styles.exhaustedBar,
              { width: `${(100 * shownCount) / limit}%` },
            ]}
          />
        </View>
      )}
    </Card>
  );
}

export function UsageMeters({ isPro, sorts, picks }: Allowances): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.meters}>
      <UsageMeter label="Sorts this month" allowance={sorts} isPro={isPro} />
      <UsageMeter label="Picks this month" allowance={picks} isPro={isPro} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  meters: { flexDirection: 'row', gap: spacing.md },
  meter: { flex: 1, gap: spacing.xs, padding: spacing.md },
  track: {
    height: BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  bar: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.primary },
  exhaustedBar: { backgroundColor: colors.danger },
}));
