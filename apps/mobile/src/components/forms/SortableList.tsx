import type { ReactElement } from 'react';
import Sortable from 'react-native-sortables';

import { moveElement } from '../../domain/lists';
import { useServices } from '../../hooks/useServices';

const DRAGGED_SCALE = 1.02;

/** Where a row stands in its list, and how to move it without dragging. */
export interface RowPosition {
  index: number;
  rowCount: number;
  onMove: (toIndex: number) => void;
}

interface SortableListProps<Value> {
  values: readonly Value[];
  onReorder: (values: Value[]) => void;
  /** Returns a `SortableRow`. */
  renderRow: (value: Value, position: RowPosition) => ReactElement;
}

export function getRowPosition<Value>(
  values: readonly Value[],
  index: number,
  onReorder: (values: Value[]) => void,
): RowPosition {
  return {
    index,
    rowCount: values.length,
    onMove: (toIndex) => onReorder(moveElement(values, index, toIndex)),
  };
}

/** A short list whose rows are reordered by dragging their handles. */
export function SortableList<Value extends { id: string }>({
  values,
  onReorder,
  renderRow,
}: SortableListProps<Value>): ReactElement {
  const { haptics } = useServices();
  return (
    <Sortable.Grid
      customHandle
      data={[...values]}
      overDrag="vertical"
      dragActivationDelay={0}
      activeItemScale={DRAGGED_SCALE}
      inactiveItemOpacity={1}
      enableActiveItemSnap={false}
      itemEntering={null}
      itemExiting={null}
      itemsLayoutTransitionMode="reorder"
      onDragStart={() => haptics.signalImpact()}
      onDragEnd={({ data }) => onReorder(data)}
      renderItem={({ item, index }) => renderRow(item, getRowPosition(values, index, onReorder))}
    />
  );
}
