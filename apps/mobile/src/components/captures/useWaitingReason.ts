import { getLimitResetDate } from '../../domain/usage';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { selectAllowances } from '../../store/selectors/account';
import { selectSyncStatus } from '../../store/selectors/sync';

/** Says when a pending capture will be sorted. */
export function useWaitingReason(): string {
  const now = useNow();
  const formats = useDateFormats();
  const isOverLimit = useAppSelector(
    (state) => selectAllowances(state, now).sorts.remainingCount === 0,
  );
  const syncStatus = useAppSelector(selectSyncStatus);
  if (isOverLimit) {
    return `Your free sorts come back on ${formats.formatDayAndMonth(getLimitResetDate(now))}`;
  }
  if (syncStatus === 'offline') return 'It sorts itself when you’re back online';
  if (syncStatus === 'failed') return 'It sorts itself once we can reach Meantime';
  return 'It sorts itself in a moment';
}
