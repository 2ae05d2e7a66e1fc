import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { NoticeCard } from '../../../components/common/NoticeCard';
import type { ReviewedProposal } from '../../../domain/proposals';

/** Says how to get the reminder that a capture asks for. Only a dated proposal has the button. */
export function ReminderHint({
  proposals,
}: {
  proposals: readonly ReviewedProposal[];
}): ReactElement {
  const hasDeadline = proposals.some(({ deadline }) => deadline !== null);
  return (
    <NoticeCard
      icon={BellOff}
      tone="warning"
      title="No reminder is set yet"
      message={
        hasDeadline
          ? 'Tap “Set a reminder” on the thing you need one for.'
          : 'Edit the thing you need one for, and give it a deadline.'
      }
    />
  );
}
