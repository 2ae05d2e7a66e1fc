import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { Credentials, TokenStorage } from '../tokenStorage';

const CREDENTIALS_KEY = 'meantime.credentials';

/** A background task refreshes the widget while the phone is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

function parseCredentials(json: string | null): Credentials | null {
  return json === null ? null : (JSON.parse(json) as Credentials);
}

export const phoneTokenStorage: TokenStorage = {
  readCredentials: async () =>
    parseCredentials(await SecureStore.getItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS)),
  writeCredentials: (credentials) =>
    credentials
      ? SecureStore.setItemAsync(CREDENTIALS_KEY, JSON.stringify(credentials), KEYCHAIN_OPTIONS)
      : SecureStore.deleteItemAsync(CREDENTIALS_KEY, KEYCHAIN_OPTIONS),
  subscribe: () => {},
};

/** The web has no secure store. AsyncStorage is `localStorage` there, which tabs share. */
export const browserTokenStorage: TokenStorage = {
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
