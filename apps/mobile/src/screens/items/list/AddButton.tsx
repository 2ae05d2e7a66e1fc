import { useIsFocused } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { ToastClearance } from '../../../components/feedback/ToastClearance';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../../../theme';

/** The floating "+". A toast stays above it, so that several items can be added in a row. */
export function AddButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <ToastClearance isActive={useIsFocused()} style={styles.corner}>
      <Touchable aria-label="Add an item" onPress={onPress} style={styles.button}>
        <Icon source={Plus} color="onPrimary" size={sizes.iconLarge} />
      </Touchable>
    </ToastClearance>
  );
}

const useStyles = createThemedStyles((colors) => ({
  corner: { position: 'absolute', right: spacing.page, bottom: spacing.lg },
  button: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
