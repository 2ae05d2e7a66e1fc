import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useCountdown } from './useCountdown';
import { useTimerControls } from './useTimerControls';
import { IconButton } from '../../components/common/IconButton';
import { Ring } from '../../components/common/Ring';
import { Text } from '../../components/common/Text';
import { Touchable } from '../../components/common/Touchable';
import { useAppSelector } from '../../hooks/useStore';
import { type ActiveTimer, selectActiveTimer } from '../../store/selectors/timer';
import { brandColors, COMPACT_FONT_SCALE, radii, sizes, spacing } from '../../theme';

const RING_SIZE = 32;

interface TimerBarProps {
  style: StyleProp<ViewStyle>;
}

function RunningTimerBar({ active, style }: TimerBarProps & { active: ActiveTimer }): ReactElement {
  const navigation = useNavigation();
  const countdown = useCountdown(active.timer);
  const { pauseControl, finishStep } = useTimerControls(active);
  const status = `${countdown.text} ${countdown.isPaused ? '· paused' : 'left'}`;
  return (
    <View style={[styles.bar, style]}>
      <Touchable
        aria-label={`Open timer: ${active.text}`}
        onPress={() => navigation.navigate('Timer')}
        style={styles.summary}
      >
        <Ring fraction={countdown.remainingFraction} size={RING_SIZE} trackColor="gradientTrack" />
        <View style={styles.labels}>
          <Text
            variant="labelStrong"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            color="onGradient"
            numberOfLines={1}
          >
            {active.text}
          </Text>
          <Text
            variant="caption"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            color="onGradientMuted"
          >
            {countdown.isFinished ? 'Time’s up' : status}
          </Text>
        </View>
      </Touchable>
      {countdown.isFinished ? (
        <IconButton icon={Check} label="Finish step" variant="onGradient" onPress={finishStep} />
      ) : (
        <IconButton {...pauseControl} variant="onGradient" />
      )}
    </View>
  );
}

/** The minimized timer. */
export function TimerBar({ style }: TimerBarProps): ReactElement | null {
  const active = useAppSelector(selectActiveTimer);
  return active && <RunningTimerBar active={active} style={style} />;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
    backgroundColor: brandColors.gradientStart,
  },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
});
