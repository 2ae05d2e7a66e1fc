import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ToastContent } from './feedbackContext';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  durations,
  radii,
  shadows,
  sizes,
  spacing,
} from '../../theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface ToastProps {
  toast: ToastContent;
  clearance: number;
  leftInset: number;
  onDismiss: () => void;
}

export function Toast({ toast, clearance, leftInset, onDismiss }: ToastProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { message, icon, action } = toast;

  return (
    <View
      style={[
        styles.frame,
        { marginLeft: leftInset, bottom: Math.max(clearance, insets.bottom) + spacing.sm },
      ]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown.duration(durations.normal)}
        style={styles.toast}
      >
        {icon && <Icon source={icon} color="accent" />}
        <Text
          variant="bodySmall"
          color="onToast"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Touchable
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="rowTitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE} color="accent">
              {action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.contentWidth - 2 * spacing.page,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
    boxShadow: shadows.raised,
  },
  message: { flex: 1, paddingVertical: spacing.sm },
  action: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
}));
