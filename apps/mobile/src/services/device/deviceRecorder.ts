import {
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  setIsAudioActiveAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useMemo, useRef } from 'react';
import { Platform } from 'react-native';

import type { Microphone, Recorder } from '../recorder';

const BIT_RATE = 64_000;
/** The range of input levels, in dBFS, that the waveform shows. */
const QUIET_DECIBELS = -50;
const LOUD_DECIBELS = -3;
/** The level that expo-audio reports for samples that are all zero. A quiet room is louder. */
const NO_SIGNAL_DECIBELS = -160;
/** During a call, Android keeps the recorder running and feeds it zeros. */
const NO_SIGNAL_TIMEOUT_MS = 5000;

/** Mono AAC in m4a on a phone and Opus in webm in a browser: about 1.5 MB for three minutes. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: BIT_RATE,
  isMeteringEnabled: true,
  web: { mimeType: 'audio/webm', bitsPerSecond: BIT_RATE },
};

function toLevel(decibels = QUIET_DECIBELS): number {
  return Math.min(1, Math.max(0, (decibels - QUIET_DECIBELS) / (LOUD_DECIBELS - QUIET_DECIBELS)));
}

/** Lets the music that the recording paused play again. */
async function releaseAudioSession(): Promise<void> {
  await setIsAudioActiveAsync(false);
  await setAudioModeAsync({ allowsRecording: false });
}

function useMicrophone(): Microphone {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const lastSignalTime = useRef(0);
  return useMemo(
    () => ({
      async startRecording() {
        // By default, iOS lets another app's music play on into the microphone.
        await setAudioModeAsync({
          allowsRecording: true,
          playsInSilentMode: true,
          interruptionMode: 'doNotMix',
        });
        // With options, iOS starts a new file instead of overwriting the previous one.
        await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
        recorder.record();
        lastSignalTime.current = Date.now();
      },
      getStatus() {
        const { isRecording, metering } = recorder.getStatus();
        if (metering !== NO_SIGNAL_DECIBELS) lastSignalTime.current = Date.now();
        const isSilenced =
          Platform.OS === 'android' && Date.now() - lastSignalTime.current >= NO_SIGNAL_TIMEOUT_MS;
        return { isRecording: isRecording && !isSilenced, level: toLevel(metering) };
      },
      async stopRecording() {
        await recorder.stop();
        const { uri } = recorder;
        // A phone call owns the audio session, and that failure must not lose the recording.
        await releaseAudioSession().catch(() => {});
        if (!uri) throw new Error('The recorder stopped without a uri.');
        return uri;
      },
    }),
    [recorder],
  );
}

async function requestPermission(): Promise<boolean> {
  return (await requestRecordingPermissionsAsync()).granted;
}

export const phoneRecorder: Recorder = {
  async isPermissionDenied() {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    return !granted && !canAskAgain;
  },
  // On Android a request pauses the activity, which ends a hold, even when it shows no prompt.
  requestPermission: async () =>
    (await getRecordingPermissionsAsync()).granted || requestPermission(),
  useMicrophone,
};

/** In a browser, expo-audio's permission getter shows the prompt, so the browser is asked directly. */
export const browserRecorder: Recorder = {
  async isPermissionDenied() {
    try {
      return (await navigator.permissions.query({ name: 'microphone' })).state === 'denied';
    } catch {
      // Older browsers do not know this permission's name.
      return false;
    }
  },
  requestPermission,
  useMicrophone,
};
