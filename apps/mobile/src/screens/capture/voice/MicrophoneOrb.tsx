import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';

import { LEVEL_INTERVAL_MS } from './useVoiceRecording';
import { GradientSurface } from '../../../components/common/GradientSurface';
import { Icon, type IconSource } from '../../../components/common/Icon';
import { createThemedStyles, radii, shadows, spacing } from '../../../theme';

/** The diameters, as ratios of the whole, and how much a loud voice adds to a halo. */
const ORB_RATIO = 0.69;
const ICON_RATIO = 0.29;
const HALOS = [
  { ratio: 1, growth: 0.22, opacity: 0.08 },
  { ratio: 0.85, growth: 0.14, opacity: 0.14 },
];

interface HaloProps {
  size: number;
  growth: number;
  opacity: number;
  isDanger: boolean;
  levels: SharedValue<number[]>;
}

function Halo({ size, growth, opacity, isDanger, levels }: HaloProps): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const pulse = useAnimatedStyle(() => {
    const values = levels.get();
    const level = isMotionReduced ? 0 : (values[values.length - 1] ?? 0);
    const scale = withTiming(1 + level * growth, { duration: LEVEL_INTERVAL_MS });
    return { transform: [{ scale }] };
  });
  return (
    <Animated.View
      style={[
        styles.halo,
        isDanger && styles.danger,
        { width: size, height: size, opacity },
        pulse,
      ]}
    />
  );
}

interface MicrophoneOrbProps {
  size: number;
  icon: IconSource;
  levels: SharedValue<number[]>;
  isArmed: boolean;
  isCancelling: boolean;
}

/** The microphone's picture. Its halos follow the input level. */
export function MicrophoneOrb({
  size,
  icon,
  levels,
  isArmed,
  isCancelling,
}: MicrophoneOrbProps): ReactElement {
  const styles = useStyles();
  const orbSize = { width: size * ORB_RATIO, height: size * ORB_RATIO };
  const Surface = isCancelling ? View : GradientSurface;
  return (
    <View style={[styles.center, { width: size, height: size }]}>
      {HALOS.map(({ ratio, ...halo }) => (
        <Halo key={ratio} {...halo} size={size * ratio} isDanger={isCancelling} levels={levels} />
      ))}
      {isArmed && <View style={styles.armedRing} />}
      <Surface style={[styles.center, styles.orb, isCancelling && styles.danger, orbSize]}>
        <Icon source={icon} color="onGradient" size={size * ICON_RATIO} />
      </Surface>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A touch ends when its target unmounts, so the changing content must never be the target.
  center: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  halo: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.primary },
  orb: { borderRadius: radii.pill, boxShadow: shadows.raised },
  danger: { backgroundColor: colors.dangerFill },
  armedRing: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.pill,
    borderWidth: spacing.xs,
    borderColor: colors.accent,
  },
}));
