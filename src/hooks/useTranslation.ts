import { useLocales } from 'expo-localization';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { translators, type Translate } from '@/translations/translate';
import type { Locale } from '@contract/primitives';

export function useTranslation(): { t: Translate; locale: Locale } {
  const preference = usePreferencesStore((preferences) => preferences.language);
  const systemLocale = useLocales()[0]?.languageCode === 'ja' ? 'ja' : 'en';
  const locale = preference === 'system' ? systemLocale : preference;
  return { t: translators[locale], locale };
}
