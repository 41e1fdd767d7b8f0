import type { QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useReconnect } from './useReconnect';

function refreshVisibleQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries({ type: 'active', stale: true });
}

/** Refreshes what is on screen after a reconnection and on return to the foreground. */
export function useQueryRefresh(queryClient: QueryClient): void {
  useReconnect(() => refreshVisibleQueries(queryClient));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') refreshVisibleQueries(queryClient);
    });
    return () => subscription.remove();
  }, [queryClient]);
}
