import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import { useStore } from 'react-redux';

import { useFeedback } from '../components/feedback/feedbackContext';
import { formatCount } from '../domain/wording';
import { selectChangeCountAtRisk, selectHasSession } from '../store/selectors/sync';
import type { RootState } from '../store/types';

/**
 * Returns the check to run before leaving a linked account. Where edits are unpushed, it says how
 * to keep them and resolves to whether the user chose `discardLabel`; otherwise to true.
 */
export function useDiscardConfirmation(): (discardLabel: string) => Promise<boolean> {
  const store = useStore<RootState>();
  const { showDialog } = useFeedback();

  return async (discardLabel) => {
    const state = store.getState();
    const changeCount = selectChangeCountAtRisk(state);
    if (changeCount === 0) return true;
    const remedy = selectHasSession(state)
      ? 'stay signed in until everything has synced'
      : `sign in as ${state.account.email} first`;
    const choice = await showDialog({
      icon: CloudAlert,
      title: `${formatCount(changeCount, 'change')} would be lost`,
      message: `Some of your work is only on this device. To keep it, ${remedy}.`,
      choices: [{ value: 'discard', label: discardLabel, variant: 'danger' }],
      dismissLabel: 'Keep my changes',
    });
    return choice === 'discard';
  };
}
