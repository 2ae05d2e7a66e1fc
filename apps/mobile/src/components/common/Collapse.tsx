import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { durations } from '../../theme';

export const COLLAPSE_TOTAL_MS = durations.normal * 2;

interface CollapseProps {
  /** False holds the collapse back, for `children` that must not mount again when it starts. */
  isActive?: boolean;
  children: ReactNode;
}

/** Shows `children` for a moment longer, then fades them and closes their space. */
export function Collapse({ isActive = true, children }: CollapseProps): ReactElement {
  const height = useSharedValue(0);
  const progress = useSharedValue(0);
  useEffect(() => {
    if (!isActive) return;
    progress.set(withDelay(durations.normal, withTiming(1, { duration: durations.normal })));
  }, [isActive, progress]);
  const collapsing = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    marginBottom: -height.get() * progress.get(),
  }));
  return (
    <View style={isActive && styles.clip}>
      <Animated.View
        onLayout={(event) => height.set(event.nativeEvent.layout.height)}
        style={collapsing}
      >
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({ clip: { overflow: 'hidden', pointerEvents: 'none' } });
