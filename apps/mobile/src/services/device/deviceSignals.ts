import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceSignal } from '../deviceSignal';

export const phoneConnectivity: DeviceSignal = {
  subscribe(listener) {
    // The reachability test would call a third party's server.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};

/** In Chromium, NetInfo listens to `navigator.connection`, which misses some reconnections. */
export const browserConnectivity: DeviceSignal = {
  subscribe(listener) {
    window.addEventListener('online', () => listener(true));
    window.addEventListener('offline', () => listener(false));
    listener(navigator.onLine);
  },
};

export const deviceAppState: DeviceSignal = {
  subscribe(listener) {
    // iOS reports `inactive` under a permission prompt, where the app is still on the screen.
    AppState.addEventListener('change', (status) => listener(status !== 'background'));
    listener(AppState.currentState !== 'background');
  },
};
