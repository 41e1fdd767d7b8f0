import { DefaultTheme, type Theme } from '@react-navigation/native';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';

import { useTheme } from '@/hooks/useTheme';

/** Colours what shows behind the screens during a transition: the navigator and the window. */
export function useNavigationTheme(): Theme {
  const { colors, colorScheme } = useTheme();
  const { background } = colors;

  useEffect(() => {
    void setBackgroundColorAsync(background);
  }, [background]);

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background },
    }),
    [background, colorScheme],
  );
}
