import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  /** Set by the end-to-end tests, whose server has a port of its own. */
  var meantimeApiUrl: string | undefined;
}

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1'];

/** The Android emulator's address for the computer's loopback. Expo forwards only its own port. */
const EMULATOR_HOSTNAME = '10.0.2.2';

/** The dev server runs on the host that serves the bundle, which a phone can also reach. */
export function getDevApiUrl(): string {
  if (globalThis.meantimeApiUrl) return globalThis.meantimeApiUrl;
  const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const hostname = bundleHost?.replace(/:\d+$/, '') ?? 'localhost';
  const isEmulator = Platform.OS === 'android' && LOOPBACK_HOSTNAMES.includes(hostname);
  return `http://${isEmulator ? EMULATOR_HOSTNAME : hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
