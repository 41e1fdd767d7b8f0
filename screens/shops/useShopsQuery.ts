import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/useApiQuery';
import type { CallableResponse } from '@contract/callables';

const STALE_TIME_MS = 10 * 60_000;

/** The list, the map and the detail screen share one response, which is large and rarely changes. */
export function useShopsQuery(): UseQueryResult<CallableResponse<'listShops'>> {
  return useApiQuery('listShops', {}, { staleTime: STALE_TIME_MS });
}
