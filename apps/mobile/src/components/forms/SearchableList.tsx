import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from './SearchField';
import { containsTerms, normalizeSearchText, parseSearchTerms } from '../../domain/search';
import { spacing } from '../../theme';
import { Text } from '../common/Text';

interface SearchableListProps<Option> {
  searchLabel: string;
  options: readonly Option[];
  renderOption: (option: Option) => ReactElement;
  /** Shown above `options` while nothing is searched for. */
  firstOption?: ReactElement;
  /** Shown when no option is listed. */
  emptyText: string;
}

/** A long list of options, filtered by title. It fills a `Sheet` that does not scroll itself. */
export function SearchableList<Option extends { id: string; title: string }>({
  searchLabel,
  options,
  renderOption,
  firstOption,
  emptyText,
}: SearchableListProps<Option>): ReactElement {
  const [query, setQuery] = useState('');
  const matches = useMemo(() => {
    const terms = parseSearchTerms(query);
    return options.filter(({ title }) => containsTerms(normalizeSearchText(title), terms));
  }, [options, query]);

  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={query} onChange={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          firstOption && query.trim() === '' ? (
            <View style={styles.option}>{firstOption}</View>
          ) : null
        }
        ListEmptyComponent={
          <Text variant="bodySmall" color="muted" align="center" style={styles.message}>
            {emptyText}
          </Text>
        }
        renderItem={({ item }) => <View style={styles.option}>{renderOption(item)}</View>}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.page, paddingTop: spacing.xs, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  option: { paddingBottom: spacing.sm },
  message: { padding: spacing.xl },
});
