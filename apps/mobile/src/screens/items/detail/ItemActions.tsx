import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { Row } from '../../../components/common/Row';
import { RowGroup } from '../../../components/common/RowGroup';
import { useFeedback } from '../../../components/feedback/feedbackContext';
import type { Item } from '../../../domain/records';
import { formatCount, quoteTitle } from '../../../domain/wording';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useUndoToast } from '../../../hooks/useUndoToast';
import { selectChildren } from '../../../store/selectors/itemList';
import { deleteItem, updateItem } from '../../../store/thunks/items';

interface ItemActionsProps {
  item: Item;
  onClose: () => void;
}

export function ItemActions({ item, onClose }: ItemActionsProps): ReactElement {
  const dispatch = useAppDispatch();
  const { showDialog } = useFeedback();
  const showUndoToast = useUndoToast();
  const childCount = useAppSelector((state) => selectChildren(state, item.id).length);
  const quotedTitle = quoteTitle(item.title);

  function archiveItem(): void {
    onClose();
    const undoEdit = dispatch(updateItem({ id: item.id, status: 'archived' }));
    showUndoToast(`${quotedTitle} archived`, Archive, undoEdit);
  }

  async function confirmDeletion(): Promise<void> {
    const childrenText =
      childCount > 0 ? ` The ${formatCount(childCount, 'item')} in it will be kept.` : '';
    const choice = await showDialog({
      icon: Trash,
      title: `Delete this ${item.kind}?`,
      message: `${quotedTitle} and its steps will be deleted.${childrenText}`,
      choices: [{ value: 'delete', label: `Delete ${item.kind}`, variant: 'danger' }],
    });
    if (choice === null) return;
    onClose();
    showUndoToast(`${quotedTitle} deleted`, Trash, dispatch(deleteItem(item.id)));
  }

  return (
    <RowGroup>
      {item.status !== 'archived' && <Row icon={Archive} label="Archive" onPress={archiveItem} />}
      <Row isDestructive icon={Trash} label="Delete" onPress={() => void confirmDeletion()} />
    </RowGroup>
  );
}
