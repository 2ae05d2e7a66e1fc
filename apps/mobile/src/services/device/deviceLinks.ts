import { Linking, Settings } from 'react-native';

import type { LinkSource } from '../links';
import { PENDING_LINK_KEY } from './widget/nativeNames';

export const systemLinks: LinkSource = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};

function takePendingLink(): string | null {
  const url: unknown = Settings.get(PENDING_LINK_KEY);
  if (typeof url !== 'string') return null;
  Settings.set({ [PENDING_LINK_KEY]: null });
  return url;
}

/**
 * An iOS control can open only universal links, so `OpenCaptureIntent.swift` leaves its link in
 * the app's user defaults. There it also waits while a cold start loads the bundle.
 */
export const iosLinks: LinkSource = {
  getInitialUrl: async () => takePendingLink() ?? systemLinks.getInitialUrl(),
  subscribe(listener) {
    const reportPendingLink = (): void => {
      const url = takePendingLink();
      if (url) listener(url);
    };
    const watchId = Settings.watchKeys(PENDING_LINK_KEY, reportPendingLink);
    const unsubscribe = systemLinks.subscribe(listener);
    reportPendingLink();
    return () => {
      Settings.clearWatch(watchId);
      unsubscribe();
    };
  },
};
