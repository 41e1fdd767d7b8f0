import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import Card from '@/components/Card';
import ChoiceRow from '@/components/ChoiceRow';
import ListSection from '@/components/ListSection';
import Screen from '@/components/Screen';
import { useTranslation } from '@/hooks/useTranslation';
import { usePreferencesStore, type Preferences } from '@/stores/preferencesStore';
import { spacing } from '@/theme';

import ThemePreview from './ThemePreview';

const THEMES: Preferences['theme'][] = ['system', 'light', 'dark'];

export default function ThemeScreen(): ReactElement {
  const { t } = useTranslation();
  const selectedTheme = usePreferencesStore((preferences) => preferences.theme);

  return (
    <Screen title={t('menu.theme.title')}>
      <Card style={styles.previews}>
        <ThemePreview colorScheme="light" />
        <ThemePreview colorScheme="dark" />
      </Card>
      <ListSection>
        {THEMES.map((theme) => (
          <ChoiceRow
            key={theme}
            title={t(`menu.theme.${theme}`)}
            subtitle={theme === 'system' ? t('menu.theme.systemHint') : undefined}
            isChecked={theme === selectedTheme}
            onPress={() => usePreferencesStore.setState({ theme })}
          />
        ))}
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  previews: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xl,
  },
});
