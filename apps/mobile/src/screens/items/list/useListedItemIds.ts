import { useIsFocused } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { getUrgencyBounds } from '../../../domain/deadlines';
import type { ItemFilter } from '../../../domain/itemList';
import { useNow } from '../../../hooks/useNow';
import { useAppSelector } from '../../../hooks/useStore';
import { selectListedItemIds } from '../../../store/selectors/itemList';

const PAUSED: readonly string[] = [];

/**
 * The ids of the rows, in order. While another screen has the focus it keeps the last ids, so that
 * an edit there does not pay for ordering a list that nobody sees.
 */
export function useListedItemIds(filter: ItemFilter): readonly string[] {
  const isFocused = useIsFocused();
  const { soonEnd } = getUrgencyBounds(useNow());
  return useAppSelector(
    (state) => (isFocused ? selectListedItemIds(state, filter, soonEnd) : PAUSED),
    (previousIds, ids) => ids === PAUSED || shallowEqual(previousIds, ids),
  );
}
