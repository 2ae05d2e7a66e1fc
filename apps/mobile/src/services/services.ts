import type { Haptics } from './haptics';
import type { LocaleSource } from './locale';

/** Everything outside the JavaScript process. An entry point or a test supplies it. */
export interface Services {
  /** Returns a random UUID. */
  createId: () => string;
  haptics: Haptics;
  locale: LocaleSource;
  /** Opens the app's page in the system settings. Null on the web, which has no such page. */
  openSystemSettings: (() => void) | null;
}
