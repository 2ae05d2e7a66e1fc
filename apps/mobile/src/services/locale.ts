import type { LocaleSettings } from '../domain/dateFormats';

export interface LocaleSource {
  /** The system's current settings. Cheap enough to call on every render. */
  getLocaleSettings(): LocaleSettings;
}
