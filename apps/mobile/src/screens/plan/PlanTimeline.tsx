import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { BlockCard } from './BlockCard';
import { PlanNotice } from './PlanNotice';
import { PlanSummary } from './PlanSummary';
import { RegenerateButton } from './RegenerateButton';
import { TimelineSlot } from './TimelineSlot';
import { UnplannedDueLine } from './UnplannedDueLine';
import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import {
  findCurrentBlock,
  getPlanProgress,
  isBlockOngoing,
  type PlanProgress,
} from '../../domain/plan';
import type { DailyPlan } from '../../domain/records';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlanBlocks } from '../../store/selectors/plan';
import { selectActiveTimer } from '../../store/selectors/timer';
import { sizes } from '../../theme';

/** The ring keeps its size, so the count inside it grows only this much with the font size. */
const RING_MAX_FONT_SCALE = 1.3;

function ProgressSummary({ doneCount, totalCount, title, detail }: PlanProgress): ReactElement {
  return (
    <PlanSummary title={title} detail={detail} fraction={doneCount / totalCount}>
      {doneCount === totalCount ? (
        <Icon source={Check} color="accent" size={sizes.iconLarge} />
      ) : (
        <Text
          aria-label={`${doneCount} of ${totalCount} done`}
          variant="rowTitle"
          color="onGradient"
          maxFontSizeMultiplier={RING_MAX_FONT_SCALE}
        >
          {doneCount}/{totalCount}
        </Text>
      )}
    </PlanSummary>
  );
}

export function PlanTimeline({ plan, now }: { plan: DailyPlan; now: Date }): ReactElement {
  const formats = useDateFormats();
  const blocks = useAppSelector((state) => selectPlanBlocks(state, now));
  const timer = useAppSelector(selectActiveTimer)?.timer;
  const progress = getPlanProgress(blocks);
  const timedBlock = blocks.find(
    ({ item, stepId }) => item.id === timer?.itemId && stepId === timer.stepId,
  );
  const currentBlock = timedBlock ?? findCurrentBlock(blocks, now);

  return (
    <>
      {progress && <ProgressSummary {...progress} />}
      <UnplannedDueLine blocks={blocks} now={now} />
      {blocks.map((block, index) => {
        const isCurrent = block === currentBlock;
        const isNow = block === timedBlock || isBlockOngoing(block, now);
        const label = (
          <>
            <Text
              variant={isCurrent ? 'captionStrong' : 'caption'}
              color={isCurrent ? 'link' : 'muted'}
            >
              {formats.formatTime(block.startAt)}
            </Text>
            {isCurrent && (
              <Text variant="caption" color="link">
                {isNow ? 'Now' : 'Next'}
              </Text>
            )}
          </>
        );
        return (
          <TimelineSlot key={block.item.id} label={label} isLast={index === blocks.length - 1}>
            <BlockCard
              block={block}
              isCurrent={isCurrent}
              hasTimer={block === timedBlock}
              now={now}
            />
          </TimelineSlot>
        );
      })}
      <PlanNotice plan={plan} blocks={blocks} now={now} />
      <RegenerateButton plan={plan} />
    </>
  );
}
