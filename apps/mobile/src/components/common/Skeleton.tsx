import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { opacities, radii, useColors } from '../../theme';

const PULSE_MS = 800;

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

/** A pulsing placeholder in the shape of content that is loading. */
export function Skeleton({ height, width = '100%' }: SkeletonProps): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(opacities.disabled, { duration: PULSE_MS }), -1, true));
  }, [opacity]);
  const pulse = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      aria-hidden
      style={[{ height, width, borderRadius: radii.card, backgroundColor: colors.border }, pulse]}
    />
  );
}
