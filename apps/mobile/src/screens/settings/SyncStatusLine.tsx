import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/common/Icon';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { SYNC_ICONS } from '../../components/sync/syncIcons';
import { describeSync } from '../../domain/syncWording';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { selectUnpushedChangeCount } from '../../store/selectors/sync';
import { syncNow } from '../../store/sync/syncNow';
import { sizes, spacing } from '../../theme';

/** When the last sync was, or what keeps it waiting. A press syncs now. */
export function SyncStatusLine(): ReactElement {
  const dispatch = useAppDispatch();
  const now = useNow();
  const formats = useDateFormats();
  const status = useSyncStatus();
  const unpushedChangeCount = useAppSelector(selectUnpushedChangeCount);
  const lastSyncedAt = useAppSelector((state) => state.sync.lastSyncedAt);
  const color = status === 'failed' ? 'warning' : 'muted';
  return (
    <Touchable
      accessibilityHint="Syncs now"
      onPress={() => void dispatch(syncNow())}
      style={styles.line}
    >
      <Icon source={SYNC_ICONS[status]} color={color} size={sizes.iconInline} />
      <Text variant="caption" color={color} style={styles.label}>
        {describeSync({ status, unpushedChangeCount, lastSyncedAt }, now, formats)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
