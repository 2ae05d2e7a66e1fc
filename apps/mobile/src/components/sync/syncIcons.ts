import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import type { SyncStatus } from '../../domain/syncWording';
import type { IconSource } from '../common/Icon';

export const SYNC_ICONS: Record<SyncStatus, IconSource> = {
  synced: CloudCheck,
  syncing: RefreshCw,
  offline: CloudOff,
  failed: CloudAlert,
};
