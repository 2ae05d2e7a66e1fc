import { renderHook } from '@testing-library/react-native';
import * as Audio from 'expo-audio';

import { phoneRecorder } from './deviceRecorder';

// The library publishes no test double.
jest.mock('expo-audio', () => ({
  RecordingPresets: {},
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: jest.fn(),
  useAudioRecorder: () => ({ stop: async () => {}, uri: 'file:///recording.m4a' }),
}));

test('does not request a permission that is already granted', async () => {
  const permission = { granted: true } as Audio.PermissionResponse;
  jest.mocked(Audio.getRecordingPermissionsAsync).mockResolvedValue(permission);

  await phoneRecorder.requestPermission();

  expect(Audio.requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test('keeps the recording when a phone call owns the audio session', async () => {
  jest.mocked(Audio.setAudioModeAsync).mockRejectedValue(new Error('Insufficient priority.'));
  const { result } = renderHook(phoneRecorder.useMicrophone);

  expect(await result.current.stopRecording()).toBe('file:///recording.m4a');
});
