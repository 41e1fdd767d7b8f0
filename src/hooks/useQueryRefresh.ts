import type { QueryClient } from '@tanstack/react-query';

import { useAppActivation } from './useAppActivation';
import { useReconnect } from './useReconnect';

/** Refreshes what is on screen after a reconnection and on return to the foreground. */
export function useQueryRefresh(queryClient: QueryClient): void {
  function refreshVisibleQueries(): void {
    void queryClient.refetchQueries({ type: 'active', stale: true });
  }

  useReconnect(refreshVisibleQueries);
  useAppActivation(refreshVisibleQueries);
}
