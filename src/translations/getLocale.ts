import { getLocales, type Locale as DeviceLocale } from 'expo-localization';

import { usePreferencesStore, type Preferences } from '@/stores/preferencesStore';
import type { Locale } from '@contract/primitives';

export function selectLocale(
  language: Preferences['language'],
  deviceLocales: DeviceLocale[],
): Locale {
  if (language !== 'system') return language;
  return deviceLocales[0]?.languageCode === 'ja' ? 'ja' : 'en';
}

/** The current language, for code outside components. */
export function getLocale(): Locale {
  return selectLocale(usePreferencesStore.getState().language, getLocales());
}
