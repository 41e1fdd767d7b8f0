import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import type { CallableName, CallableRequest, CallableResponse } from '@contract/callables';

import { useApi } from './useApi';

type ApiQueryOptions<Name extends CallableName> = Omit<
  UseQueryOptions<CallableResponse<Name>>,
  'queryKey' | 'queryFn'
>;

/**
 * Reads a callable under the query key `[name, request]`. A cached response shows at once, and is
 * refreshed whenever the screen gains focus. A component that only shares its screen's response
 * passes `refetchOnMount: false`.
 */
export function useApiQuery<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
  options?: ApiQueryOptions<Name>,
): UseQueryResult<CallableResponse<Name>> {
  const callApi = useApi();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: [name, request],
    queryFn: () => callApi(name, request),
    subscribed: isFocused,
    ...options,
  });
}
