import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';

import type { RowPosition } from './SortableList';
import { IconButton } from '../common/IconButton';

/** The equivalent of dragging a row of a `SortableList`. */
export function MoveButtons({ index, rowCount, onMove }: RowPosition): ReactElement {
  return (
    <>
      <IconButton
        icon={ArrowUp}
        label="Move up"
        isDisabled={index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon={ArrowDown}
        label="Move down"
        isDisabled={index === rowCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </>
  );
}
