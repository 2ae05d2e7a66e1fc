import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { PlanSummary } from './PlanSummary';
import { TimelineSlot } from './TimelineSlot';
import { Skeleton } from '../../components/common/Skeleton';
import { brandColors } from '../../theme';

const ROW_COUNT = 4;
const ROW_HEIGHT = 80;
const TIME_SIZE = { width: 36, height: 14 };

export function PlanSkeleton(): ReactElement {
  return (
    <>
      <PlanSummary title="Planning your day" detail="Deadlines first, hard work early" fraction={0}>
        <ActivityIndicator aria-hidden color={brandColors.accent} />
      </PlanSummary>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <TimelineSlot
          key={index}
          label={<Skeleton {...TIME_SIZE} />}
          isLast={index === ROW_COUNT - 1}
        >
          <Skeleton height={ROW_HEIGHT} />
        </TimelineSlot>
      ))}
    </>
  );
}
