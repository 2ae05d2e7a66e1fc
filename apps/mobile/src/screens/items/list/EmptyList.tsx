import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Mic from 'lucide-react-native/icons/mic';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { LoadingItems } from '../../../components/items/LoadingItems';
import { DEFAULT_FILTER, isNarrowed, type ItemFilter } from '../../../domain/itemList';
import { quoteTitle } from '../../../domain/wording';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsAwaitingFirstPull } from '../../../store/selectors/sync';
import { sizes, spacing } from '../../../theme';

const STATUS_CONTENT = {
  done: {
    icon: CircleCheck,
    title: 'Nothing done yet',
    message: 'What you tick off is kept here.',
  },
  archived: {
    icon: Archive,
    title: 'Nothing archived',
    message: 'Archive an item to put it away without deleting it.',
  },
};

interface EmptyListProps {
  hasItems: boolean;
  filter: ItemFilter;
  onChangeFilter: (changes: Partial<ItemFilter>) => void;
  onAdd: () => void;
}

function EmptyContent({ hasItems, filter, onChangeFilter, onAdd }: EmptyListProps): ReactElement {
  const navigation = useNavigation();
  const isLoading = useAppSelector(selectIsAwaitingFirstPull);
  const query = filter.query.trim();
  const captureButton = (
    <Button
      icon={Mic}
      label="Capture something"
      onPress={() => navigation.navigate('Tabs', { screen: 'Capture' })}
    />
  );

  if (!hasItems && isLoading) return <LoadingItems />;
  if (!hasItems) {
    return (
      <EmptyState
        icon={ListChecks}
        title="No items yet"
        message="Say or type what’s on your mind, and it lands here, sorted."
      >
        {captureButton}
        <Button label="Add an item" variant="secondary" onPress={onAdd} />
      </EmptyState>
    );
  }
  if (query !== '') {
    const isFiltered = filter.status !== null || isNarrowed({ ...filter, query: '' });
    return (
      <EmptyState
        isPictureOptional
        icon={SearchX}
        title="Nothing found"
        message={`No title, note or step ${isFiltered ? 'in this view ' : ''}has ${quoteTitle(query)}.`}
      >
        {isFiltered && (
          <Button
            label="Search all items"
            variant="secondary"
            onPress={() => onChangeFilter({ status: null, kind: null, categoryId: null })}
          />
        )}
      </EmptyState>
    );
  }
  const resetFilter = (): void => onChangeFilter(DEFAULT_FILTER);
  if (isNarrowed(filter)) {
    return (
      <EmptyState
        isPictureOptional
        icon={SearchX}
        title="Nothing here"
        message="No item fits these filters."
      >
        <Button label="Reset filters" variant="secondary" onPress={resetFilter} />
      </EmptyState>
    );
  }
  if (filter.status === 'done' || filter.status === 'archived') {
    return (
      <EmptyState isPictureOptional {...STATUS_CONTENT[filter.status]}>
        <Button label="Show open items" variant="secondary" onPress={resetFilter} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      isPictureOptional
      icon={CheckCheck}
      title="All clear"
      message="Nothing is open. Enjoy the gap."
    >
      {captureButton}
    </EmptyState>
  );
}

/** Says why the list has no rows, and what to do next. */
export function EmptyList(props: EmptyListProps): ReactElement {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      <EmptyContent {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.xs,
    paddingBottom: sizes.button,
  },
});
