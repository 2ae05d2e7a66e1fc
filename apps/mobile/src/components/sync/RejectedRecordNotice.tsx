import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SYNC_ICONS } from './syncIcons';
import { quoteTitle } from '../../domain/wording';
import { useAppSelector } from '../../hooks/useStore';
import { type RejectedRecord, selectFirstRejectedRecord } from '../../store/selectors/sync';
import { NoticeCard } from '../common/NoticeCard';

function getRecordName(record: RejectedRecord): string {
  if ('title' in record) return record.title;
  if ('name' in record) return record.name;
  return 'text' in record ? record.text : record.rawText;
}

/** Names a record that the server refused, and opens it. The next one follows once it is fixed. */
export function RejectedRecordNotice(): ReactElement | null {
  const navigation = useNavigation();
  const rejectedRecord = useAppSelector(selectFirstRejectedRecord);
  if (!rejectedRecord) return null;

  function openRecord(record: RejectedRecord): void {
    if ('title' in record) navigation.navigate('ItemDetail', { itemId: record.id });
    else if ('itemId' in record) navigation.navigate('ItemDetail', { itemId: record.itemId });
    else if ('colorHex' in record) navigation.navigate('Categories');
    else if ('radiusM' in record) navigation.navigate('Places');
    else navigation.navigate('Tabs', { screen: 'Capture', params: { captureId: record.id } });
  }

  return (
    <NoticeCard
      icon={SYNC_ICONS.failed}
      tone="warning"
      title="A change didn’t sync"
      message={`Edit ${quoteTitle(getRecordName(rejectedRecord))} to try again.`}
      onPress={() => openRecord(rejectedRecord)}
    />
  );
}
