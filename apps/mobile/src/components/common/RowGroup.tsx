import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { createThemedStyles, sizes } from '../../theme';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children);
  return (
    <Card style={styles.group}>
      {Children.map(rows, (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { paddingVertical: 0 },
  divided: { borderTopWidth: sizes.border, borderTopColor: colors.border },
}));
