import { useNavigation } from '@react-navigation/native';
import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';

import { Row } from '../../components/common/Row';
import { useFeedback } from '../../components/feedback/feedbackContext';
import { formatCount } from '../../domain/wording';
import { useAccountExitConfirmation } from '../../hooks/useAccountExitConfirmation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectItems } from '../../store/selectors/records';
import { selectChangeCountAtRisk } from '../../store/selectors/sync';
import { syncNow } from '../../store/sync/syncNow';
import { signOut } from '../../store/thunks/session';

export function SignOutRow(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showDialog } = useFeedback();
  const confirmDiscard = useAccountExitConfirmation();
  const email = useAppSelector((state) => state.account.email);
  const itemCount = useAppSelector((state) => selectItems(state).length);
  const hasUnpushedChanges = useAppSelector((state) => selectChangeCountAtRisk(state) > 0);
  const [progressLabel, setProgressLabel] = useState<string>();

  async function confirmAnonymousSignOut(): Promise<boolean> {
    const loss = itemCount > 0 ? `your ${formatCount(itemCount, 'item')}` : 'everything here';
    const choice = await showDialog({
      icon: TriangleAlert,
      title: 'You can’t sign back in',
      message: `Without an email, signing out loses ${loss} for good. Add one first to keep it all.`,
      choices: [
        { value: 'link', label: 'Add email first' },
        { value: 'signOut', label: 'Sign out anyway', variant: 'danger' },
      ],
    });
    if (choice === 'link') navigation.navigate('LinkEmail');
    return choice === 'signOut';
  }

  async function confirmLinkedSignOut(): Promise<boolean> {
    const choice = await showDialog({
      icon: LogOut,
      title: 'Sign out of this device?',
      message: `Your things and reminders leave this device. Sign in as ${email} to get them back.`,
      choices: [{ value: 'signOut', label: 'Yes, sign out' }],
    });
    if (choice === null) return false;
    if (hasUnpushedChanges) {
      setProgressLabel('Syncing first…');
      await dispatch(syncNow());
      setProgressLabel(undefined);
    }
    return confirmDiscard('Sign out anyway');
  }

  async function handlePress(): Promise<void> {
    const isConfirmed = await (email ? confirmLinkedSignOut() : confirmAnonymousSignOut());
    if (!isConfirmed) return;
    // A request that is in flight ends first.
    setProgressLabel('Signing out…');
    await dispatch(signOut());
  }

  return (
    <Row icon={LogOut} label="Sign out" value={progressLabel} onPress={() => void handlePress()} />
  );
}
