/** The sorter's proposals, and the user's edits to them before they are saved. */
import { canHaveChildren } from './hierarchy';
import type { Item, Proposal } from './records';

export type ReviewedProposal = Omit<Proposal, 'estimatedMinutes'> &
  Pick<Item, 'estimatedMinutes' | 'reminder'>;

/** Only the fields that the user changed. */
export type ProposalEdit = Partial<Omit<ReviewedProposal, 'id' | 'duplicateOfId'>> & {
  isRemoved?: boolean;
};

export type EditsByProposalId = Record<string, ProposalEdit>;

/**
 * Returns the proposals that "Save all" would save. The link to a parent that was removed, or
 * that can no longer have children, reads as none, and returns when that edit is undone.
 */
export function applyProposalEdits(
  proposals: readonly Proposal[],
  edits: EditsByProposalId,
): ReviewedProposal[] {
  const invalidParentIds = new Set<string | null>();
  const keptProposals: ReviewedProposal[] = [];
  for (const proposal of proposals) {
    const { isRemoved, ...changes } = edits[proposal.id] ?? {};
    const edited: ReviewedProposal = { ...proposal, reminder: 'none', ...changes };
    if (isRemoved || !canHaveChildren(edited.kind)) invalidParentIds.add(proposal.id);
    if (!isRemoved) keptProposals.push(edited);
  }
  return keptProposals.map((proposal) =>
    invalidParentIds.has(proposal.parentId) ? { ...proposal, parentId: null } : proposal,
  );
}

/** Whether `rawText` asks for a reminder that no proposal has. Sorting never turns one on. */
export function isReminderMissing(
  rawText: string,
  proposals: readonly ReviewedProposal[],
): boolean {
  return (
    /\b(remind me|reminder)\b/i.test(rawText) &&
    proposals.every(({ reminder }) => reminder === 'none')
  );
}
