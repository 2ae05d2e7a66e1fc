import { createSequentialId } from './createSequentialId';
import { FakeApi } from './fakeApi';
import { FakeBilling } from './fakeBilling';
import { FakeFileSharing } from './fakeFileSharing';
import { FakeHaptics } from './fakeHaptics';
import { FakeLegalPages } from './fakeLegalPages';
import { FakeLinks } from './fakeLinks';
import { FakeLocation } from './fakeLocation';
import { FakeNotifier } from './fakeNotifier';
import { FakeRecorder, FakeRecordingStorage } from './fakeRecorder';
import { FakeAppState, FakeConnectivity } from './fakeSignals';
import { FakeRecordStorage, FakeTokenStorage } from './fakeStorage';
import { FakeWidget } from './fakeWidget';
import type { LocaleSettings } from '../../src/domain/dateFormats';
import type { Services } from '../../src/services/services';

const LOCALE_SETTINGS: LocaleSettings = {
  languageTag: 'en-GB',
  regionCode: 'GB',
  timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  uses24HourClock: true,
};

export interface FakeServices extends Services {
  api: FakeApi;
  appState: FakeAppState;
  billing: FakeBilling;
  connectivity: FakeConnectivity;
  recorder: FakeRecorder;
  recordingStorage: FakeRecordingStorage;
  recordStorage: FakeRecordStorage;
  tokenStorage: FakeTokenStorage;
  fileSharing: FakeFileSharing;
  haptics: FakeHaptics;
  notifier: FakeNotifier;
  legalPages: FakeLegalPages;
  links: FakeLinks;
  location: FakeLocation;
  widget: FakeWidget;
}

/** Services that run in Node, for tests and benchmarks. */
export function createFakeServices(): FakeServices {
  const connectivity = new FakeConnectivity();
  const api = new FakeApi(connectivity);
  return {
    api,
    appState: new FakeAppState(),
    billing: new FakeBilling(async (entitlement) => (api.account.entitlement = entitlement)),
    changeNotices: api,
    connectivity,
    getDeviceTime: () => Date.now(),
    recorder: new FakeRecorder(),
    recordingStorage: new FakeRecordingStorage(),
    recordStorage: new FakeRecordStorage(),
    tokenStorage: new FakeTokenStorage(),
    createId: createSequentialId,
    fileSharing: new FakeFileSharing(),
    haptics: new FakeHaptics(),
    legalPages: new FakeLegalPages(),
    links: new FakeLinks(),
    locale: { getLocaleSettings: () => LOCALE_SETTINGS },
    location: new FakeLocation(),
    notifier: new FakeNotifier(),
    setPlatformAppearance: () => {},
    openSystemSettings: () => {},
    widget: new FakeWidget(),
  };
}
