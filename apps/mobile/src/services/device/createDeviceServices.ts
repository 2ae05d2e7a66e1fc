import { getRandomValues } from 'expo-crypto';
import { Linking, Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';

import type { Services } from '../services';
import { deviceHaptics } from './deviceHaptics';
import { createDeviceLocale } from './deviceLocale';

export function createDeviceServices(): Services {
  const isWeb = Platform.OS === 'web';
  return {
    // `crypto.randomUUID` is missing from a page that is served over plain HTTP.
    createId: () => createUuid({ random: getRandomValues(new Uint8Array(16)) }),
    haptics: deviceHaptics,
    locale: createDeviceLocale(),
    openSystemSettings: isWeb ? null : () => void Linking.openSettings(),
  };
}
