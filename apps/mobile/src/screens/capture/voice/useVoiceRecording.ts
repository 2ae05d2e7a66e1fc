import { useIsFocused } from '@react-navigation/native';
import { millisecondsInSecond } from 'date-fns/constants';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useMicrophonePermission } from './useMicrophonePermission';
import { useFeedback } from '../../../components/feedback/feedbackContext';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { queueRecording } from '../../../store/thunks/voice';

export const MAX_RECORDING_SECONDS = 180;
export const LEVEL_COUNT = 36;
export const LEVEL_INTERVAL_MS = 100;

export interface VoiceRecording {
  isPermissionDenied: boolean;
  isRecording: boolean;
  elapsedSeconds: number;
  /** The latest `LEVEL_COUNT` input levels from 0 to 1, oldest first. */
  levels: SharedValue<number[]>;
  /** Zero while nothing is being recorded. */
  getElapsedMs: () => number;
  startRecording: () => void;
  /** Ends the recording and queues it for transcription. */
  finishRecording: () => void;
  cancelRecording: () => void;
}

/** The time limit, a phone call, the background and another screen each finish the recording. */
export function useVoiceRecording(): VoiceRecording {
  const { haptics, recorder, recordingStorage } = useServices();
  const { useMicrophone } = recorder;
  const microphone = useMicrophone();
  const permission = useMicrophonePermission();
  const dispatch = useAppDispatch();
  const { showToast } = useFeedback();
  const isFocused = useIsFocused();
  const isInForeground = useAppSelector((state) => state.device.isInForeground);
  const levels = useSharedValue<number[]>([]);
  const [elapsedSeconds, setElapsedSeconds] = useState<number | null>(null);
  // Refs, so that two events before the next render cannot start or stop the microphone twice.
  const isStarting = useRef(false);
  const startedAt = useRef<number | null>(null);
  const isRecording = elapsedSeconds !== null;

  function getElapsedMs(): number {
    return startedAt.current === null ? 0 : Date.now() - startedAt.current;
  }

  async function startRecording(): Promise<void> {
    if (isStarting.current || startedAt.current !== null) return;
    isStarting.current = true;
    try {
      if (!(await permission.requestPermission())) return;
      Keyboard.dismiss();
      // iOS mutes haptics while it records.
      haptics.signalImpact();
      await microphone.startRecording();
      startedAt.current = Date.now();
      setElapsedSeconds(0);
    } catch {
      showToast({ message: 'We can’t use the microphone right now', icon: MicOff });
    } finally {
      isStarting.current = false;
    }
  }

  async function endRecording(outcome: 'keep' | 'drop'): Promise<void> {
    if (startedAt.current === null) return;
    startedAt.current = null;
    setElapsedSeconds(null);
    levels.set([]);
    try {
      const audioUri = await microphone.stopRecording();
      haptics.signalImpact();
      if (outcome === 'keep') await dispatch(queueRecording(audioUri));
      else recordingStorage.dropAudio(audioUri);
    } catch {
      if (outcome === 'keep')
        showToast({ message: 'We couldn’t keep that recording', icon: MicOff });
    }
  }

  const finishRecording = useEffectEvent(() => void endRecording('keep'));
  const readMicrophone = useEffectEvent(() => {
    if (startedAt.current === null) return;
    const status = microphone.getStatus();
    const seconds = Math.floor(getElapsedMs() / millisecondsInSecond);
    const isOver = !status.isRecording || !isFocused || seconds >= MAX_RECORDING_SECONDS;
    if (isOver) return void endRecording('keep');
    levels.set([...levels.get(), status.level].slice(-LEVEL_COUNT));
    setElapsedSeconds(seconds);
  });
  useEffect(() => {
    if (!isRecording) return;
    const interval = setInterval(readMicrophone, LEVEL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRecording]);
  // Timers do not run in the background, so leaving the foreground is handled apart from them.
  useEffect(() => (isInForeground ? () => finishRecording() : undefined), [isInForeground]);

  return {
    isPermissionDenied: permission.isDenied,
    isRecording,
    elapsedSeconds: elapsedSeconds ?? 0,
    levels,
    getElapsedMs,
    startRecording: () => void startRecording(),
    finishRecording: () => void endRecording('keep'),
    cancelRecording: () => void endRecording('drop'),
  };
}
