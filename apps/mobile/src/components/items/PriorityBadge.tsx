import type { ReactElement } from 'react';

import type { Tone } from '../../theme';
import { Badge } from '../common/Badge';

const PRIORITY_TONES: Record<number, Tone> = { 1: 'danger', 2: 'warning', 3: 'link', 4: 'neutral' };

export function PriorityBadge({ priority }: { priority: number }): ReactElement {
  return <Badge label={`P${priority}`} tone={PRIORITY_TONES[priority]} />;
}
