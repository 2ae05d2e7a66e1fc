import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import { phoneTokenStorage } from './deviceTokenStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
// The library publishes no test double.
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

const CREDENTIALS = { userId: 'user', token: 'token', receivedAt: 0 };

beforeEach(() => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('The keychain is locked.'));
});

function unlockAndOpenApp() {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(JSON.stringify(CREDENTIALS));
  AppState.currentState = 'active';
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener('active');
}

test('a background launch on a locked phone gets the credentials once the app is opened', async () => {
  AppState.currentState = 'background';
  const credentials = phoneTokenStorage.readCredentials();
  await jest.advanceTimersByTimeAsync(0);

  unlockAndOpenApp();

  expect(await credentials).toEqual(CREDENTIALS);
});

test('a keychain failure in the foreground does not hold up the launch', async () => {
  AppState.currentState = 'active';

  await expect(phoneTokenStorage.readCredentials()).rejects.toThrow('The keychain is locked.');
});
