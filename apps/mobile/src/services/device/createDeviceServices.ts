import { getRandomValues } from 'expo-crypto';
import { Linking, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { createBrowserNotifier } from './browserNotifier';
import { createBrowserRecordingStorage } from './browserRecordingStorage';
import { createBrowserRecordStorage } from './browserRecordStorage';
import { setBrowserAppearance, setPhoneAppearance } from './deviceAppearance';
import { browserFileSharing, phoneFileSharing } from './deviceFileSharing';
import { deviceHaptics } from './deviceHaptics';
import { createDeviceLegalPages } from './deviceLegalPages';
import { iosLinks, systemLinks } from './deviceLinks';
import { createDeviceLocale } from './deviceLocale';
import { deviceLocation } from './deviceLocation';
import { browserRecorder, phoneRecorder } from './deviceRecorder';
import { browserConnectivity, deviceAppState, phoneConnectivity } from './deviceSignals';
import { browserTokenStorage, phoneTokenStorage } from './deviceTokenStorage';
import { phoneRecordingStorage } from './phoneRecordingStorage';
import { phoneRecordStorage } from './phoneRecordStorage';
import { unavailableBilling } from './unavailableBilling';
import { createHttpApi } from '../../api/createHttpApi';
import { createSocketNotices } from '../../api/createSocketNotices';
import type { Services } from '../services';
import { createPhoneNotifier } from './phoneNotifier';
import { getDeviceWidget } from './widget/deviceWidget';

export function createDeviceServices(apiUrl: string): Services {
  const isWeb = Platform.OS === 'web';
  return {
    api: createHttpApi(apiUrl),
    appState: deviceAppState,
    billing: unavailableBilling,
    changeNotices: createSocketNotices(apiUrl),
    connectivity: isWeb ? browserConnectivity : phoneConnectivity,
    getDeviceTime: () => Date.now(),
    recorder: isWeb ? browserRecorder : phoneRecorder,
    recordingStorage: isWeb ? createBrowserRecordingStorage() : phoneRecordingStorage,
    recordStorage: isWeb
      ? createBrowserRecordStorage(new BroadcastChannel('meantime'))
      : phoneRecordStorage,
    tokenStorage: isWeb ? browserTokenStorage : phoneTokenStorage,
    // `crypto.randomUUID` is missing from a page that is served over plain HTTP.
    createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    fileSharing: isWeb ? browserFileSharing : phoneFileSharing,
    haptics: deviceHaptics,
    legalPages: createDeviceLegalPages(
      process.env.EXPO_PUBLIC_TERMS_URL,
      process.env.EXPO_PUBLIC_PRIVACY_URL,
    ),
    links: Platform.OS === 'ios' ? iosLinks : systemLinks,
    locale: createDeviceLocale(),
    location: deviceLocation,
    notifier: isWeb ? createBrowserNotifier() : createPhoneNotifier(),
    setPlatformAppearance: isWeb ? setBrowserAppearance : setPhoneAppearance,
    openSystemSettings: isWeb ? null : () => void Linking.openSettings(),
    widget: getDeviceWidget(),
  };
}
