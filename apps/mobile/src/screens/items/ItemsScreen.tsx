import Pointer from 'lucide-react-native/icons/pointer';
import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { ItemDetail } from './detail/ItemDetail';
import { ItemList } from './list/ItemList';
import { EmptyState } from '../../components/common/EmptyState';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { useAppSelector } from '../../hooks/useStore';
import type { TabScreenProps } from '../../navigation/routes';
import { selectItems } from '../../store/selectors/records';
import { createThemedStyles, sizes } from '../../theme';

const LIST_PANE_MAX_WIDTH = 440;

/** The list of items, and on a wide layout the chosen item's detail beside it. */
export function ItemsScreen({ navigation }: TabScreenProps<'Items'>): ReactElement {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const hasItems = useAppSelector((state) => selectItems(state).length > 0);
  const [selectedItemId, setSelectedItemId] = useState<string | null>(null);
  const hasDetailPane = isWideLayout && (hasItems || selectedItemId !== null);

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
        <ItemList selectedItemId={hasDetailPane ? selectedItemId : null} onOpenItem={openItem} />
      </View>
      {hasDetailPane && (
        <View style={styles.detailPane}>
          {selectedItemId === null ? (
            <EmptyState
              icon={Pointer}
              title="Choose an item"
              message="Its steps and details open here."
            />
          ) : (
            <ItemDetail
              key={selectedItemId}
              isPane
              itemId={selectedItemId}
              onOpenItem={openItem}
              onClose={() => setSelectedItemId(null)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  onlyPane: { flex: 1 },
  listPane: { width: '45%', maxWidth: LIST_PANE_MAX_WIDTH },
  detailPane: { flex: 1, borderLeftWidth: sizes.border, borderLeftColor: colors.border },
}));
