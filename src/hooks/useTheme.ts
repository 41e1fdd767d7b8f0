import { useColorScheme } from 'react-native';

import { usePreferencesStore } from '@/stores/preferencesStore';
import { themes, type Theme } from '@/theme';

export function useTheme(): Theme {
  const preference = usePreferencesStore((preferences) => preferences.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[preference === 'system' ? systemScheme : preference];
}
