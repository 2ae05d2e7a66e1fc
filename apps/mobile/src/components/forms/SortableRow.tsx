import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import type { RowPosition } from './SortableList';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface SortableRowProps {
  label: string;
  position: RowPosition;
  onPress: () => void;
  /** Stands before the pressable part, so it can be a control of its own. */
  leading?: ReactNode;
  children: ReactNode;
}

/** A row of a `SortableList`. A screen reader moves it through its actions. */
export function SortableRow({
  label,
  position: { index, rowCount, onMove },
  onPress,
  leading,
  children,
}: SortableRowProps): ReactElement {
  const styles = useStyles();
  const moveActions = [
    ...(index > 0 ? [{ name: 'moveUp', label: 'Move up' }] : []),
    ...(index < rowCount - 1 ? [{ name: 'moveDown', label: 'Move down' }] : []),
  ];
  return (
    <View style={styles.row}>
      {leading}
      <Touchable
        aria-label={label}
        accessibilityActions={moveActions}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
        }
        onPress={onPress}
        style={styles.body}
      >
        {children}
      </Touchable>
      {rowCount > 1 ? (
        <Sortable.Handle style={styles.handle}>
          <Icon source={GripVertical} color="muted" size={sizes.iconInline} />
        </Sortable.Handle>
      ) : (
        <View style={styles.endPadding} />
      )}
      <View style={styles.divider} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    backgroundColor: colors.surface,
  },
  body: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  handle: {
    width: sizes.touchTarget,
    height: sizes.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
  endPadding: { width: spacing.lg },
  divider: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: 0,
    height: sizes.border,
    backgroundColor: colors.border,
  },
}));
