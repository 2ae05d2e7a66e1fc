import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SYNC_ICONS } from './syncIcons';
import { useAppDispatch } from '../../hooks/useStore';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { syncNow } from '../../store/sync/syncNow';
import { spacing } from '../../theme';
import { Badge } from '../common/Badge';
import { Touchable } from '../common/Touchable';
import { useFeedback } from '../feedback/feedbackContext';

const LABELS = { syncing: 'Syncing', offline: 'Offline', failed: 'Not synced' };

/** Makes the touch target 44 points high, away from the buttons above the badge. */
const HIT_SLOP = { top: spacing.xs, bottom: spacing.lg, left: spacing.sm, right: spacing.sm };

/** A small badge beside a tab's subtitle, absent while everything is in sync. */
export function SyncIndicator(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { showDialog, showToast } = useFeedback();
  const status = useSyncStatus();
  if (status === 'synced') return null;

  async function offerRetry(): Promise<void> {
    const choice = await showDialog({
      icon: SYNC_ICONS.failed,
      title: 'We can’t sync right now',
      message: 'Your changes are safe on this device, and we keep trying.',
      choices: [{ value: 'retry', label: 'Try again now' }],
      dismissLabel: 'Close',
    });
    if (choice === null) return;
    const isSynced = await dispatch(syncNow());
    showToast(
      isSynced
        ? { message: 'Everything is synced', icon: SYNC_ICONS.synced }
        : { message: 'Still can’t sync. We’ll keep trying.', icon: SYNC_ICONS.failed },
    );
  }

  const tone = status === 'failed' ? 'warning' : 'neutral';
  const badge = <Badge label={LABELS[status]} icon={SYNC_ICONS[status]} tone={tone} />;
  if (status !== 'failed') return <View style={styles.indicator}>{badge}</View>;
  return (
    <Touchable hitSlop={HIT_SLOP} onPress={() => void offerRetry()} style={styles.indicator}>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Takes the height of the subtitle's line, so that the header keeps its own.
  indicator: { minHeight: spacing.xl, marginVertical: -spacing.xxs, justifyContent: 'center' },
});
