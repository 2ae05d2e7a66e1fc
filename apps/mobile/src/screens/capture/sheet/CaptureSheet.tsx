import { type ComponentProps, type ReactElement, useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureText } from './CaptureText';
import { ProposalList } from './ProposalList';
import { SavedItemList } from './SavedItemList';
import { SortingPlaceholder } from './SortingPlaceholder';
import { useWaitingReason } from '../../../components/captures/useWaitingReason';
import { Button } from '../../../components/common/Button';
import { ModalBoundary } from '../../../components/common/ModalBoundary';
import { useCanShowModal } from '../../../components/common/ScreenModal';
import { Sheet } from '../../../components/common/Sheet';
import type { ReviewedProposal } from '../../../domain/proposals';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { ERROR_MESSAGES } from '../../../services/apiErrors';
import { selectUsualGapMinutes } from '../../../store/selectors/account';
import {
  type CaptureEntry,
  selectCaptureEntry,
  selectProposals,
} from '../../../store/selectors/captures';
import { arrivalSeen, removalsUndone } from '../../../store/slices/sortingSlice';
import { spacing } from '../../../theme';
import type { CaptureActions } from '../useCaptureActions';

type SheetContent = Omit<ComponentProps<typeof Sheet>, 'onClose'>;

interface CaptureSheetProps {
  captureId: string;
  isOpen: boolean;
  actions: CaptureActions;
  onClose: () => void;
}

function describeSteps(proposals: readonly ReviewedProposal[], gapMinutes: number): string {
  const doStepsFit = proposals.every(({ steps }) =>
    steps.every(({ minutes }) => minutes <= gapMinutes),
  );
  return doStepsFit
    ? `Every step fits your ${gapMinutes} minutes`
    : 'Change anything before you save';
}

function describeFailure(errorCode: string | null): string {
  const messages: Partial<Record<string, string>> = ERROR_MESSAGES;
  return messages[errorCode ?? ''] ?? ERROR_MESSAGES.sorting_failed;
}

function useSheetContent(
  { capture, status }: CaptureEntry,
  proposals: readonly ReviewedProposal[],
  actions: CaptureActions,
): SheetContent {
  const dispatch = useAppDispatch();
  const gapMinutes = useAppSelector(selectUsualGapMinutes);
  const waitingReason = useWaitingReason();
  const captureText = <CaptureText capture={capture} actions={actions} />;
  const saveUnsortedButton = (
    <Button
      label="Save without sorting"
      variant="secondary"
      onPress={() => actions.saveCaptureUnsorted(capture.id)}
    />
  );

  switch (status) {
    case 'sorting':
      return {
        title: 'Sorting…',
        subtitle: 'Finding dates and first steps',
        isScrollable: false,
        children: <SortingPlaceholder />,
      };
    case 'ready':
      if (proposals.length === 0) {
        return {
          title: 'Nothing left to save',
          subtitle: 'You removed everything we found',
          children: captureText,
          footer: (
            <Button
              label="Bring it all back"
              onPress={() => dispatch(removalsUndone(capture.id))}
            />
          ),
        };
      }
      return {
        title: `Sorted into ${proposals.length}`,
        subtitle: describeSteps(proposals, gapMinutes),
        isScrollable: false,
        children: (
          <ProposalList
            captureId={capture.id}
            rawText={capture.rawText}
            proposals={proposals}
            footer={captureText}
          />
        ),
        footer: <Button label="Save all" onPress={() => actions.saveProposals(capture.id)} />,
      };
    case 'sorted':
      return {
        title: 'Sorted and saved',
        subtitle: 'Tap one to change it',
        isScrollable: false,
        children: (
          <SavedItemList
            captureId={capture.id}
            onOpenItem={actions.openItem}
            footer={captureText}
          />
        ),
      };
    case 'waiting':
      return {
        title: 'Waiting to be sorted',
        subtitle: waitingReason,
        children: captureText,
        footer: saveUnsortedButton,
      };
    case 'nothingFound':
      return {
        title: 'Nothing to sort',
        subtitle: 'We didn’t find anything to do in that. No sort was used.',
        children: captureText,
        footer: saveUnsortedButton,
      };
    case 'failed':
      return {
        title: 'Not sorted yet',
        subtitle: describeFailure(capture.errorMessage),
        children: captureText,
        footer: (
          <View style={styles.buttons}>
            <Button label="Retry" onPress={() => actions.retrySort(capture.id)} />
            {saveUnsortedButton}
          </View>
        ),
      };
  }
}

interface StatusSheetProps extends Omit<CaptureSheetProps, 'captureId'> {
  entry: CaptureEntry;
  proposals: readonly ReviewedProposal[];
}

/** One `Sheet` for every status, so that it stays in place when the status changes. */
function StatusSheet({
  entry,
  proposals,
  isOpen,
  actions,
  onClose,
}: StatusSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const isShown = useCanShowModal() && isOpen;
  const content = useSheetContent(entry, proposals, actions);
  useEffect(() => {
    if (isShown && entry.hasArrived) dispatch(arrivalSeen(entry.capture.id));
  }, [dispatch, entry, isShown]);
  return <Sheet {...content} isOpen={isOpen} onClose={onClose} />;
}

function MissingCapture({ onClose }: { onClose: () => void }): null {
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    closeSheet();
  }, []);
  return null;
}

/** A capture from Sort to "Save all". It closes when the capture is discarded, on any device. */
export function CaptureSheet({ captureId, ...props }: CaptureSheetProps): ReactElement {
  const entry = useAppSelector((state) => selectCaptureEntry(state, captureId));
  const proposals = useAppSelector((state) => selectProposals(state, captureId));
  return (
    <ModalBoundary contentKey={entry?.status}>
      {entry && <StatusSheet entry={entry} proposals={proposals} {...props} />}
      {!entry && props.isOpen && <MissingCapture onClose={props.onClose} />}
    </ModalBoundary>
  );
}

const styles = StyleSheet.create({ buttons: { gap: spacing.sm } });
