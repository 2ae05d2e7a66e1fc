import { createContext, type ReactElement, type ReactNode, useCallback, useRef } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, type View } from 'react-native';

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
  const edgeProps = useScrollEdges({ hasFooter });
  const offsetY = useRef(0);

  const revealView = useCallback((view: View) => {
    scrollRef.current?.getNativeScrollRef()?.measureInWindow((_x, pageTop, _width, pageHeight) => {
      view.measureInWindow((_viewX, top, _viewWidth, height) => {
        const hiddenHeight = top + height + spacing.md - (pageTop + pageHeight);
        if (hiddenHeight > 0) scrollRef.current?.scrollTo({ y: offsetY.current + hiddenHeight });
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
      contentContainerStyle={[pageStyles.column, pageStyles.content, styles.content]}
    >
      <RevealViewContext value={revealView}>{children}</RevealViewContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
