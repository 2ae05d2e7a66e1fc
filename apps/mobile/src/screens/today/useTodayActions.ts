import { addDays } from 'date-fns/addDays';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useMemo } from 'react';

import { useFeedback } from '../../components/feedback/feedbackContext';
import { toDayKey } from '../../domain/calendar';
import { resolveDeadline } from '../../domain/deadlines';
import type { Item } from '../../domain/records';
import { moveToToday, postponeByOneDay } from '../../domain/today';
import { formatCount, quoteTitle } from '../../domain/wording';
import { useCompletion } from '../../hooks/useCompletion';
import { useDateFormats } from '../../hooks/useDateFormats';
import { useAppStore } from '../../hooks/useStore';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectItem } from '../../store/selectors/records';
import { selectTodayGroups } from '../../store/selectors/today';
import { editRecords } from '../../store/thunks/editRecords';
import { updateItem } from '../../store/thunks/items';

export interface TodayActions {
  completeItem: (item: Item) => void;
  postponeItem: (item: Item) => void;
  /** Asks for a day, and moves every overdue item to it. */
  moveOverdueItems: () => Promise<void>;
}

export function useTodayActions(): TodayActions {
  const store = useAppStore();
  const formats = useDateFormats();
  const { completeItem } = useCompletion();
  const { showDialog } = useFeedback();
  const showUndoToast = useUndoToast();

  return useMemo(() => {
    function postponeItem(item: Item): void {
      const now = new Date();
      const changes = postponeByOneDay(item, now);
      const dueAt = resolveDeadline({ ...item, ...changes })?.dueAt;
      const isLater = dueAt !== undefined && toDayKey(new Date(dueAt)) > toDayKey(addDays(now, 1));
      const dayText = isLater ? formats.formatDate(new Date(dueAt), now) : 'tomorrow';
      const undoEdit = store.dispatch(updateItem({ id: item.id, ...changes }));
      showUndoToast(`${quoteTitle(item.title)} moved to ${dayText}`, CalendarClock, undoEdit);
    }

    function getOverdueItems(): Item[] {
      const state = store.getState();
      return selectTodayGroups(state, new Date()).overdue.flatMap(
        (itemId) => selectItem(state, itemId) ?? [],
      );
    }

    async function moveOverdueItems(): Promise<void> {
      const day = await showDialog({
        icon: CalendarClock,
        title: `Move ${formatCount(getOverdueItems().length, 'overdue item')}?`,
        message: 'Each keeps its time of day, unless that has already passed.',
        choices: [
          { value: 'today', label: 'To today' },
          { value: 'tomorrow', label: 'To tomorrow', variant: 'secondary' },
        ],
      });
      if (!day) return;
      const now = new Date();
      const reschedule = day === 'today' ? moveToToday : postponeByOneDay;
      const patches = getOverdueItems().map((item) => ({ id: item.id, ...reschedule(item, now) }));
      const undoEdit = store.dispatch(editRecords({ update: { items: patches } }));
      showUndoToast(
        `${formatCount(patches.length, 'item')} moved to ${day}`,
        CalendarClock,
        undoEdit,
      );
    }

    return { completeItem, postponeItem, moveOverdueItems };
  }, [completeItem, formats, showDialog, showUndoToast, store]);
}
