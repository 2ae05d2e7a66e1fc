import { FlashList } from '@shopify/flash-list';
import Ban from 'lucide-react-native/icons/ban';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { KIND_ICONS } from './itemIcons';
import { getParentCandidates, type LinkedItem } from '../../domain/hierarchy';
import { containsTerms, normalizeSearchText, parseSearchTerms } from '../../domain/search';
import { KIND_LABELS } from '../../domain/wording';
import { useAppSelector } from '../../hooks/useStore';
import { selectItems } from '../../store/selectors/records';
import { spacing } from '../../theme';
import { IconDisc } from '../common/IconDisc';
import { OptionCard } from '../common/OptionCard';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { SearchField } from '../forms/SearchField';

interface ParentSheetProps {
  itemId: string;
  unsavedItems: readonly LinkedItem[];
  value: string | null;
  onChange: (parentId: string | null) => void;
  onClose: () => void;
}

export function ParentSheet({
  itemId,
  unsavedItems,
  value,
  onChange,
  onClose,
}: ParentSheetProps): ReactElement {
  const savedItems = useAppSelector(selectItems);
  const [query, setQuery] = useState('');
  const candidates = useMemo(
    () =>
      getParentCandidates(itemId, [...unsavedItems, ...savedItems]).filter(
        (item) => !('status' in item) || item.status === 'open' || item.id === value,
      ),
    [itemId, savedItems, unsavedItems, value],
  );
  const terms = parseSearchTerms(query);
  const matches = candidates.filter(({ title }) =>
    containsTerms(normalizeSearchText(title), terms),
  );

  function chooseParent(parentId: string | null): void {
    onChange(parentId);
    onClose();
  }

  return (
    <Sheet title="Part of" subtitle="A project or a goal" isScrollable={false} onClose={onClose}>
      <View style={styles.search}>
        <SearchField label="Search projects and goals" value={query} onChange={setQuery} />
      </View>
      <FlashList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          terms.length === 0 ? (
            <View style={styles.option}>
              <OptionCard
                title="Nothing"
                leading={<IconDisc icon={Ban} tone="neutral" />}
                isSelected={value === null}
                onPress={() => chooseParent(null)}
              />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <Text variant="bodySmall" color="muted" align="center" style={styles.message}>
            {candidates.length === 0
              ? 'Projects and goals that this can be part of show up here.'
              : 'No project or goal has those words.'}
          </Text>
        }
        renderItem={({ item }) => (
          <View style={styles.option}>
            <OptionCard
              title={item.title}
              description={KIND_LABELS[item.kind]}
              leading={<IconDisc icon={KIND_ICONS[item.kind]} />}
              isSelected={item.id === value}
              onPress={() => chooseParent(item.id)}
            />
          </View>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  list: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  option: { paddingBottom: spacing.sm },
  message: { padding: spacing.xl },
});
