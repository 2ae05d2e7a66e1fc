import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { Button } from '../../../components/common/Button';
import { StackHeader } from '../../../components/common/StackHeader';
import type { Item } from '../../../domain/records';
import { useCompletion } from '../../../hooks/useCompletion';

interface DetailHeaderProps {
  item: Item;
  isPane: boolean;
  isTitleShown: boolean;
}

export function DetailHeader({ item, isPane, isTitleShown }: DetailHeaderProps): ReactElement {
  const { completeItem, reopenItem } = useCompletion();
  const action =
    item.status === 'open'
      ? { icon: Check, label: 'Mark done', onPress: () => completeItem(item) }
      : { icon: RotateCcw, label: 'Reopen', onPress: () => reopenItem(item) };
  return (
    <StackHeader
      hasBackButton={!isPane}
      title={isTitleShown ? item.title : undefined}
      // Beside the title there is room only for a bare tick, which would read as Save.
      action={!isTitleShown && <Button isCompact variant="secondary" {...action} />}
    />
  );
}
