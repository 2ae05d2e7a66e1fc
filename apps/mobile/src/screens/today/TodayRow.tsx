import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { SwipeDirection } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { type SharedValue, useReducedMotion } from 'react-native-reanimated';

import { PostponeButton } from './PostponeButton';
import { SWIPE_THRESHOLD, SwipePanel } from './SwipePanel';
import type { TodayActions } from './useTodayActions';
import { Collapse, COLLAPSE_TOTAL_MS } from '../../components/common/Collapse';
import { ItemRow } from '../../components/items/ItemRow';
import { useAppSelector, useAppStore } from '../../hooks/useStore';
import { selectItem } from '../../store/selectors/records';
import { durations, radii, spacing } from '../../theme';

interface TodayRowProps {
  itemId: string;
  actions: TodayActions;
}

function renderCompletePanel(_progress: unknown, translation: SharedValue<number>): ReactElement {
  return <SwipePanel action="complete" translation={translation} />;
}

function renderPostponePanel(_progress: unknown, translation: SharedValue<number>): ReactElement {
  return <SwipePanel action="postpone" translation={translation} />;
}

/** An item that a swipe to the right completes, and a swipe to the left postpones. */
export const TodayRow = memo(function TodayRow({
  itemId,
  actions: { completeItem, postponeItem },
}: TodayRowProps): ReactElement | null {
  const store = useAppStore();
  const navigation = useNavigation();
  const item = useAppSelector((state) => selectItem(state, itemId));
  const isMotionReduced = useReducedMotion();
  const [isCollapsing, setIsCollapsing] = useState(false);
  // As a key, it closes the swiped row, which stays in the list when it only changes group.
  const [swipeCount, setSwipeCount] = useState(0);
  // In a browser, the release of a drag also clicks the row.
  const isDragged = useRef(false);
  const openItem = useCallback(
    (openedId: string) => {
      if (!isDragged.current) navigation.navigate('ItemDetail', { itemId: openedId });
    },
    [navigation],
  );
  const screenReaderActions = useMemo(
    () => [
      { label: 'Mark done', onPerform: completeItem },
      { label: 'Postpone one day', onPerform: postponeItem },
    ],
    [completeItem, postponeItem],
  );
  if (!item) return null;

  function startDrag(): void {
    isDragged.current = true;
  }

  function endDrag(): void {
    setTimeout(() => {
      isDragged.current = false;
    }, durations.fast);
  }

  function performSwipe(direction: SwipeDirection): void {
    // A pull can change the item during the collapse.
    const swipedItem = selectItem(store.getState(), itemId);
    const performAction = direction === SwipeDirection.RIGHT ? completeItem : postponeItem;
    if (swipedItem) performAction(swipedItem);
    setIsCollapsing(false);
    setSwipeCount((count) => count + 1);
  }

  function finishSwipe(direction: SwipeDirection): void {
    endDrag();
    if (isMotionReduced) return performSwipe(direction);
    setIsCollapsing(true);
    setTimeout(() => performSwipe(direction), COLLAPSE_TOTAL_MS);
  }

  return (
    <Collapse key={swipeCount} isActive={isCollapsing}>
      <View style={styles.row}>
        <Swipeable
          leftThreshold={SWIPE_THRESHOLD}
          rightThreshold={SWIPE_THRESHOLD}
          renderLeftActions={renderCompletePanel}
          renderRightActions={renderPostponePanel}
          onSwipeableOpenStartDrag={startDrag}
          onSwipeableWillClose={endDrag}
          onSwipeableWillOpen={finishSwipe}
          containerStyle={styles.swipeable}
        >
          <ItemRow
            itemId={itemId}
            variant="agenda"
            actions={screenReaderActions}
            onPress={openItem}
          />
        </Swipeable>
        <PostponeButton itemTitle={item.title} onPress={() => postponeItem(item)} />
      </View>
    </Collapse>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.sm + spacing.xxs },
  swipeable: { flex: 1, borderRadius: radii.card },
});
