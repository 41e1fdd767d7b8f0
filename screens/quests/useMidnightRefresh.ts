import { useEffect } from 'react';

import { useServerNow } from '@/hooks/useServerNow';
import { getLocalDate } from '@contract/japanTime';

const CHECK_INTERVAL_MS = 5_000;

type DailyQuery = { data?: { serverTime: string }; refetch: () => Promise<unknown> };

/** Refetches `query` when the day in Japan changes while its response is on screen. */
export function useMidnightRefresh({ data, refetch }: DailyQuery): void {
  const today = getLocalDate(useServerNow(CHECK_INTERVAL_MS));
  const isOutdated = data !== undefined && getLocalDate(data.serverTime) < today;

  useEffect(() => {
    if (isOutdated) void refetch();
  }, [isOutdated, refetch]);
}
