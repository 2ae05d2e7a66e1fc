import { useFeedback } from '../components/feedback/feedbackContext';

/** Returns a function that calls `onClose`, after asking where the form has unsaved changes. */
export function useDiscardGuard(isDirty: boolean, onClose: () => void): () => void {
  const { showDialog } = useFeedback();

  async function confirmClose(): Promise<void> {
    const choice = await showDialog({
      title: 'Discard your changes?',
      choices: [{ value: 'discard', label: 'Discard', variant: 'danger' }],
      dismissLabel: 'Keep editing',
    });
    if (choice) onClose();
  }

  return isDirty ? () => void confirmClose() : onClose;
}
