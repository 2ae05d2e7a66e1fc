import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Info from 'lucide-react-native/icons/info';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import type { CheckoutStatus } from './useCheckout';
import { NoticeCard } from '../../components/common/NoticeCard';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';

type NoticeKey = CheckoutStatus | 'offline';

const NOTICES: Partial<Record<NoticeKey, ComponentProps<typeof NoticeCard>>> = {
  paid: {
    icon: Hourglass,
    tone: 'success',
    title: 'Your purchase went through',
    message: 'Pro starts by itself as soon as it’s confirmed.',
  },
  cancelled: { icon: Info, title: 'Purchase cancelled', message: 'You haven’t been charged.' },
  purchaseFailed: {
    icon: CircleAlert,
    tone: 'danger',
    title: 'The purchase didn’t finish',
    message: 'Try again, or restore it if you were charged.',
  },
  nothingToRestore: {
    icon: Info,
    title: 'Nothing to restore',
    message: 'We found no active purchase for this store account.',
  },
  restoreFailed: {
    icon: CircleAlert,
    tone: 'danger',
    title: 'We couldn’t check your purchases',
    message: 'The store didn’t answer. Try again in a moment.',
  },
  unreachable: {
    icon: CloudOff,
    tone: 'warning',
    title: 'We can’t reach Meantime',
    message: 'You haven’t been charged. Try again in a moment.',
  },
  offline: {
    icon: CloudOff,
    tone: 'warning',
    title: 'You’re offline',
    message: 'Connect to buy Pro or to restore a purchase.',
  },
};

export function CheckoutNotice({ status }: { status: NoticeKey }): ReactElement {
  const notice = NOTICES[status];
  useChangeAnnouncement(notice?.title);
  return <View aria-live="polite">{notice && <NoticeCard {...notice} />}</View>;
}
