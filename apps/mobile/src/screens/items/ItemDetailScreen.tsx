import { type ReactElement, useCallback } from 'react';

import { ItemDetail } from './detail/ItemDetail';
import type { RootScreenProps } from '../../navigation/routes';

export function ItemDetailScreen({
  navigation,
  route,
}: RootScreenProps<'ItemDetail'>): ReactElement {
  const openItem = useCallback(
    (itemId: string) => navigation.push('ItemDetail', { itemId }),
    [navigation],
  );
  return (
    <ItemDetail
      key={route.params.itemId}
      itemId={route.params.itemId}
      onOpenItem={openItem}
      onClose={() => navigation.goBack()}
    />
  );
}
