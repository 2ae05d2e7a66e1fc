import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CAPTURE_STATUSES } from './captureStatuses';
import { useWaitingReason } from './useWaitingReason';
import type { CaptureStatus } from '../../domain/captures';
import { normalizeLine } from '../../domain/itemFields';
import { formatCount, quoteTitle } from '../../domain/wording';
import { useAppSelector } from '../../hooks/useStore';
import type { TabRoutes } from '../../navigation/routes';
import {
  type CaptureEntry,
  selectCaptureItems,
  selectNoticeEntries,
} from '../../store/selectors/captures';
import { NoticeCard } from '../common/NoticeCard';

/** What follows "2 captures". The notice shows the first status here that a capture has. */
const TITLE_ENDINGS: Record<CaptureStatus, string> = {
  ready: 'ready to review',
  failed: 'not sorted',
  nothingFound: 'with nothing to sort',
  sorted: 'sorted',
  waiting: 'waiting',
  sorting: 'being sorted',
};

interface StatusNoticeProps {
  newestEntry: CaptureEntry;
  captureCount: number;
}

function StatusNotice({ newestEntry, captureCount }: StatusNoticeProps): ReactElement {
  const { capture, status } = newestEntry;
  const navigation = useNavigation<NavigationProp<TabRoutes>>();
  const waitingReason = useWaitingReason();
  const arrivedCount = useAppSelector((state) =>
    status === 'sorted' && captureCount === 1 ? selectCaptureItems(state, capture.id).length : 0,
  );
  const { icon, tone } = CAPTURE_STATUSES[status];
  const title =
    arrivedCount > 0
      ? `${formatCount(arrivedCount, 'thing')} sorted and saved`
      : `${formatCount(captureCount, 'capture')} ${TITLE_ENDINGS[status]}`;
  return (
    <NoticeCard
      icon={icon}
      tone={tone}
      title={title}
      message={status === 'waiting' ? waitingReason : quoteTitle(normalizeLine(capture.rawText))}
      messageLineCount={status === 'waiting' ? undefined : 1}
      onPress={() => navigation.navigate('Capture', { captureId: capture.id })}
    />
  );
}

/** On a tab, says that a capture is unreviewed, failed, newly sorted or waiting, and opens it. */
export function CaptureNotice(): ReactElement | null {
  const entries = useAppSelector(selectNoticeEntries);
  const shownStatus = Object.keys(TITLE_ENDINGS).find((candidate) =>
    entries.some(({ status }) => status === candidate),
  );
  const shownEntries = entries.filter(({ status }) => status === shownStatus);
  const [newestEntry] = shownEntries;
  if (!newestEntry) return null;
  return <StatusNotice newestEntry={newestEntry} captureCount={shownEntries.length} />;
}
