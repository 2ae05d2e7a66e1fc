import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getDevApiUrl } from './getDevApiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

test('a phone reaches the server at the host that served the bundle', () => {
  Constants.expoConfig.hostUri = '192.168.1.20:8081';

  expect(getDevApiUrl()).toBe('http://192.168.1.20:8000');
});

test('a simulator or an emulator reaches the server on the computer’s loopback', () => {
  Constants.expoConfig.hostUri = '127.0.0.1:8081';

  expect(getDevApiUrl()).toBe(
    Platform.select({ ios: 'http://127.0.0.1:8000', android: 'http://10.0.2.2:8000' }),
  );
});
