import { renderHook } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { Platform } from 'react-native';

import { phoneRecorder } from './deviceRecorder';

const mockRecorder = {
  prepareToRecordAsync: async () => {},
  record: () => {},
  getStatus: jest.fn(),
  stop: async () => {},
  uri: 'file:///recording.m4a',
};

// The library publishes no test double.
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
  useAudioRecorder: () => mockRecorder,
}));

/** Reads the status once a second, at each of the input `levels` in dBFS. Returns the last one. */
async function recordLevels(levels: number[]) {
  const { result } = renderHook(phoneRecorder.useMicrophone);
  await result.current.startRecording();
  const statuses = levels.map((metering) => {
    jest.advanceTimersByTime(1000);
    mockRecorder.getStatus.mockReturnValue({ isRecording: true, metering });
    return result.current.getStatus();
  });
  return statuses.at(-1);
}

test('does not request a permission that is already granted', async () => {
  const permission = { granted: true } as Audio.PermissionResponse;
  jest.mocked(Audio.getRecordingPermissionsAsync).mockResolvedValue(permission);

  await phoneRecorder.requestPermission();

  expect(Audio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test('keeps the recording when a phone call owns the audio session', async () => {
  jest.mocked(Audio.setAudioModeAsync).mockRejectedValueOnce(new Error('Insufficient priority.'));
  const { result } = renderHook(phoneRecorder.useMicrophone);

  expect(await result.current.stopRecording()).toBe('file:///recording.m4a');
});

test('five seconds without a signal end the recording on Android only', async () => {
  const status = await recordLevels([-20, -160, -160, -160, -160, -160]);

  expect(status?.isRecording).toBe(Platform.OS !== 'android');
});

test('a pause in a quiet room does not end the recording', async () => {
  const status = await recordLevels([-20, -160, -160, -160, -85, -160, -160, -160]);

  expect(status?.isRecording).toBe(true);
});
