import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { AppState } from 'react-native';

import type { LocaleSettings } from '../../domain/dateFormats';
import type { LocaleSource } from '../locale';

/** A browser reports no clock setting, so there the language decides. */
function has24HourClock(languageTag: string): boolean {
  return !new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions().hour12;
}

function readLocaleSettings(): LocaleSettings {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode,
    timezone: calendar.timeZone ?? 'UTC',
    uses24HourClock: calendar.uses24hourClock ?? has24HourClock(locale.languageTag),
    startsWeekOnSunday: calendar.firstWeekday === Weekday.SUNDAY,
  };
}

export function createDeviceLocale(): LocaleSource {
  let settings = readLocaleSettings();
  AppState.addEventListener('change', () => {
    settings = readLocaleSettings();
  });
  return { getLocaleSettings: () => settings };
}
