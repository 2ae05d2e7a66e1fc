import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Trash from 'lucide-react-native/icons/trash';
import { Keyboard } from 'react-native';

import { useFeedback } from '../../components/feedback/feedbackContext';
import { formatCount } from '../../domain/wording';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppStore } from '../../hooks/useStore';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { TabScreenProps } from '../../navigation/routes';
import type { ApiErrorCode } from '../../services/apiErrors';
import { selectAllowances } from '../../store/selectors/account';
import * as captures from '../../store/thunks/captures';
import * as sorting from '../../store/thunks/sorting';

export interface CaptureActions {
  sortDraft: () => void;
  saveDraftUnsorted: () => void;
  retrySort: (captureId: string) => void;
  saveProposals: (captureId: string) => void;
  saveCaptureUnsorted: (captureId: string) => void;
  editCapture: (captureId: string) => void;
  discardCapture: (captureId: string) => void;
  openItem: (itemId: string) => void;
}

interface SheetControls {
  openCapture: (captureId: string) => void;
  closeSheets: () => void;
}

/** What the buttons of the Capture tab and its sheets do, with the feedback that follows. */
export function useCaptureActions({ openCapture, closeSheets }: SheetControls): CaptureActions {
  const navigation = useNavigation<TabScreenProps<'Capture'>['navigation']>();
  const store = useAppStore();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { showToast } = useFeedback();
  const showUndoToast = useUndoToast();

  function isOverLimit(): boolean {
    return selectAllowances(store.getState(), new Date()).sorts.remainingCount === 0;
  }

  function openPaywall(): void {
    closeSheets();
    navigation.navigate('Paywall', { reason: 'sorts' });
  }

  function handleSortOutcome(code: ApiErrorCode | null): void {
    if (code === 'sort_limit_reached') openPaywall();
  }

  function confirmSaved(itemCount: number): void {
    closeSheets();
    haptics.signalSuccess();
    showToast({
      message: `${formatCount(itemCount, 'thing')} saved`,
      icon: CircleCheck,
      action: { label: 'Pick one', onPress: () => navigation.navigate('Pick') },
    });
  }

  return {
    sortDraft() {
      Keyboard.dismiss();
      if (isOverLimit()) return openPaywall();
      const capture = dispatch(sorting.captureDraft());
      if (capture.state === 'pending') {
        return showToast({ message: 'Kept safe until you’re back online', icon: CloudOff });
      }
      openCapture(capture.id);
      void dispatch(sorting.sortNewCapture(capture.id)).then(handleSortOutcome);
    },
    saveDraftUnsorted() {
      Keyboard.dismiss();
      confirmSaved(dispatch(captures.saveDraftUnsorted()));
    },
    retrySort(captureId) {
      if (isOverLimit()) return openPaywall();
      void dispatch(sorting.retrySort(captureId)).then(handleSortOutcome);
    },
    saveProposals: (captureId) => confirmSaved(dispatch(captures.saveProposals(captureId))),
    saveCaptureUnsorted: (captureId) =>
      confirmSaved(dispatch(captures.saveCaptureUnsorted(captureId))),
    editCapture(captureId) {
      closeSheets();
      dispatch(captures.moveCaptureToDraft(captureId));
    },
    discardCapture(captureId) {
      showUndoToast('Capture discarded', Trash, dispatch(captures.discardCapture(captureId)));
    },
    openItem(itemId) {
      closeSheets();
      navigation.navigate('ItemDetail', { itemId });
    },
  };
}
