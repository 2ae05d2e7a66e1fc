import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Button } from '../../../components/common/Button';
import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import type { Item } from '../../../domain/records';
import { quoteTitle } from '../../../domain/wording';
import { useAppDispatch } from '../../../hooks/useStore';
import { updateItem } from '../../../store/thunks/items';

interface MissingItemProps {
  /** Undefined when the item was purged or has not reached this device. */
  deletedItem: Item | undefined;
  isPane: boolean;
  onClose: () => void;
}

export function MissingItem({ deletedItem, isPane, onClose }: MissingItemProps): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Screen header={!isPane && <StackHeader />}>
      <EmptyState
        icon={Trash}
        title={deletedItem ? 'This item was deleted' : 'This item isn’t here'}
        message={
          deletedItem
            ? `${quoteTitle(deletedItem.title)} can still be brought back, with its steps and notes.`
            : 'It was deleted, or it hasn’t reached this device yet.'
        }
      >
        {deletedItem && (
          <Button
            label="Restore it"
            onPress={() => dispatch(updateItem({ id: deletedItem.id, deletedAt: null }))}
          />
        )}
        <Button label="Close" variant="secondary" onPress={onClose} />
      </EmptyState>
    </Screen>
  );
}
