import CloudOff from 'lucide-react-native/icons/cloud-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import type { IconSource } from '../../../components/common/Icon';
import { useFeedback } from '../../../components/feedback/feedbackContext';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { ERROR_MESSAGES, getErrorCode } from '../../../services/apiErrors';
import { selectIsOnline } from '../../../store/selectors/sync';
import { regenerateSteps } from '../../../store/thunks/steps';

interface Failure {
  icon: IconSource;
  title: string;
  message: string;
}

interface StepRegeneration {
  isBusy: boolean;
  failure: Failure | null;
  startRegeneration: () => void;
}

function describeFailure(error: unknown): Failure {
  const code = getErrorCode(error);
  if (code === 'unreachable') {
    return {
      icon: CloudOff,
      title: 'New steps need a connection',
      message: 'Add your own, or tap to try again.',
    };
  }
  return {
    icon: TriangleAlert,
    title: 'We couldn’t write new steps',
    message:
      code === 'rate_limited' ? ERROR_MESSAGES[code] : 'Nothing has changed. Tap to try again.',
  };
}

export function useStepRegeneration(itemId: string): StepRegeneration {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const showUndoToast = useUndoToast();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  const isOnline = useAppSelector(selectIsOnline);
  const [wasOnline, setWasOnline] = useState(isOnline);
  if (isOnline !== wasOnline) {
    setWasOnline(isOnline);
    if (isOnline) setFailure(null);
  }

  async function requestSteps(): Promise<void> {
    // Leaving a text field saves it, so the request has the latest title and notes.
    Keyboard.dismiss();
    setFailure(null);
    setIsBusy(true);
    try {
      const undoEdit = await dispatch(regenerateSteps(itemId));
      if (undoEdit) showUndoToast('New steps are in', Sparkles, undoEdit);
      else showToast({ icon: Sparkles, message: 'We have no better steps for this one' });
    } catch (error) {
      const nextFailure = describeFailure(error);
      setFailure(nextFailure);
      AccessibilityInfo.announceForAccessibility(nextFailure.title);
    } finally {
      setIsBusy(false);
    }
  }

  return { isBusy, failure, startRegeneration: () => void requestSteps() };
}
