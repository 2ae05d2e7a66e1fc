import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { useFeedback } from '../../components/feedback/feedbackContext';
import { useAccountExitConfirmation } from '../../hooks/useAccountExitConfirmation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { AppThunk } from '../../store/types';

type SwitchAccount = (email: string, authentication: AppThunk<Promise<void>>) => Promise<void>;

/** Runs a sign-in or a password reset, after a warning where that would discard edits. */
export function useAccountSwitch(): SwitchAccount {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showToast } = useFeedback();
  const confirmDiscard = useAccountExitConfirmation();
  const currentEmail = useAppSelector((state) => state.account.email);
  const isAboveTabs = useAppSelector((state) => state.session.phase === 'ready');

  return async (email, authentication) => {
    if (email !== currentEmail && !(await confirmDiscard('Switch anyway'))) return;
    await dispatch(authentication);
    showToast({ message: `Signed in as ${email}`, icon: CircleCheck });
    // Above Welcome, the change of phase replaces the whole stack.
    if (isAboveTabs) navigation.dispatch(StackActions.popToTop());
  };
}
