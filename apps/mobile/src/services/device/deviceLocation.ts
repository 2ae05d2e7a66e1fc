import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import type { LocationSource } from '../location';

const FIX_OPTIONS = {
  accuracy: Accuracy.High,
  mayShowUserSettingsDialog: false,
  // Passed on to the browser, where the module would otherwise accept a position of any age.
  maximumAge: 30_000,
};

export const deviceLocation: LocationSource = {
  getPermissionStatus: async () => (await getForegroundPermissionsAsync()).status,
  requestPermission: async () => (await requestForegroundPermissionsAsync()).status,
  async getCurrentFix() {
    const { coords } = await getCurrentPositionAsync(FIX_OPTIONS);
    return { lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy };
  },
};
