import { secondsInMinute } from 'date-fns/constants';
import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { LEVEL_COUNT, MAX_RECORDING_SECONDS } from './useVoiceRecording';
import { Card } from '../../../components/common/Card';
import { Text } from '../../../components/common/Text';
import { formatCount, formatSeconds } from '../../../domain/wording';
import { radii, spacing, useColors } from '../../../theme';

const BAR_WIDTH = 4;
const MIN_BAR_HEIGHT = 6;
const MAX_BAR_HEIGHT = 92;
const WAVEFORM_WIDTH = 296;
const MAX_PANEL_HEIGHT = 366;
const WARNING_SECONDS = 15;
const BAR_INDEXES = Array.from({ length: LEVEL_COUNT }, (_, index) => index);

interface RecordingPanelProps {
  levels: SharedValue<number[]>;
  elapsedSeconds: number;
}

function LevelBar({
  levels,
  index,
}: {
  levels: SharedValue<number[]>;
  index: number;
}): ReactElement {
  const { link, border } = useColors();
  const appearance = useAnimatedStyle(() => {
    const level = levels.get()[index];
    return {
      height: MIN_BAR_HEIGHT + (level ?? 0) * (MAX_BAR_HEIGHT - MIN_BAR_HEIGHT),
      backgroundColor: level === undefined ? border : link,
    };
  });
  return <Animated.View style={[styles.bar, appearance]} />;
}

/** Takes the text box's place during a recording. */
export function RecordingPanel({ levels, elapsedSeconds }: RecordingPanelProps): ReactElement {
  // The lock screen would end a recording that was started with a tap.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const remainingSeconds = MAX_RECORDING_SECONDS - elapsedSeconds;
  const isEnding = remainingSeconds <= WARNING_SECONDS;
  return (
    <Card style={styles.panel}>
      <View aria-hidden style={styles.waveform}>
        {BAR_INDEXES.map((index) => (
          <LevelBar key={index} levels={levels} index={index} />
        ))}
      </View>
      <Text role="timer" variant="display" style={styles.time}>
        {formatSeconds(elapsedSeconds)}
      </Text>
      <Text variant="caption" color={isEnding ? 'warning' : 'muted'}>
        {isEnding
          ? `${formatCount(remainingSeconds, 'second')} left`
          : `Up to ${MAX_RECORDING_SECONDS / secondsInMinute} minutes`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 1,
    maxHeight: MAX_PANEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  waveform: {
    width: '100%',
    maxWidth: WAVEFORM_WIDTH,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
  bar: { width: BAR_WIDTH, borderRadius: radii.pill },
  time: { fontVariant: ['tabular-nums'] },
});
