import axios from 'axios';
import { isRunningInExpoGo } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import { Platform } from 'react-native';

import { FakeBilling } from './fakes/fakeBilling';
import type { Entitlement } from '../src/domain/records';
import type { TokenStorage } from '../src/services/tokenStorage';

declare global {
  /** The fake store, for the browser's console and the end-to-end tests. */
  var meantimeBilling: FakeBilling;
}

/** Returns a fake store whose purchases set the Entitlement through the dev server's own route. */
export function createDevBilling(apiUrl: string, tokenStorage: TokenStorage): FakeBilling {
  const billing = new FakeBilling(async (entitlement) => {
    const credentials = await tokenStorage.readCredentials();
    const response = await axios.post<Entitlement>(`${apiUrl}/dev/entitlement`, entitlement, {
      headers: { Authorization: `Bearer ${credentials?.token}` },
    });
    return response.data;
  });

  globalThis.meantimeBilling = billing;
  if (Platform.OS !== 'web' && !isRunningInExpoGo()) {
    void registerDevMenuItems([
      { name: 'Turn Pro on', callback: () => void billing.setPlan('monthly') },
      { name: 'Turn Pro off', callback: () => void billing.setPlan(null) },
    ]);
  }
  return billing;
}
