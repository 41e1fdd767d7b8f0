import type { ReactElement } from 'react';

import ChoiceRow from '@/components/ChoiceRow';
import ListSection from '@/components/ListSection';
import Screen from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { usePreferencesStore, type Preferences } from '@/stores/preferencesStore';

const LANGUAGES: Preferences['language'][] = ['system', 'ja', 'en'];

export default function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const selectedLanguage = usePreferencesStore((preferences) => preferences.language);

  return (
    <Screen title={t('menu.language.title')}>
      <ListSection footnote={t('menu.language.footnote')}>
        {LANGUAGES.map((language) => (
          <ChoiceRow
            key={language}
            title={t(`menu.language.${language}`)}
            subtitle={language === 'system' ? t('menu.language.systemHint') : undefined}
            isChecked={language === selectedLanguage}
            onPress={() => usePreferencesStore.setState({ language })}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
