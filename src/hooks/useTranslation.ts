import { useLocales } from 'expo-localization';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { selectLocale } from '@/translations/getLocale';
import { translators, type Translate } from '@/translations/translate';
import type { Locale } from '@contract/primitives';

export function useTranslation(): { t: Translate; locale: Locale } {
  const language = usePreferencesStore((preferences) => preferences.language);
  const locale = selectLocale(language, useLocales());
  return { t: translators[locale], locale };
}
