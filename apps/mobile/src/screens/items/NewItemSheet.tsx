import { addDays } from 'date-fns/addDays';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SAVE_DELAY_MS } from './saveDelay';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { ChipGroup } from '../../components/forms/ChipGroup';
import { TextField } from '../../components/forms/TextField';
import { KindField } from '../../components/items/KindField';
import { type DayKey, toDayKey } from '../../domain/calendar';
import { buildDeadlineFields } from '../../domain/deadlines';
import { MAX_TITLE_LENGTH, normalizeLine } from '../../domain/itemFields';
import type { Item } from '../../domain/records';
import { quoteTitle } from '../../domain/wording';
import { useNow } from '../../hooks/useNow';
import { useSaveOnLeave } from '../../hooks/useSaveOnLeave';
import { useServices } from '../../hooks/useServices';
import { useAppStore } from '../../hooks/useStore';
import { useUndoToast } from '../../hooks/useUndoToast';
import { selectItem } from '../../store/selectors/records';
import { buildDeletionPatch } from '../../store/thunks/editRecords';
import { createItem, deleteItem, updateItem } from '../../store/thunks/items';
import { spacing } from '../../theme';

const NO_DEADLINE = { deadline: null, deadlineDate: null };

interface NewItemSheetProps {
  /** What the new item inherits from the filter or the parent that it is added under. */
  defaults: Pick<Item, 'kind' | 'categoryId' | 'parentId'>;
  onOpenItem: (itemId: string) => void;
  onClose: () => void;
}

/**
 * Adds an item by hand. The item exists for exactly as long as it has a title, so no way of leaving
 * the sheet loses the text or leaves an empty item.
 */
export function NewItemSheet({ defaults, onOpenItem, onClose }: NewItemSheetProps): ReactElement {
  const store = useAppStore();
  const { createId } = useServices();
  const showUndoToast = useUndoToast();
  const [id] = useState(() => createId());
  const [text, setText] = useState('');
  const [kind, setKind] = useState(defaults.kind);
  const [dueDay, setDueDay] = useState<DayKey | null>(null);
  const now = useNow();
  const title = normalizeLine(text);
  const dueDayOptions = [
    { value: null, label: 'No date' },
    { value: toDayKey(now), label: 'Today' },
    { value: toDayKey(addDays(now, 1)), label: 'Tomorrow' },
  ];

  function saveItem(): void {
    const savedItem = selectItem(store.getState(), id);
    const fields = {
      id,
      title,
      kind,
      ...(dueDay ? buildDeadlineFields(dueDay, null) : NO_DEADLINE),
    };
    if (!savedItem) {
      if (title !== '') store.dispatch(createItem({ ...defaults, ...fields }));
    } else if (title === '') {
      store.dispatch(deleteItem(id));
    } else if (
      title !== savedItem.title ||
      kind !== savedItem.kind ||
      dueDay !== savedItem.deadlineDate
    ) {
      store.dispatch(updateItem(fields));
    }
  }

  const saveAfterPause = useEffectEvent(saveItem);
  useEffect(() => {
    const timeout = setTimeout(() => saveAfterPause(), SAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [title, kind, dueDay]);
  useSaveOnLeave(saveItem);

  function closeSheet(): void {
    onClose();
    if (title === '') return;
    const undoEdit = { update: { items: [buildDeletionPatch(id)] } };
    showUndoToast(`${quoteTitle(title)} added`, Plus, undoEdit);
  }

  function openDetails(): void {
    saveItem();
    onClose();
    onOpenItem(id);
  }

  const footer = (
    <View style={styles.buttons}>
      <Button
        label="Add details"
        variant="secondary"
        isDisabled={title === ''}
        onPress={openDetails}
        style={styles.button}
      />
      <Button label="Add" isDisabled={title === ''} onPress={closeSheet} style={styles.button} />
    </View>
  );
  return (
    <Sheet title="New item" footer={footer} onClose={closeSheet}>
      <TextField
        autoFocus
        isLabelHidden
        label="Title of the new item"
        placeholder="What’s on your mind?"
        enterKeyHint="done"
        maxLength={MAX_TITLE_LENGTH}
        hint={
          text.length >= MAX_TITLE_LENGTH ? 'The title is full. More fits in its notes.' : undefined
        }
        value={text}
        onChangeText={setText}
        onSubmitEditing={closeSheet}
      />
      <KindField value={kind} onChange={setKind} />
      <ChipGroup
        isJustified
        label="Deadline"
        options={dueDayOptions}
        value={dueDay}
        onChange={setDueDay}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.sm },
});
