import { randomUUID } from 'node:crypto';

import { FakeHaptics } from './fakeHaptics';
import type { LocaleSettings } from '../../src/domain/dateFormats';
import type { Services } from '../../src/services/services';

const LOCALE_SETTINGS: LocaleSettings = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: true,
};

export interface FakeServices extends Services {
  haptics: FakeHaptics;
}

/** Services that run in Node, for tests and benchmarks. */
export function createFakeServices(): FakeServices {
  return {
    createId: randomUUID,
    haptics: new FakeHaptics(),
    locale: { getLocaleSettings: () => LOCALE_SETTINGS },
    openSystemSettings: () => {},
  };
}
