import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { CallableResponse } from '@contract/callables';

const HOME_QUERY_KEY = ['getHome', {}];

/**
 * Copies the count from a response received at `receivedAtMs` into the cached `getHome` response,
 * which the tab's badge shows, unless that one is newer.
 */
export function useUnreadCountSync(
  unreadNoticeCount: number | undefined,
  receivedAtMs: number,
): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    const home = queryClient.getQueryState<CallableResponse<'getHome'>>(HOME_QUERY_KEY);
    if (unreadNoticeCount === undefined || !home?.data || home.dataUpdatedAt > receivedAtMs) return;
    queryClient.setQueryData(HOME_QUERY_KEY, { ...home.data, unreadNoticeCount });
  }, [queryClient, receivedAtMs, unreadNoticeCount]);
}
