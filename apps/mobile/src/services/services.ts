import type { Api } from './api';
import type { SetPlatformAppearance } from './appearance';
import type { Billing } from './billing';
import type { ChangeNotices } from './changeNotices';
import type { DeviceSignal } from './deviceSignal';
import type { FileSharing } from './fileSharing';
import type { Haptics } from './haptics';
import type { LegalPages } from './legalPages';
import type { LinkSource } from './links';
import type { LocaleSource } from './locale';
import type { LocationSource } from './location';
import type { Notifier } from './notifier';
import type { Recorder, RecordingStorage } from './recorder';
import type { RecordStorage } from './recordStorage';
import type { TokenStorage } from './tokenStorage';
import type { Widget } from './widget';

/** Everything outside the JavaScript process. An entry point or a test supplies it. */
export interface Services {
  api: Api;
  /** True while the app is in the foreground. */
  appState: DeviceSignal;
  billing: Billing;
  changeNotices: ChangeNotices;
  /** True while the device has a network. */
  connectivity: DeviceSignal;
  /** Returns the device's clock, which may be wrong, in milliseconds since the epoch. */
  getDeviceTime: () => number;
  recorder: Recorder;
  recordingStorage: RecordingStorage;
  recordStorage: RecordStorage;
  tokenStorage: TokenStorage;
  /** Returns a random UUID. */
  createId: () => string;
  fileSharing: FileSharing;
  haptics: Haptics;
  legalPages: LegalPages;
  links: LinkSource;
  locale: LocaleSource;
  location: LocationSource;
  notifier: Notifier;
  setPlatformAppearance: SetPlatformAppearance;
  /** Opens the app's page in the system settings. Null on the web, which has no such page. */
  openSystemSettings: (() => void) | null;
  /** Null where there is no home screen widget: on the web and in Expo Go. */
  widget: Widget | null;
}
