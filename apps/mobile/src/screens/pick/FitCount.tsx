import type { ReactElement } from 'react';

import { Text } from '../../components/common/Text';
import { formatCount } from '../../domain/wording';
import { COMPACT_FONT_SCALE } from '../../theme';

/** The free Picks that remain are mentioned from this many down. */
const LOW_PICK_COUNT = 15;

interface FitCountProps {
  fitCount: number;
  remainingPickCount: number;
}

export function describeRemainingPicks(remainingPickCount: number): string {
  if (remainingPickCount > LOW_PICK_COUNT) return '';
  return ` · ${formatCount(remainingPickCount, 'free Pick')} left`;
}

export function FitCount({ fitCount, remainingPickCount }: FitCountProps): ReactElement {
  return (
    <Text
      aria-live="polite"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      variant="bodySmall"
      color="muted"
      align="center"
    >
      <Text variant="labelStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE} color="link">
        {formatCount(fitCount, 'thing')}
      </Text>
      {fitCount === 1 ? ' fits' : ' fit'} this moment{describeRemainingPicks(remainingPickCount)}
    </Text>
  );
}
