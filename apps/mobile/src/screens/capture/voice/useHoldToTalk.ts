import { useRef, useState } from 'react';
import type { PressableProps } from 'react-native';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';

import type { VoiceRecording } from './useVoiceRecording';
import { useServices } from '../../../hooks/useServices';
import { durations } from '../../../theme';

const HOLD_DELAY_MS = 180;
/** A shorter hold was a slow tap, or ended under the permission prompt: the recording goes on. */
const MIN_HOLD_MS = 500;
const CANCEL_DISTANCE = 80;
/** A hold lasts wherever on the screen the finger moves. */
const RETENTION_OFFSET = 2000;

export type HoldState = 'released' | 'holding' | 'cancelling';

interface HoldToTalk {
  holdState: HoldState;
  /** How far the finger has slid to the left, as a negative number. */
  slideOffset: SharedValue<number>;
  pressableProps: Omit<PressableProps, 'style'>;
}

/** A hold records until it ends. A tap, also from a keyboard or a screen reader, starts or stops. */
export function useHoldToTalk(recording: VoiceRecording, onStart: () => void): HoldToTalk {
  const { haptics } = useServices();
  const [holdState, setHoldState] = useState<HoldState>('released');
  const slideOffset = useSharedValue(0);
  const startX = useRef(0);

  function toggleRecording(): void {
    if (recording.isRecording) return recording.finishRecording();
    onStart();
    recording.startRecording();
  }

  return {
    holdState,
    slideOffset,
    pressableProps: {
      delayLongPress: HOLD_DELAY_MS,
      pressRetentionOffset: RETENTION_OFFSET,
      cancelable: false,
      onPress: toggleRecording,
      onLongPress({ nativeEvent }) {
        startX.current = nativeEvent.pageX;
        if (!recording.isRecording) setHoldState('holding');
        toggleRecording();
      },
      onPressMove({ nativeEvent }) {
        if (holdState === 'released') return;
        const distance = startX.current - nativeEvent.pageX;
        slideOffset.set(-Math.min(Math.max(distance, 0), CANCEL_DISTANCE));
        const nextState = distance >= CANCEL_DISTANCE ? 'cancelling' : 'holding';
        if (nextState === holdState) return;
        haptics.signalImpact();
        setHoldState(nextState);
      },
      onPressOut() {
        if (holdState === 'released') return;
        if (holdState === 'cancelling') recording.cancelRecording();
        else if (recording.getElapsedMs() >= MIN_HOLD_MS) recording.finishRecording();
        setHoldState('released');
        slideOffset.set(withTiming(0, { duration: durations.fast }));
      },
    },
  };
}
