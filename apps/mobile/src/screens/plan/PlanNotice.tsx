import { useNavigation } from '@react-navigation/native';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Moon from 'lucide-react-native/icons/moon';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { useMorningTimeText } from './useMorningTimeText';
import { NoticeCard } from '../../components/common/NoticeCard';
import { hasNewPlannableItems, MIN_FULL_PLAN_SIZE, type PlanBlock } from '../../domain/plan';
import type { DailyPlan } from '../../domain/records';
import { useAppSelector } from '../../hooks/useStore';
import { selectOpenItems } from '../../store/selectors/records';

interface PlanNoticeProps {
  plan: DailyPlan;
  blocks: readonly PlanBlock[];
  now: Date;
}

/** Explains a plan that is short or has nothing left to do. */
export function PlanNotice({ plan, blocks, now }: PlanNoticeProps): ReactElement | null {
  const navigation = useNavigation();
  const nextPlanText = `Your next plan comes tomorrow at ${useMorningTimeText(now)}.`;
  const openItems = useAppSelector(selectOpenItems);

  if (plan.isDayNearlyOver) {
    return <NoticeCard icon={Moon} title="The day is nearly over" message={nextPlanText} />;
  }
  if (!blocks.some(({ status }) => status === 'open')) {
    return (
      <NoticeCard
        icon={Sparkles}
        tone="success"
        title="Nothing left in today’s plan"
        message={nextPlanText}
      />
    );
  }
  if (plan.entries.length >= MIN_FULL_PLAN_SIZE) return null;
  if (hasNewPlannableItems(openItems, plan, now)) {
    if (plan.regenerationsLeft === 0) return null;
    return (
      <NoticeCard
        icon={ListPlus}
        title="There’s more to plan now"
        message="Regenerate to bring in your new things."
      />
    );
  }
  return (
    <NoticeCard
      icon={ListPlus}
      title="That’s all there is to plan"
      message="Capture more to fill out your day."
      onPress={() => navigation.navigate('Tabs', { screen: 'Capture' })}
    />
  );
}
