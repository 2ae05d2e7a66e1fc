import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CategorySheet } from './CategorySheet';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ColorDot } from '../../components/common/ColorDot';
import { EmptyState } from '../../components/common/EmptyState';
import { HintLine } from '../../components/common/HintLine';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { StackHeader } from '../../components/common/StackHeader';
import { Text } from '../../components/common/Text';
import { type RowPosition, SortableList } from '../../components/forms/SortableList';
import { SortableRow } from '../../components/forms/SortableRow';
import type { Category } from '../../domain/records';
import { formatCount } from '../../domain/wording';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectOpenCountByCategoryId } from '../../store/selectors/categories';
import { selectCategories } from '../../store/selectors/records';
import { reorderCategories } from '../../store/thunks/categories';
import { sizes, spacing } from '../../theme';

export function CategoriesScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const categories = useAppSelector(selectCategories);
  const openCounts = useAppSelector(selectOpenCountByCategoryId);
  const [isAdding, setIsAdding] = useState(false);
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedCategory = categories.find(({ id }) => id === editedId);
  const startAdding = (): void => setIsAdding(true);

  function renderRow({ id, name, colorHex }: Category, position: RowPosition): ReactElement {
    const openCount = openCounts.get(id) ?? 0;
    const countText = formatCount(openCount, 'open', 'open');
    return (
      <SortableRow
        label={`${name}, ${countText}`}
        position={position}
        onPress={() => setEditedId(id)}
      >
        <View style={styles.dot}>
          <ColorDot colorHex={colorHex} size={sizes.iconSmall} />
        </View>
        <Text variant="rowLabel" style={styles.name}>
          {name}
        </Text>
        {openCount > 0 && (
          <Text variant="caption" color="muted">
            {countText}
          </Text>
        )}
      </SortableRow>
    );
  }

  const addButton = (
    <IconButton icon={Plus} label="Add category" variant="tinted" onPress={startAdding} />
  );
  return (
    <Screen header={<StackHeader title="Categories" action={addButton} />}>
      {categories.length === 0 ? (
        <EmptyState
          icon={Tag}
          title="No categories"
          message="Add one, and new things are sorted into it for you."
        >
          <Button label="Add a category" onPress={startAdding} />
        </EmptyState>
      ) : (
        <>
          <Card style={styles.card}>
            <View style={styles.rows}>
              <SortableList
                values={categories}
                renderRow={renderRow}
                onReorder={(ordered) => dispatch(reorderCategories(ordered))}
              />
            </View>
          </Card>
          <HintLine text="New things are sorted into these for you. Tap one to change it, or drag it by its handle." />
        </>
      )}
      {isAdding && <CategorySheet onClose={() => setIsAdding(false)} />}
      {editedCategory && (
        <CategorySheet category={editedCategory} onClose={() => setEditedId(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  // Clips the last row's divider.
  rows: { marginBottom: -sizes.border },
  dot: { paddingLeft: spacing.md, paddingRight: spacing.xs },
  name: { flex: 1 },
});
