import type { ReactElement } from 'react';

import { MissingPlan } from './MissingPlan';
import { PlanSkeleton } from './PlanSkeleton';
import { PlanTimeline } from './PlanTimeline';
import { TimezoneNotice } from './TimezoneNotice';
import { UpgradeCard } from './UpgradeCard';
import { Screen } from '../../components/common/Screen';
import { TabHeader } from '../../components/common/TabHeader';
import { LoadingItems } from '../../components/items/LoadingItems';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectPlanPhase, selectTodaysPlan } from '../../store/selectors/plan';
import { selectIsAwaitingFirstPull } from '../../store/selectors/sync';

export function PlanScreen(): ReactElement {
  const now = useNow();
  const formats = useDateFormats();
  const phase = useAppSelector((state) => selectPlanPhase(state, now));
  const plan = useAppSelector((state) => selectTodaysPlan(state, now));
  const isLoading = useAppSelector(selectIsAwaitingFirstPull);

  function renderContent(): ReactElement | undefined {
    if (isLoading) return <LoadingItems />;
    if (phase === 'needsPro') return <UpgradeCard now={now} />;
    if (phase === 'generating') return <PlanSkeleton />;
    if (phase === 'ready') return plan && <PlanTimeline plan={plan} now={now} />;
    return <MissingPlan phase={phase} now={now} />;
  }

  return (
    // The key resets the scroll position when the content is replaced.
    <Screen
      key={`${phase}:${plan?.regenCount}`}
      header={<TabHeader title="Plan" subtitle={formats.formatLongDate(now)} />}
    >
      {phase !== 'needsPro' && <TimezoneNotice now={now} />}
      {renderContent()}
    </Screen>
  );
}
