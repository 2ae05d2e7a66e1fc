import CloudAlert from 'lucide-react-native/icons/cloud-alert';

import { useAppStore } from './useStore';
import { useFeedback } from '../components/feedback/feedbackContext';
import { formatCount } from '../domain/wording';
import {
  selectChangeCountAtRisk,
  selectHasInputAtRisk,
  selectHasSession,
} from '../store/selectors/sync';
import type { RootState } from '../store/types';

function describeLoss(state: RootState): { title: string; message: string } | null {
  const changeCount = selectChangeCountAtRisk(state);
  const hasInput = selectHasInputAtRisk(state);
  if (changeCount === 0 && !hasInput) return null;

  const changes = formatCount(changeCount, 'change');
  const losses = [changeCount > 0 && changes, hasInput && 'your unsorted words'].filter(Boolean);
  const remedyInSession = hasInput
    ? 'sort what’s waiting on Capture and let everything sync'
    : 'stay signed in until everything has synced';
  const remedy = selectHasSession(state) ? remedyInSession : `sign in as ${state.account.email}`;
  return {
    title: `You would lose ${losses.join(' and ')}`,
    message: `Some of your work is only on this device. To keep it, ${remedy}.`,
  };
}

/**
 * Returns the check to run before leaving a linked account. Where that would discard work, it says
 * how to keep it and resolves to whether the user chose `discardLabel`; otherwise to true.
 */
export function useAccountExitConfirmation(): (discardLabel: string) => Promise<boolean> {
  const store = useAppStore();
  const { showDialog } = useFeedback();

  return async (discardLabel) => {
    const loss = describeLoss(store.getState());
    if (!loss) return true;
    const choice = await showDialog({
      ...loss,
      icon: CloudAlert,
      choices: [{ value: 'discard', label: discardLabel, variant: 'danger' }],
      dismissLabel: 'Keep my changes',
    });
    return choice === 'discard';
  };
}
