import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SwatchPicker } from './SwatchPicker';
import { Button } from '../../components/common/Button';
import { ColorDot } from '../../components/common/ColorDot';
import { IconButton } from '../../components/common/IconButton';
import { Section } from '../../components/common/Section';
import { Sheet } from '../../components/common/Sheet';
import { useFeedback } from '../../components/feedback/feedbackContext';
import { MoveButtons } from '../../components/forms/MoveButtons';
import { getRowPosition } from '../../components/forms/SortableList';
import { TextField } from '../../components/forms/TextField';
import {
  type CategoryFields,
  MAX_CATEGORY_NAME_LENGTH,
  suggestColorHex,
} from '../../domain/categories';
import { normalizeLine } from '../../domain/itemFields';
import { getNameError } from '../../domain/names';
import type { Category } from '../../domain/records';
import { formatCount, quoteTitle } from '../../domain/wording';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectOpenCountByCategoryId } from '../../store/selectors/categories';
import { selectCategories } from '../../store/selectors/records';
import {
  createCategory,
  deleteCategory,
  reorderCategories,
  updateCategory,
} from '../../store/thunks/categories';
import { sizes, spacing } from '../../theme';

interface CategorySheetProps {
  /** The category to edit; without it the sheet adds one. */
  category?: Category;
  onClose: () => void;
}

export function CategorySheet({ category, onClose }: CategorySheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { showDialog } = useFeedback();
  const showUndoToast = useUndoToast();
  const categories = useAppSelector(selectCategories);
  const openCounts = useAppSelector(selectOpenCountByCategoryId);
  // Only touched fields are held, so the others follow a change from another device.
  const [changedFields, setChangedFields] = useState<Partial<CategoryFields>>({});
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const savedFields = category ?? { name: '', colorHex: suggestColorHex(categories) };
  const { name: nameText, colorHex } = { ...savedFields, ...changedFields };
  const name = normalizeLine(nameText);
  const isDirty = name !== savedFields.name || colorHex !== savedFields.colorHex;
  const nameError = getNameError('category', name, categories, category);
  const closeSheet = useDiscardGuard(isDirty, onClose);
  const position =
    category &&
    getRowPosition(categories, categories.indexOf(category), (ordered) =>
      dispatch(reorderCategories(ordered)),
    );

  function saveCategory(): void {
    setWasSubmitted(true);
    if (nameError) return;
    if (!category) dispatch(createCategory({ name, colorHex }));
    else if (isDirty) dispatch(updateCategory(category.id, { name, colorHex }));
    onClose();
  }

  async function confirmDeletion(deleted: Category): Promise<void> {
    const openCount = openCounts.get(deleted.id) ?? 0;
    const choice = await showDialog({
      icon: Trash,
      title: `Delete ${quoteTitle(deleted.name)}?`,
      message:
        openCount > 0
          ? `Its ${formatCount(openCount, 'open item')} will stay, without a category.`
          : 'No open item is in it.',
      choices: [{ value: 'delete', label: 'Delete', variant: 'danger' }],
    });
    if (!choice) return;
    onClose();
    showUndoToast(
      `${quoteTitle(deleted.name)} deleted`,
      Trash,
      dispatch(deleteCategory(deleted.id)),
    );
  }

  const footer = (
    <View style={styles.footer}>
      {category && (
        <IconButton
          icon={Trash}
          label="Delete category"
          onPress={() => void confirmDeletion(category)}
        />
      )}
      {position && <MoveButtons {...position} />}
      <Button label="Save" onPress={saveCategory} style={styles.save} />
    </View>
  );
  return (
    <Sheet
      title={category ? 'Edit category' : 'New category'}
      subtitle={position && `${position.index + 1} of ${position.rowCount} in your list`}
      footer={footer}
      onClose={closeSheet}
    >
      <TextField
        label="Name"
        placeholder="Garden, Kids, Side project…"
        autoFocus={!category}
        enterKeyHint="done"
        maxLength={MAX_CATEGORY_NAME_LENGTH}
        value={nameText}
        error={wasSubmitted ? nameError : undefined}
        trailing={<ColorDot colorHex={colorHex} size={sizes.iconSmall} />}
        onChangeText={(text) => setChangedFields({ ...changedFields, name: text })}
      />
      <Section title="Colour">
        <SwatchPicker
          colorHex={colorHex}
          onChange={(chosen) => setChangedFields({ ...changedFields, colorHex: chosen })}
        />
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  save: { flex: 1 },
});
