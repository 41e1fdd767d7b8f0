import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from './useTheme';

/** A pull-to-refresh control that spins for the member's own pull, not for background refetches. */
export function useRefreshControl(
  onRefresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
