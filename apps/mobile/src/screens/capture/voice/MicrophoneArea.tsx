import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { MicrophoneOrb } from './MicrophoneOrb';
import { type HoldState, useHoldToTalk } from './useHoldToTalk';
import type { VoiceRecording } from './useVoiceRecording';
import type { IconSource } from '../../../components/common/Icon';
import { IconButton } from '../../../components/common/IconButton';
import { NoticeCard } from '../../../components/common/NoticeCard';
import { Text } from '../../../components/common/Text';
import { useIsShortWindow } from '../../../hooks/useCompactWindow';
import { useServices } from '../../../hooks/useServices';
import { radii, spacing } from '../../../theme';

const ORB_SIZE = 152;
const SMALL_ORB_SIZE = 88;
const PRESSED_SCALE = 1.08;

interface Prompt {
  icon: IconSource;
  text: string;
}

const IDLE_PROMPT: Prompt = { icon: Mic, text: 'Hold to talk' };
const ARMED_PROMPT: Prompt = { icon: Mic, text: 'Ready. Tap to talk' };
const RECORDING_PROMPTS: Record<HoldState, Prompt> = {
  released: { icon: Square, text: 'Tap to finish' },
  holding: { icon: Mic, text: 'Let go to finish · slide left to cancel' },
  cancelling: { icon: Trash, text: 'Let go to cancel' },
};

interface MicrophoneAreaProps {
  recording: VoiceRecording;
  /** Set by the control-centre tile's link, until a recording starts. */
  isArmed: boolean;
  onDisarm: () => void;
}

function PermissionNotice(): ReactElement {
  const { openSystemSettings } = useServices();
  return (
    <View style={styles.notice}>
      <NoticeCard
        icon={MicOff}
        tone="neutral"
        title="The microphone is off"
        message={
          openSystemSettings
            ? 'Allow it in Settings to talk instead of type'
            : 'Allow it in your browser’s site settings to talk instead of type'
        }
        onPress={openSystemSettings ?? undefined}
      />
    </View>
  );
}

export function MicrophoneArea({
  recording,
  isArmed,
  onDisarm,
}: MicrophoneAreaProps): ReactElement {
  const isWindowShort = useIsShortWindow();
  const { holdState, slideOffset, pressableProps } = useHoldToTalk(recording, onDisarm);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateX: slideOffset.get() }] }));
  if (recording.isPermissionDenied) return <PermissionNotice />;

  const { isRecording } = recording;
  const isCancelling = isRecording && holdState === 'cancelling';
  const waitingPrompt = isArmed ? ARMED_PROMPT : IDLE_PROMPT;
  const prompt = isRecording ? RECORDING_PROMPTS[holdState] : waitingPrompt;
  const promptColor = isArmed ? 'link' : 'muted';
  return (
    <View style={[styles.area, !isWindowShort && styles.tallArea]}>
      <View style={styles.controls}>
        <View style={styles.side}>
          {isRecording && holdState === 'released' && (
            <IconButton icon={Trash} label="Cancel recording" onPress={recording.cancelRecording} />
          )}
        </View>
        <Pressable
          role="button"
          aria-label={isRecording ? 'Finish recording' : 'Record'}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
          {...pressableProps}
        >
          <Animated.View style={slide}>
            <MicrophoneOrb
              size={isWindowShort ? SMALL_ORB_SIZE : ORB_SIZE}
              icon={prompt.icon}
              levels={recording.levels}
              isArmed={isArmed}
              isCancelling={isCancelling}
            />
          </Animated.View>
        </Pressable>
        <View style={styles.side} />
      </View>
      <Text variant="label" color={isCancelling ? 'danger' : promptColor} align="center">
        {prompt.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { gap: spacing.xs, paddingHorizontal: spacing.page, paddingBottom: spacing.sm },
  tallArea: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xxl },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  side: { flex: 1, alignItems: 'flex-end' },
  button: { borderRadius: radii.pill, userSelect: 'none' },
  pressed: { transform: [{ scale: PRESSED_SCALE }] },
  notice: { paddingHorizontal: spacing.page, paddingBottom: spacing.lg },
});
