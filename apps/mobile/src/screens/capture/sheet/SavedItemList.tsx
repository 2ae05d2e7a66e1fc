import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { pageStyles } from '../../../components/common/pageStyles';
import { Text } from '../../../components/common/Text';
import { ItemRow } from '../../../components/items/ItemRow';
import { useScrollEdges } from '../../../hooks/useScrollEdges';
import { useAppSelector } from '../../../hooks/useStore';
import { selectCaptureItems } from '../../../store/selectors/captures';

interface SavedItemListProps {
  captureId: string;
  onOpenItem: (itemId: string) => void;
  footer: ReactElement;
}

export function SavedItemList({ captureId, onOpenItem, footer }: SavedItemListProps): ReactElement {
  const edgeProps = useScrollEdges();
  const items = useAppSelector((state) => selectCaptureItems(state, captureId));
  return (
    <FlatList
      {...edgeProps}
      data={items}
      contentContainerStyle={pageStyles.content}
      ListEmptyComponent={<Text color="muted">Everything from this capture has been deleted.</Text>}
      ListFooterComponent={footer}
      renderItem={({ item }) => (
        <ItemRow isKeptWhenDone itemId={item.id} variant="list" onPress={onOpenItem} />
      )}
    />
  );
}
