import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Loader from 'lucide-react-native/icons/loader';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';

import type { CaptureStatus } from '../../domain/captures';
import type { Tone } from '../../theme';
import type { IconSource } from '../common/Icon';

interface StatusAppearance {
  label: string;
  icon: IconSource;
  tone: Tone;
}

export const CAPTURE_STATUSES: Record<CaptureStatus, StatusAppearance> = {
  ready: { label: 'Ready to review', icon: Sparkles, tone: 'link' },
  failed: { label: 'Not sorted', icon: CircleAlert, tone: 'danger' },
  nothingFound: { label: 'Nothing found', icon: SearchX, tone: 'warning' },
  sorted: { label: 'Saved', icon: CircleCheck, tone: 'success' },
  waiting: { label: 'Waiting', icon: CloudOff, tone: 'link' },
  sorting: { label: 'Sorting', icon: Loader, tone: 'link' },
};
