import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from './IconButton';
import { PageScrollView } from './PageScrollView';
import { pageStyles } from './pageStyles';
import { ScreenModal } from './ScreenModal';
import { Text } from './Text';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  durations,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { FeedbackLayer } from '../feedback/FeedbackLayer';
import { ToastClearance } from '../feedback/ToastClearance';

const ENTRY_OFFSET = 320;
const DISMISS_DISTANCE = 100;
const WIDE_SHEET_MAX_HEIGHT = 740;

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Called for the close button, the scrim, a downward drag and Android's back button. */
  onClose: () => void;
  /** Close a sheet through this, not by unmounting it, where another can be open above it. */
  isOpen?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Fills the window instead of fitting `children`. */
  isFullHeight?: boolean;
  /** False when `children` bring their own scrolling list; implies `isFullHeight`. */
  isScrollable?: boolean;
  children: ReactNode;
}

function SheetBody({
  title,
  subtitle,
  onClose,
  footer,
  isScrollable = true,
  isFullHeight = !isScrollable,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const offset = useSharedValue(isWideLayout ? spacing.xxl : ENTRY_OFFSET);
  useEffect(() => {
    offset.set(withTiming(0, { duration: durations.normal }));
  }, [offset]);
  const translation = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const drag = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onChange((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event, isReleased) => {
      if (isReleased && event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offset.set(withTiming(0, { duration: durations.normal }));
    });

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[
          styles.frame,
          isWideLayout && styles.wideFrame,
          { paddingTop: insets.top + spacing.md },
        ]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            pageStyles.column,
            styles.sheet,
            isFullHeight && styles.fullHeight,
            isWideLayout
              ? [styles.wideSheet, { marginBottom: insets.bottom + spacing.md }]
              : { paddingBottom: insets.bottom },
            translation,
          ]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, isWideLayout && styles.hidden]} />
              <View style={styles.titleLine}>
                <Text role="heading" variant="title" numberOfLines={2} style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon={X} label="Close" onPress={onClose} />
              </View>
              {subtitle && (
                <Text variant="bodySmall" color="muted" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                  {subtitle}
                </Text>
              )}
            </View>
          </GestureDetector>
          {isScrollable ? (
            <PageScrollView hasFooter={Boolean(footer)}>{children}</PageScrollView>
          ) : (
            <View style={styles.fill}>{children}</View>
          )}
          {footer && (
            <ToastClearance isActive={isFullHeight || !isWideLayout} style={pageStyles.footer}>
              {footer}
            </ToastClearance>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <FeedbackLayer />
    </GestureHandlerRootView>
  );
}

/**
 * A modal bottom sheet, centred on a wide layout. It is open while it is mounted and its screen has
 * the focus. Render a sheet that opens from another sheet among that sheet's `children`: iOS
 * presents only one modal per parent.
 */
export function Sheet({ isOpen = true, ...props }: SheetProps): ReactElement {
  return (
    <ScreenModal label={props.title} isOpen={isOpen} onRequestClose={props.onClose}>
      <SheetBody {...props} />
    </ScreenModal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  fullHeight: { flexGrow: 1, flexBasis: 0 },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
    boxShadow: `0 0 0 ${sizes.border}px ${colors.border}`,
  },
  wideFrame: { justifyContent: 'center' },
  wideSheet: {
    maxHeight: WIDE_SHEET_MAX_HEIGHT,
    paddingBottom: spacing.xs,
    borderRadius: radii.hero,
  },
  hidden: { opacity: 0 },
  header: { paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  handle: {
    width: spacing.page * 2,
    height: spacing.xs,
    alignSelf: 'center',
    marginVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
