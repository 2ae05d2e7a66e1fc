import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { sizes, useColors } from '../theme';

const SCROLL_THROTTLE_MS = 32;
/** Content counts as hidden once more than its padding is out of view. */
const TOP_TOLERANCE = 4;
const BOTTOM_TOLERANCE = 20;

type ScrollEdgeProps = Required<
  Pick<
    ScrollViewProps,
    'onLayout' | 'onContentSizeChange' | 'onScroll' | 'scrollEventThrottle' | 'style'
  >
>;

/** The props of a scroll view that draws a line at each edge beyond which it has more content. */
export function useScrollEdges({ hasFooter = false } = {}): ScrollEdgeProps {
  const colors = useColors();
  const metrics = useRef({ offset: 0, height: 0, contentHeight: 0 });
  const [isClippedAtTop, setIsClippedAtTop] = useState(false);
  const [isClippedAtBottom, setIsClippedAtBottom] = useState(false);

  function updateEdges(changes: Partial<typeof metrics.current>): void {
    const { offset, height, contentHeight } = Object.assign(metrics.current, changes);
    setIsClippedAtTop(offset > TOP_TOLERANCE);
    setIsClippedAtBottom(
      hasFooter && height > 0 && contentHeight - offset - height > BOTTOM_TOLERANCE,
    );
  }

  return {
    scrollEventThrottle: SCROLL_THROTTLE_MS,
    onLayout: ({ nativeEvent }) => updateEdges({ height: nativeEvent.layout.height }),
    onContentSizeChange: (_width, contentHeight) => updateEdges({ contentHeight }),
    onScroll: ({ nativeEvent }) => updateEdges({ offset: nativeEvent.contentOffset.y }),
    style: {
      borderTopWidth: sizes.border,
      borderBottomWidth: sizes.border,
      borderTopColor: isClippedAtTop ? colors.border : colors.transparent,
      borderBottomColor: isClippedAtBottom ? colors.border : colors.transparent,
    },
  };
}
