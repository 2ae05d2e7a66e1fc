import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';

import { pageStyles } from './pageStyles';
import { useScrollEdges } from '../../hooks/useScrollEdges';
import { spacing } from '../../theme';

/** Scrolls the enclosing page down until the whole of `view` is visible. */
export const RevealViewContext = createContext<(view: View) => void>(() => {});

interface PageScrollViewProps {
  hasFooter: boolean;
  onScroll?: ScrollViewProps['onScroll'];
  children: ReactNode;
}

/** The scrolling body of a screen or a sheet. */
export function PageScrollView({
  hasFooter,
  onScroll,
  children,
}: PageScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const edgeProps = useScrollEdges({ hasFooter });
  const offsetY = useRef(0);

  // Scroll events are throttled, so `offsetY` can be stale, and the target must not depend on it.
  const revealView = useCallback((view: View) => {
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, _y, _width, pageHeight) => {
      if (!contentRef.current) return;
      view.measureLayout(contentRef.current, (_left, top, _viewWidth, height) => {
        const targetY = top + height + spacing.md - pageHeight;
        if (targetY > offsetY.current) scrollRef.current?.scrollTo({ y: targetY });
      });
    });
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      {...edgeProps}
      onScroll={(event) => {
        offsetY.current = event.nativeEvent.contentOffset.y;
        edgeProps.onScroll(event);
        onScroll?.(event);
      }}
      contentContainerStyle={styles.grow}
    >
      <View ref={contentRef} style={[pageStyles.column, pageStyles.content, styles.grow]}>
        <RevealViewContext value={revealView}>{children}</RevealViewContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
