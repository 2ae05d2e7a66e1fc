import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles, durations, radii, sizes, spacing } from '../../theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const THUMB_INSET = 3;

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  leading?: ReactNode;
}

/** A labelled switch whose whole line is the touch target. */
export function Toggle({ label, isOn, onChange, leading }: ToggleProps): ReactElement {
  const styles = useStyles();
  const translation = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.fast }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.line}
    >
      {leading}
      <Text variant="rowTitle" style={styles.label}>
        {label}
      </Text>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <Animated.View style={[styles.thumb, translation]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: { flex: 1 },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + THUMB_INSET * 2,
    padding: THUMB_INSET,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
}));
