import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { ProposalBadges } from './ProposalBadges';
import type { ProposalEditorMode } from './ProposalEditor';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import type { ReviewedProposal } from '../../../domain/proposals';
import { formatMinutes } from '../../../domain/wording';
import { createThemedStyles, sizes, spacing, textVariants } from '../../../theme';

const TITLE_LINE_COUNT = 4;
const NOTES_LINE_COUNT = 2;

interface ProposalCardProps {
  proposal: ReviewedProposal;
  proposedParentTitle: string | undefined;
  onEdit: (proposalId: string, mode: ProposalEditorMode) => void;
  onRemove: (proposal: ReviewedProposal) => void;
}

/** An edit of one proposal copies them all, so they are compared by their fields. */
function arePropsEqual(
  { proposal: previousProposal, ...previousProps }: ProposalCardProps,
  { proposal, ...props }: ProposalCardProps,
): boolean {
  return shallowEqual(previousProposal, proposal) && shallowEqual(previousProps, props);
}

export const ProposalCard = memo(function ProposalCard({
  proposal,
  proposedParentTitle,
  onEdit,
  onRemove,
}: ProposalCardProps): ReactElement {
  const styles = useStyles();
  const { id, title, notes, steps } = proposal;
  const hasReminder = proposal.reminder !== 'none';
  const reminderLabel = hasReminder ? 'Reminder on' : 'Set a reminder';
  return (
    <Card role="group" aria-label={title} style={styles.card}>
      <View style={styles.titleLine}>
        <Text
          role="heading"
          variant="rowTitle"
          numberOfLines={TITLE_LINE_COUNT}
          style={styles.title}
        >
          {title}
        </Text>
        <IconButton
          icon={Pencil}
          label={`Edit ${title}`}
          variant="plain"
          onPress={() => onEdit(id, 'allFields')}
        />
        <IconButton
          icon={X}
          label={`Remove ${title}`}
          variant="plain"
          onPress={() => onRemove(proposal)}
        />
      </View>
      {/* A larger target for the Edit button, which screen readers and keyboards use. */}
      <Touchable
        role="none"
        accessible={false}
        tabIndex={-1}
        onPress={() => onEdit(id, 'allFields')}
        style={styles.body}
      >
        <ProposalBadges proposal={proposal} proposedParentTitle={proposedParentTitle} />
        {notes !== null && (
          <Text variant="caption" color="muted" numberOfLines={NOTES_LINE_COUNT}>
            {notes}
          </Text>
        )}
        {steps.map((step, index) => (
          <View key={step.id} accessible style={styles.step}>
            <Text variant="captionStrong" color="link" style={styles.stepNumber}>
              {index + 1}
            </Text>
            <Text variant="bodySmall" style={styles.stepText}>
              {step.text}
            </Text>
            <Text variant="caption" color="muted">
              {formatMinutes(step.minutes)}
            </Text>
          </View>
        ))}
      </Touchable>
      {proposal.deadline !== null && (
        <View style={styles.reminder}>
          <Button
            isCompact
            label={reminderLabel}
            accessibilityLabel={`${reminderLabel} for ${title}`}
            icon={hasReminder ? BellRing : Bell}
            variant="link"
            onPress={() => onEdit(id, 'reminder')}
          />
        </View>
      )}
    </Card>
  );
}, arePropsEqual);

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0 },
  titleLine: { flexDirection: 'row', paddingLeft: spacing.lg, paddingTop: spacing.xs },
  title: { flex: 1, marginVertical: (sizes.touchTarget - textVariants.rowTitle.lineHeight) / 2 },
  body: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  stepNumber: { minWidth: spacing.md },
  stepText: { flex: 1 },
  reminder: {
    alignItems: 'flex-start',
    marginHorizontal: spacing.lg,
    borderTopWidth: sizes.border,
    borderTopColor: colors.border,
  },
}));
