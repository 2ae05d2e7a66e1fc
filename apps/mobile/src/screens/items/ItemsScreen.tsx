import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { ItemDetail } from './detail/ItemDetail';
import { ItemList } from './list/ItemList';
import { useListedItemIds } from './list/useListedItemIds';
import { ModalBoundary } from '../../components/common/ModalBoundary';
import { DEFAULT_FILTER } from '../../domain/itemList';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import type { TabScreenProps } from '../../navigation/routes';
import { createThemedStyles, sizes } from '../../theme';

const LIST_PANE_MAX_WIDTH = 440;

/** The list of items, and on a wide layout the detail of the first or chosen one beside it. */
export function ItemsScreen({ navigation }: TabScreenProps<'Items'>): ReactElement {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const itemIds = useListedItemIds(filter);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  // Selected once, so that the detail stays on its item when an edit moves the row.
  if (isWideLayout && selectedItemId === null && itemIds[0]) setSelectedItemId(itemIds[0]);
  const hasDetailPane = isWideLayout && selectedItemId !== null;

  const openItem = useCallback(
    (itemId: string) => {
      Keyboard.dismiss();
      if (isWideLayout) setSelectedItemId(itemId);
      else navigation.navigate('ItemDetail', { itemId });
    },
    [isWideLayout, navigation],
  );

  return (
    <View style={styles.panes}>
      <View style={hasDetailPane ? styles.listPane : styles.onlyPane}>
        <ItemList
          itemIds={itemIds}
          filter={filter}
          onChangeFilter={setFilter}
          selectedItemId={hasDetailPane ? selectedItemId : null}
          onOpenItem={openItem}
        />
      </View>
      {/* Rotating a tablet removes the pane. */}
      <ModalBoundary contentKey={hasDetailPane}>
        {hasDetailPane && (
          <View style={styles.detailPane}>
            <ItemDetail
              key={selectedItemId}
              isPane
              itemId={selectedItemId}
              onOpenItem={openItem}
              onClose={() => setSelectedItemId(null)}
            />
          </View>
        )}
      </ModalBoundary>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  onlyPane: { flex: 1 },
  listPane: { width: '45%', maxWidth: LIST_PANE_MAX_WIDTH },
  detailPane: { flex: 1, borderLeftWidth: sizes.border, borderLeftColor: colors.border },
}));
