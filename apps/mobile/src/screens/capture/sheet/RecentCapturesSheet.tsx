import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { CaptureSheet } from './CaptureSheet';
import { CAPTURE_STATUSES } from '../../../components/captures/captureStatuses';
import { Badge } from '../../../components/common/Badge';
import { useCardStyles } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { pageStyles } from '../../../components/common/pageStyles';
import { Sheet } from '../../../components/common/Sheet';
import { Text } from '../../../components/common/Text';
import { Touchable } from '../../../components/common/Touchable';
import { normalizeLine } from '../../../domain/itemFields';
import { quoteTitle } from '../../../domain/wording';
import { useDateFormats } from '../../../hooks/useDateFormats';
import { useNow } from '../../../hooks/useNow';
import { useScrollEdges } from '../../../hooks/useScrollEdges';
import { useAppSelector } from '../../../hooks/useStore';
import { type CaptureEntry, selectCaptureEntries } from '../../../store/selectors/captures';
import { spacing } from '../../../theme';
import type { CaptureActions } from '../useCaptureActions';

interface CaptureRowProps {
  entry: CaptureEntry;
  onPress: () => void;
}

function CaptureRow({ entry: { capture, status }, onPress }: CaptureRowProps): ReactElement {
  const cardStyles = useCardStyles();
  const formats = useDateFormats();
  const now = useNow();
  const createdAt = new Date(capture.createdAt);
  const timeText = `${formats.formatRelativeDay(createdAt, now)} ${formats.formatTime(createdAt)}`;
  const text = normalizeLine(capture.rawText);
  const { label, icon, tone } = CAPTURE_STATUSES[status];
  return (
    <Touchable
      aria-label={`${quoteTitle(text)}, ${label}, ${timeText}`}
      onPress={onPress}
      style={[cardStyles.card, styles.row]}
    >
      <Text variant="rowLabel" numberOfLines={2}>
        {text}
      </Text>
      <View style={styles.statusLine}>
        <Badge label={label} icon={icon} tone={tone} />
        <Text variant="caption" color="muted">
          {timeText}
        </Text>
      </View>
    </Touchable>
  );
}

function CaptureList({ actions }: { actions: CaptureActions }): ReactElement {
  const edgeProps = useScrollEdges();
  const entries = useAppSelector(selectCaptureEntries);
  const [openCaptureId, setOpenCaptureId] = useState<string | null>(null);
  return (
    <>
      <FlatList
        {...edgeProps}
        data={entries}
        keyExtractor={({ capture }) => capture.id}
        contentContainerStyle={pageStyles.content}
        ListEmptyComponent={
          <EmptyState icon={History} title="No captures" message="What you sort shows up here." />
        }
        renderItem={({ item: entry }) => (
          <CaptureRow entry={entry} onPress={() => setOpenCaptureId(entry.capture.id)} />
        )}
      />
      {openCaptureId !== null && (
        <CaptureSheet
          isOpen
          captureId={openCaptureId}
          actions={actions}
          onClose={() => setOpenCaptureId(null)}
        />
      )}
    </>
  );
}

interface RecentCapturesSheetProps {
  isOpen: boolean;
  actions: CaptureActions;
  onClose: () => void;
}

export function RecentCapturesSheet({
  actions,
  ...sheetProps
}: RecentCapturesSheetProps): ReactElement {
  return (
    <Sheet title="Recent captures" subtitle="Newest first" isScrollable={false} {...sheetProps}>
      <CaptureList actions={actions} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm },
  statusLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
