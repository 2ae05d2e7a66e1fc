import { type ReactElement, useCallback, useMemo } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { TodayRow } from './TodayRow';
import { useTodayActions } from './useTodayActions';
import { Button } from '../../components/common/Button';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { SOON_DAY_COUNT } from '../../domain/deadlines';
import type { TodayGroups } from '../../domain/today';
import { useScrollEdges } from '../../hooks/useScrollEdges';
import { type ColorName, sizes, spacing } from '../../theme';

/** Enough rows to fill a phone's screen. */
const FIRST_ROW_COUNT = 9;

interface Heading {
  title: string;
  color?: ColorName;
  overdueCount?: number;
}

/** A group's heading, or an item's id. */
type Entry = Heading | string;

function listEntries({ overdue, today, soon, planned }: TodayGroups): Entry[] {
  const dueTitle =
    overdue.length === 0 ? 'Due today' : today.length === 0 ? 'Overdue' : 'Overdue and today';
  const groups: [Heading, string[]][] = [
    [{ title: dueTitle, color: 'danger', overdueCount: overdue.length }, [...overdue, ...today]],
    [{ title: `Next ${SOON_DAY_COUNT} days` }, soon],
    [{ title: 'In today’s plan' }, planned],
  ];
  return groups.flatMap(([heading, itemIds]) => (itemIds.length > 0 ? [heading, ...itemIds] : []));
}

interface TodayListProps {
  groups: TodayGroups;
  /** Scrolls with the list, above the first group. */
  header: ReactElement;
}

export function TodayList({ groups, header }: TodayListProps): ReactElement {
  const actions = useTodayActions();
  const edgeProps = useScrollEdges();
  const entries = useMemo(() => listEntries(groups), [groups]);

  const renderEntry = useCallback(
    ({ item: entry }: { item: Entry }) => {
      if (typeof entry === 'string') return <TodayRow itemId={entry} actions={actions} />;
      const { title, color, overdueCount = 0 } = entry;
      const moveButton = overdueCount > 1 && (
        <Button
          label={`Move ${overdueCount.toLocaleString('en')} overdue`}
          variant="link"
          isCompact
          onPress={() => void actions.moveOverdueItems()}
        />
      );
      return (
        <View style={styles.heading}>
          <Section title={title} titleColor={color} action={moveButton} />
        </View>
      );
    },
    [actions],
  );

  return (
    // FlashList recycles rows out of document order, which is the order that a browser reads them in.
    <FlatList
      {...edgeProps}
      data={entries}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.title)}
      initialNumToRender={FIRST_ROW_COUNT}
      maxToRenderPerBatch={FIRST_ROW_COUNT}
      windowSize={3}
      // Android's default can detach a row while it animates.
      removeClippedSubviews={false}
      renderItem={renderEntry}
      ListHeaderComponent={header}
      ListFooterComponent={
        <Text variant="caption" color="muted" align="center" style={styles.hint}>
          Swipe right to finish, left to postpone
        </Text>
      }
      contentContainerStyle={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  // The last row can scroll clear of the toast.
  list: { paddingHorizontal: spacing.page, paddingBottom: sizes.button },
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  hint: { paddingVertical: spacing.sm },
});
