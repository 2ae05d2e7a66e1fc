import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AddButton } from './AddButton';
import { EmptyList } from './EmptyList';
import { FilterChips } from './FilterChips';
import { IconButton } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { TabHeader } from '../../../components/common/TabHeader';
import { SearchField } from '../../../components/forms/SearchField';
import { ItemRow } from '../../../components/items/ItemRow';
import { isNarrowed, type ItemFilter } from '../../../domain/itemList';
import { formatCount, STATUS_LABELS } from '../../../domain/wording';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useScrollEdges } from '../../../hooks/useScrollEdges';
import { useAppSelector } from '../../../hooks/useStore';
import { selectCategory, selectItems } from '../../../store/selectors/records';
import { sizes, spacing } from '../../../theme';
import { NewItemSheet } from '../NewItemSheet';

interface ItemListProps {
  itemIds: readonly string[];
  filter: ItemFilter;
  onChangeFilter: (filter: ItemFilter) => void;
  selectedItemId: string | null;
  onOpenItem: (itemId: string) => void;
}

function describeCount(itemCount: number, filter: ItemFilter): string {
  if (isNarrowed(filter)) return formatCount(itemCount, 'match', 'matches');
  if (filter.status === null) return formatCount(itemCount, 'item');
  const statusText = STATUS_LABELS[filter.status].toLowerCase();
  return formatCount(itemCount, statusText, statusText);
}

export function ItemList({
  itemIds,
  filter,
  onChangeFilter,
  selectedItemId,
  onOpenItem,
}: ItemListProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  const listRef = useRef<FlashListRef<string>>(null);
  const { style: edgeStyle, onScroll } = useScrollEdges();
  const [isAdding, setIsAdding] = useState(false);
  const hasItems = useAppSelector((state) => selectItems(state).length > 0);
  const filterCategory = useAppSelector((state) => selectCategory(state, filter.categoryId));
  const isKeptWhenDone = filter.status === null;

  function changeFilter(changes: Partial<ItemFilter>): void {
    onChangeFilter({ ...filter, ...changes });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }
  const startAdding = (): void => setIsAdding(true);

  const renderRow = useCallback(
    ({ item: itemId }: { item: string }) => (
      <View style={styles.row}>
        <ItemRow
          itemId={itemId}
          isSelected={itemId === selectedItemId}
          isKeptWhenDone={isKeptWhenDone}
          onPress={onOpenItem}
        />
      </View>
    ),
    [isKeptWhenDone, onOpenItem, selectedItemId],
  );

  const header = (
    <TabHeader
      title="Items"
      subtitle={hasItems ? describeCount(itemIds.length, filter) : 'Everything in one place'}
      action={
        isWideLayout && (
          <IconButton icon={Plus} label="Add an item" variant="tinted" onPress={startAdding} />
        )
      }
    />
  );
  return (
    <Screen isScrollable={false} header={header}>
      {hasItems && (
        <View style={styles.controls}>
          <View style={styles.search}>
            <SearchField
              label="Search items"
              value={filter.query}
              onChange={(query) => changeFilter({ query })}
            />
          </View>
          <FilterChips filter={filter} onChange={changeFilter} />
        </View>
      )}
      {itemIds.length === 0 ? (
        <EmptyList
          hasItems={hasItems}
          filter={filter}
          onChangeFilter={changeFilter}
          onAdd={startAdding}
        />
      ) : (
        <FlashList
          ref={listRef}
          style={StyleSheet.flatten(edgeStyle)}
          onScroll={onScroll}
          data={itemIds}
          keyExtractor={(itemId) => itemId}
          renderItem={renderRow}
          drawDistance={sizes.listDrawDistance}
          onScrollBeginDrag={Keyboard.dismiss}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      {!isWideLayout && hasItems && <AddButton onPress={startAdding} />}
      {isAdding && (
        <NewItemSheet
          defaults={{
            kind: filter.kind ?? 'task',
            categoryId: filterCategory?.id ?? null,
            parentId: null,
          }}
          onOpenItem={onOpenItem}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  search: { paddingHorizontal: spacing.page },
  // The last row can scroll clear of the add button.
  list: {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: sizes.button + spacing.xl,
  },
  row: { paddingBottom: spacing.sm + spacing.xxs },
});
