import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';

import { Button } from '../../components/common/Button';
import { Text } from '../../components/common/Text';
import { useFeedback } from '../../components/feedback/feedbackContext';
import type { DailyPlan } from '../../domain/records';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getErrorMessage } from '../../services/apiErrors';
import { selectIsOnline } from '../../store/selectors/sync';
import { regeneratePlan } from '../../store/thunks/plan';

function getDisabledReason(plan: DailyPlan, isOnline: boolean): string | null {
  if (plan.regenerationsLeft === 0) {
    return `You’ve had today’s ${plan.regenCount} new plans. More tomorrow.`;
  }
  return isOnline ? null : 'A new plan needs a connection. This one works offline.';
}

export function RegenerateButton({ plan }: { plan: DailyPlan }): ReactElement {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const isOnline = useAppSelector(selectIsOnline);
  const [isRegenerating, setIsRegenerating] = useState(false);
  const disabledReason = getDisabledReason(plan, isOnline);

  async function requestNewPlan(): Promise<void> {
    setIsRegenerating(true);
    try {
      const hasChanged = await dispatch(regeneratePlan());
      if (!hasChanged) showToast({ icon: RefreshCw, message: 'No other plan fits today' });
    } catch (error) {
      showToast({ icon: CircleAlert, message: getErrorMessage(error) });
    }
    setIsRegenerating(false);
  }

  return (
    <>
      <Button
        label={
          isRegenerating
            ? 'Making a new plan…'
            : `Regenerate · ${plan.regenerationsLeft} left today`
        }
        icon={RefreshCw}
        variant="secondary"
        isBusy={isRegenerating}
        isDisabled={disabledReason !== null}
        onPress={() => void requestNewPlan()}
      />
      {disabledReason !== null && (
        <Text variant="caption" color="muted" align="center">
          {disabledReason}
        </Text>
      )}
    </>
  );
}
