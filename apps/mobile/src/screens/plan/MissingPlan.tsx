import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Mic from 'lucide-react-native/icons/mic';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ReactElement } from 'react';

import { useMorningTimeText } from './useMorningTimeText';
import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { ERROR_MESSAGES } from '../../services/apiErrors';
import { type PlanPhase, selectPlanFailureMessage } from '../../store/selectors/plan';
import { requestPlanNow } from '../../store/thunks/plan';

interface MissingPlanProps {
  phase: Exclude<PlanPhase, 'needsPro' | 'ready' | 'generating'>;
  now: Date;
}

/** Says why a Pro user has no plan, and what to do next. */
export function MissingPlan({ phase, now }: MissingPlanProps): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const morningTimeText = useMorningTimeText(now);
  const failureMessage = useAppSelector((state) => selectPlanFailureMessage(state, now));
  const requestPlan = (): void => void dispatch(requestPlanNow());
  const pickButton = (
    <Button
      label="Pick something"
      icon={Sparkles}
      onPress={() => navigation.navigate('Tabs', { screen: 'Pick' })}
    />
  );

  switch (phase) {
    case 'beforeMorning':
      return (
        <EmptyState
          icon={Sunrise}
          title={`Your plan comes at ${morningTimeText}`}
          message="We’ll lay out your day then. Up early? You can have it now."
        >
          <Button label="Plan my day now" icon={Sparkles} onPress={requestPlan} />
          <Button
            label="Change the time"
            variant="link"
            onPress={() => navigation.navigate('Settings')}
          />
        </EmptyState>
      );
    case 'nothingToPlan':
      return (
        <EmptyState
          icon={Sunrise}
          title="Nothing to plan yet"
          message="Tell us what’s on your mind, and we’ll make a day of it."
        >
          <Button
            label="Capture something"
            icon={Mic}
            onPress={() => navigation.navigate('Tabs', { screen: 'Capture' })}
          />
        </EmptyState>
      );
    case 'dayNearlyOver':
      return (
        <EmptyState
          icon={Moon}
          title="The day is nearly over"
          message={`Rest easy. Your next plan comes tomorrow at ${morningTimeText}.`}
        >
          {pickButton}
        </EmptyState>
      );
    case 'offline':
      return (
        <EmptyState
          icon={CloudOff}
          title="You’re offline"
          message="Your plan comes once you’re back online. Pick works meanwhile."
        >
          {pickButton}
        </EmptyState>
      );
    case 'failed':
    case 'serverUnreachable':
      return (
        <EmptyState
          icon={CloudAlert}
          title="No plan yet"
          message={failureMessage ?? ERROR_MESSAGES.unreachable}
        >
          <Button label="Try again" icon={RefreshCw} onPress={requestPlan} />
        </EmptyState>
      );
  }
}
