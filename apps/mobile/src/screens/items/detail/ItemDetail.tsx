import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ChildrenSection } from './ChildrenSection';
import { DeadlineLine } from './DeadlineLine';
import { DetailHeader } from './DetailHeader';
import { ItemActions } from './ItemActions';
import { ItemNotice } from './ItemNotice';
import { MissingItem } from './MissingItem';
import { StepsSection } from './StepsSection';
import { ModalBoundary } from '../../../components/common/ModalBoundary';
import { Screen } from '../../../components/common/Screen';
import { DeadlineCard } from '../../../components/items/DeadlineCard';
import { DetailRows } from '../../../components/items/DetailRows';
import { KindField } from '../../../components/items/KindField';
import { NotesField } from '../../../components/items/NotesField';
import { PriorityField } from '../../../components/items/PriorityField';
import { TitleField } from '../../../components/items/TitleField';
import { isLive, type Item } from '../../../domain/records';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { updateItem } from '../../../store/thunks/items';
import { SAVE_DELAY_MS } from '../saveDelay';

const TITLE_HIDDEN_OFFSET = 44;

interface ItemDetailProps {
  itemId: string;
  /** True beside the list, where there is no back button. */
  isPane?: boolean;
  onOpenItem: (itemId: string) => void;
  onClose: () => void;
}

interface ItemFormProps extends Required<Omit<ItemDetailProps, 'itemId'>> {
  item: Item;
}

function ItemForm({ item, isPane, onOpenItem, onClose }: ItemFormProps): ReactElement {
  const dispatch = useAppDispatch();
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  function saveChanges(changes: Partial<Item>): void {
    dispatch(updateItem({ ...changes, id: item.id }));
  }

  return (
    <Screen
      header={<DetailHeader item={item} isPane={isPane} isTitleShown={isTitleHidden} />}
      onScroll={({ nativeEvent }) =>
        setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_HIDDEN_OFFSET)
      }
    >
      <View>
        <TitleField
          value={item.title}
          saveDelayMs={SAVE_DELAY_MS}
          onChange={(title) => saveChanges({ title })}
        />
        <DeadlineLine item={item} />
      </View>
      <KindField value={item.kind} onChange={(kind) => saveChanges({ kind })} />
      <ItemNotice item={item} />
      <StepsSection item={item} />
      <ChildrenSection parent={item} onOpenItem={onOpenItem} />
      <PriorityField value={item.priority} onChange={(priority) => saveChanges({ priority })} />
      <DetailRows value={item} onChange={saveChanges} />
      <NotesField
        value={item.notes}
        saveDelayMs={SAVE_DELAY_MS}
        onChange={(notes) => saveChanges({ notes })}
      />
      <DeadlineCard value={item} onChange={saveChanges} />
      <ItemActions item={item} onClose={onClose} />
    </Screen>
  );
}

/** Every field of an item. Each change is saved as it happens, and patches only its own field. */
export function ItemDetail({
  itemId,
  isPane = false,
  onOpenItem,
  onClose,
}: ItemDetailProps): ReactElement {
  const item = useAppSelector((state) => state.records.items.get(itemId));
  // Keeps the form on the screen while it slides away after the user's own deletion.
  const [isClosing, setIsClosing] = useState(false);
  const hasForm = item !== undefined && (isLive(item) || isClosing);

  function closeDetail(): void {
    setIsClosing(true);
    onClose();
  }

  return (
    <ModalBoundary contentKey={hasForm}>
      {hasForm ? (
        <ItemForm item={item} isPane={isPane} onOpenItem={onOpenItem} onClose={closeDetail} />
      ) : (
        <MissingItem deletedItem={item} isPane={isPane} onClose={onClose} />
      )}
    </ModalBoundary>
  );
}
