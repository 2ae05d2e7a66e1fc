import { useIsFocused } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import Square from 'lucide-react-native/icons/square';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCountdown } from './useCountdown';
import { useTimerControls } from './useTimerControls';
import { Button } from '../../components/common/Button';
import { IconButton } from '../../components/common/IconButton';
import { pageStyles } from '../../components/common/pageStyles';
import { Ring } from '../../components/common/Ring';
import { Text } from '../../components/common/Text';
import { ToastClearance } from '../../components/feedback/ToastClearance';
import { isTitleRepeated } from '../../domain/steps';
import { formatCount } from '../../domain/wording';
import { useChangeAnnouncement } from '../../hooks/useChangeAnnouncement';
import { useAppDispatch } from '../../hooks/useStore';
import type { ActiveTimer } from '../../store/selectors/timer';
import {
  TIMER_EXTENSION_MINUTES,
  timerExtended,
  timerStopped,
} from '../../store/slices/timerSlice';
import { spacing } from '../../theme';

const MAX_RING_SIZE = 272;
const RING_SHARE_OF_HEIGHT = 0.36;
const RING_STROKE_WIDTH = 16;
/** "1:06:24" does not fit the ring at full size. */
const MAX_NUMERAL_LENGTH = 5;

interface TimerViewProps {
  active: ActiveTimer;
  onMinimize: () => void;
}

export function TimerView({ active, onMinimize }: TimerViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { timer, item, text } = active;
  const countdown = useCountdown(timer);
  const { pauseControl, finishStep } = useTimerControls(active);
  const ringSize = Math.min(MAX_RING_SIZE, useWindowDimensions().height * RING_SHARE_OF_HEIGHT);
  const runningCaption = countdown.isPaused
    ? 'Paused'
    : `of ${formatCount(timer.durationMinutes, 'minute')}`;

  const caption = countdown.isFinished ? 'Time’s up' : runningCaption;
  useChangeAnnouncement(caption);

  return (
    <View style={styles.view}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronDown}
          label="Minimize timer"
          variant="onGradient"
          onPress={onMinimize}
        />
        <Button
          label="Stop"
          icon={Square}
          variant="onGradient"
          isCompact
          onPress={() => dispatch(timerStopped())}
        />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
        <View>
          {!isTitleRepeated(text, item) && (
            <Text color="onGradientMuted" align="center" numberOfLines={2}>
              {item.title}
            </Text>
          )}
          <Text role="heading" variant="title" color="onGradient" align="center">
            {text}
          </Text>
        </View>
        <Ring
          fraction={countdown.remainingFraction}
          size={ringSize}
          strokeWidth={RING_STROKE_WIDTH}
          trackColor="gradientTrack"
        >
          <Text
            role="timer"
            variant={countdown.text.length > MAX_NUMERAL_LENGTH ? 'display' : 'numeral'}
            color="onGradient"
          >
            {countdown.text}
          </Text>
          <Text aria-live="polite" color="onGradientMuted" maxFontSizeMultiplier={1.2}>
            {caption}
          </Text>
        </Ring>
        <View style={styles.controls}>
          {!countdown.isFinished && <Button {...pauseControl} variant="onGradient" isCompact />}
          <Button
            label={`${TIMER_EXTENSION_MINUTES} min`}
            accessibilityLabel={`Add ${TIMER_EXTENSION_MINUTES} minutes`}
            icon={Plus}
            variant="onGradient"
            isCompact
            onPress={() => dispatch(timerExtended(Date.now()))}
          />
        </View>
      </ScrollView>
      <ToastClearance isActive={isFocused} style={{ paddingBottom: insets.bottom + spacing.lg }}>
        <Button label="Done" icon={Check} variant="accent" onPress={finishStep} />
      </ToastClearance>
    </View>
  );
}

const styles = StyleSheet.create({
  view: {
    flex: 1,
    ...pageStyles.column,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.md,
  },
  header: { flexDirection: 'row', justifyContent: 'space-between' },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.md,
  },
  controls: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.md },
});
