import KeyRound from 'lucide-react-native/icons/key-round';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import { NoticeCard } from '../../components/common/NoticeCard';
import type { SessionEndReason } from '../../store/slices/sessionSlice';

interface SessionEndNoticeProps {
  reason: SessionEndReason;
  email: string | null;
}

/** Says why the user is back at Welcome, and what became of their records. */
export function SessionEndNotice({ reason, email }: SessionEndNoticeProps): ReactElement {
  if (reason === 'accountDeleted') {
    return (
      <NoticeCard
        icon={UserX}
        tone="neutral"
        title="Your account was deleted"
        message="Everything in it is gone, from this device too."
      />
    );
  }
  const remedy = email ? `Sign in as ${email} to carry on.` : 'Tap Start and they come along.';
  return (
    <NoticeCard
      icon={KeyRound}
      tone="warning"
      title="Your sign-in has ended"
      message={`Your things are still on this device. ${remedy}`}
    />
  );
}
