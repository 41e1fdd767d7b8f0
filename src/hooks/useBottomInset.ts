import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '@/theme';

import { useIsTabScreen } from './useIsTabScreen';

/** The padding that keeps content clear of the home bar, or of the raised Pay button in a tab. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return (useIsTabScreen() ? sizes.tabBarOverhang : insets.bottom) + spacing.md;
}
