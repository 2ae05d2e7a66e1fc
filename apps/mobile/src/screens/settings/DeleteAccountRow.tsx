import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';

import { Row } from '../../components/common/Row';
import { useFeedback } from '../../components/feedback/feedbackContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getErrorCode, getErrorMessage } from '../../services/apiErrors';
import { deleteAccount } from '../../store/thunks/session';

const WARNING =
  'Your items, captures, places and reminders are removed from every device. This can’t be undone.';
const SUBSCRIPTION_WARNING = 'It doesn’t cancel your subscription: do that where you bought it.';

export function DeleteAccountRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { showDialog } = useFeedback();
  const isPro = useAppSelector((state) => state.account.entitlement?.pro === true);
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteWithRetry(): Promise<void> {
    setIsDeleting(true);
    try {
      await dispatch(deleteAccount());
    } catch (error) {
      // An earlier attempt got through, and the 401 erases this device.
      if (getErrorCode(error) === 'account_deleted') return;
      setIsDeleting(false);
      const choice = await showDialog({
        icon: CloudAlert,
        title: 'We couldn’t delete your account',
        message: getErrorMessage(error),
        choices: [{ value: 'retry', label: 'Try again' }],
      });
      if (choice === 'retry') await deleteWithRetry();
    }
  }

  async function confirmDeletion(): Promise<void> {
    const choice = await showDialog({
      icon: Trash2,
      title: 'Delete your account?',
      message: isPro ? `${WARNING} ${SUBSCRIPTION_WARNING}` : WARNING,
      choices: [{ value: 'delete', label: 'Delete everything', variant: 'danger' }],
    });
    if (choice === 'delete') await deleteWithRetry();
  }

  return (
    <Row
      icon={Trash2}
      label="Delete account"
      value={isDeleting ? 'Deleting…' : undefined}
      isDestructive
      onPress={() => void confirmDeletion()}
    />
  );
}
