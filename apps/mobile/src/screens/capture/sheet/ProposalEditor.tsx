import type { ReactElement } from 'react';

import { Button } from '../../../components/common/Button';
import { Sheet } from '../../../components/common/Sheet';
import { DeadlineCard } from '../../../components/items/DeadlineCard';
import { DetailRows } from '../../../components/items/DetailRows';
import { KindField } from '../../../components/items/KindField';
import { NotesField } from '../../../components/items/NotesField';
import { PriorityField } from '../../../components/items/PriorityField';
import { StepsEditor } from '../../../components/items/StepsEditor';
import { TitleField } from '../../../components/items/TitleField';
import type { ProposalEdit, ReviewedProposal } from '../../../domain/proposals';
import { quoteTitle } from '../../../domain/wording';

export type ProposalEditorMode = 'allFields' | 'reminder';

interface ProposalEditorProps {
  mode: ProposalEditorMode;
  proposal: ReviewedProposal;
  /** Every proposal of the capture, since any project or goal among them can be the parent. */
  proposals: readonly ReviewedProposal[];
  onChange: (edit: ProposalEdit) => void;
  onClose: () => void;
}

/** Edits apply as they are made, so closing the sheet loses nothing. */
export function ProposalEditor({
  mode,
  proposal,
  proposals,
  onChange,
  onClose,
}: ProposalEditorProps): ReactElement {
  const doneButton = <Button label="Done" onPress={onClose} />;
  if (mode === 'reminder') {
    return (
      <Sheet
        title="Set a reminder"
        subtitle={quoteTitle(proposal.title)}
        footer={doneButton}
        onClose={onClose}
      >
        <DeadlineCard value={proposal} onChange={onChange} />
      </Sheet>
    );
  }
  return (
    <Sheet
      isFullHeight
      title="Edit"
      subtitle="Tap anything to change it"
      footer={doneButton}
      onClose={onClose}
    >
      <TitleField value={proposal.title} onChange={(title) => onChange({ title })} />
      <KindField value={proposal.kind} onChange={(kind) => onChange({ kind })} />
      <StepsEditor value={proposal.steps} onChange={(steps) => onChange({ steps })} />
      <PriorityField value={proposal.priority} onChange={(priority) => onChange({ priority })} />
      <DetailRows value={proposal} unsavedItems={proposals} onChange={onChange} />
      <NotesField value={proposal.notes} onChange={(notes) => onChange({ notes })} />
      <DeadlineCard value={proposal} onChange={onChange} />
    </Sheet>
  );
}
