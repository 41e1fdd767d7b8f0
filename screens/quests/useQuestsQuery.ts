import type { UseQueryResult } from '@tanstack/react-query';

import { useApiQuery } from '@/hooks/useApiQuery';
import type { CallableResponse } from '@contract/callables';

import { useMidnightRefresh } from './useMidnightRefresh';

export type Quests = CallableResponse<'getQuests'>;

export const QUESTS_QUERY_KEY = ['getQuests', {}];

export function useQuestsQuery(): UseQueryResult<Quests> {
  const query = useApiQuery('getQuests', {});
  useMidnightRefresh(query);
  return query;
}
