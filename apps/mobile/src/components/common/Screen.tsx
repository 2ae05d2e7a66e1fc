import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, type ScrollViewProps, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageScrollView } from './PageScrollView';
import { pageStyles } from './pageStyles';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { createThemedStyles, spacing } from '../../theme';
import { ToastClearance } from '../feedback/ToastClearance';

interface ScreenProps {
  /** Stays at the top. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when `children` bring their own scrolling list, which then pads its own content. */
  isScrollable?: boolean;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

/** The frame of a screen: safe areas, keyboard avoidance, page padding and the content width. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  onScroll,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isWideLayout = useIsWideLayout();
  const isAboveTabBar = isInTabs && !isWideLayout;
  const isFocused = useIsFocused();
  const safeArea = {
    paddingTop: insets.top + (isWideLayout ? spacing.md : 0),
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    // The keyboard covers the bottom inset, so the two must not add up.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-safeArea.paddingBottom}
      style={styles.screen}
    >
      <View style={[styles.fill, safeArea]}>
        {header && <View style={[pageStyles.column, styles.header]}>{header}</View>}
        {isScrollable ? (
          <PageScrollView hasFooter={Boolean(footer)} onScroll={onScroll}>
            {children}
          </PageScrollView>
        ) : (
          <View style={[pageStyles.column, styles.fill]}>{children}</View>
        )}
        {footer && (
          <ToastClearance isActive={isFocused} style={[pageStyles.column, pageStyles.footer]}>
            {footer}
          </ToastClearance>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  header: { paddingHorizontal: spacing.page, paddingTop: spacing.md, paddingBottom: spacing.sm },
}));
