import Constants from 'expo-constants';
import { Platform } from 'react-native';

declare global {
  /** Set by the end-to-end tests, whose server has a port of its own. */
  var meantimeApiUrl: string | undefined;
}

/** The dev server runs on the host that serves the bundle, which a phone can also reach. */
export function getDevApiUrl(): string {
  if (globalThis.meantimeApiUrl) return globalThis.meantimeApiUrl;
  const bundleHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const hostname = bundleHost?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}
