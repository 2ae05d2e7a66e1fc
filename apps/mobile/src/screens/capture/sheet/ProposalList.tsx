import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { ProposalCard } from './ProposalCard';
import { ProposalEditor, type ProposalEditorMode } from './ProposalEditor';
import { ReminderHint } from './ReminderHint';
import { Button } from '../../../components/common/Button';
import { pageStyles } from '../../../components/common/pageStyles';
import { useFeedback } from '../../../components/feedback/feedbackContext';
import {
  isReminderMissing,
  type ProposalEdit,
  type ReviewedProposal,
} from '../../../domain/proposals';
import { formatCount, quoteTitle } from '../../../domain/wording';
import { useScrollEdges } from '../../../hooks/useScrollEdges';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectProposalEdits } from '../../../store/selectors/captures';
import { proposalEdited, removalsUndone } from '../../../store/slices/sortingSlice';
import { durations } from '../../../theme';

/** These rows fill the sheet when it opens, so only they animate in. */
const FIRST_ROW_COUNT = 5;
const ENTRY_INTERVAL_MS = 70;

interface ProposalListProps {
  captureId: string;
  rawText: string;
  proposals: readonly ReviewedProposal[];
  footer: ReactElement;
}

export function ProposalList({
  captureId,
  rawText,
  proposals,
  footer,
}: ProposalListProps): ReactElement {
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const edgeProps = useScrollEdges({ hasFooter: true });
  const edits = useAppSelector((state) => selectProposalEdits(state, captureId));
  const [editor, setEditor] = useState<{ id: string; mode: ProposalEditorMode } | null>(null);
  const editedProposal = proposals.find(({ id }) => id === editor?.id);
  const removedCount = Object.values(edits).filter((edit) => edit.isRemoved).length;

  const editProposal = useCallback(
    (proposalId: string, edit: ProposalEdit) =>
      dispatch(proposalEdited({ captureId, proposalId, edit })),
    [captureId, dispatch],
  );
  const removeProposal = useCallback(
    ({ id, title }: ReviewedProposal) => {
      editProposal(id, { isRemoved: true });
      showToast({
        message: `${quoteTitle(title)} removed`,
        icon: Trash,
        action: { label: 'Undo', onPress: () => editProposal(id, { isRemoved: false }) },
      });
    },
    [editProposal, showToast],
  );
  const openEditor = useCallback(
    (id: string, mode: ProposalEditorMode) => setEditor({ id, mode }),
    [],
  );

  return (
    <>
      <FlatList
        {...edgeProps}
        data={proposals}
        initialNumToRender={FIRST_ROW_COUNT}
        maxToRenderPerBatch={FIRST_ROW_COUNT}
        windowSize={5}
        // Android's default can detach a row while it animates.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyles.content}
        ListHeaderComponent={
          isReminderMissing(rawText, proposals) ? <ReminderHint proposals={proposals} /> : null
        }
        ListFooterComponent={
          <>
            {removedCount > 0 && (
              <Button
                isCompact
                label={`Bring back ${formatCount(removedCount, 'removed thing')}`}
                variant="link"
                onPress={() => dispatch(removalsUndone(captureId))}
              />
            )}
            {footer}
          </>
        }
        renderItem={({ item, index }) => (
          <Animated.View
            entering={
              index < FIRST_ROW_COUNT
                ? FadeInDown.duration(durations.normal).delay(index * ENTRY_INTERVAL_MS)
                : undefined
            }
          >
            <ProposalCard
              proposal={item}
              proposedParentTitle={proposals.find(({ id }) => id === item.parentId)?.title}
              onEdit={openEditor}
              onRemove={removeProposal}
            />
          </Animated.View>
        )}
      />
      {editor && editedProposal && (
        <ProposalEditor
          key={editor.id}
          mode={editor.mode}
          proposal={editedProposal}
          proposals={proposals}
          onChange={(edit) => editProposal(editor.id, edit)}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}
