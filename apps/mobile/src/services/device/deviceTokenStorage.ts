import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';

import type { Credentials, TokenStorage } from '../tokenStorage';

const CREDENTIALS_KEY = 'meantime.credentials';

/** A background task refreshes the widget while the phone is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

function parseCredentials(json: string | null): Credentials | null {
  return json === null ? null : (JSON.parse(json) as Credentials);
}

function waitUntilActive(): Promise<void> {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * The keychain refuses a launch in the background until the phone's first unlock. Reporting that
 * as a failure would sign the user out, so the read waits until the app is opened.
 */
async function readKeychain(): Promise<string | null> {
  try {
    return await SecureStore.getItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS);
  } catch (error) {
    if (AppState.currentState === 'active') throw error;
    await waitUntilActive();
    return readKeychain();
  }
}

export const phoneTokenStorage: TokenStorage = {
  replacementTimeoutMs: 0,
  readCredentials: async () => parseCredentials(await readKeychain()),
  writeCredentials: (credentials) =>
    credentials
      ? SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), KEYCHAIN_OPTIONS)
      : SecureStore.deleteItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS),
  subscribe: () => {},
};

/** The web has no secure store. AsyncStorage is `localStorage` there, which tabs share. */
export const browserTokenStorage: TokenStorage = {
  replacementTimeoutMs: 5_000,
  readCredentials: async () => parseCredentials(await AsyncStorage.getItem(CREDENTIALS_KEY)),
  writeCredentials: (credentials) =>
    credentials
      ? AsyncStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials))
      : AsyncStorage.removeItem(CREDENTIALS_KEY),
  subscribe: (listener) =>
    window.addEventListener('storage', ({ key }) => {
      if (key === CREDENTIALS_KEY) listener();
    }),
};
