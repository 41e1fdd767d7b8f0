import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { CallableName, CallableRequest, CallableResponse } from '@contract/callables';

import { useApi } from './useApi';

type Cursor = string | number | object;
type Page = { nextCursor: Cursor | null };

type PagedCallableName = {
  [Name in CallableName]: CallableResponse<Name> extends Page ? Name : never;
}[CallableName];

/** `useApiQuery` for a callable that takes `cursor` and returns `nextCursor`. */
export function usePagedApiQuery<Name extends PagedCallableName>(
  name: Name,
  request: CallableRequest<Name>,
): UseInfiniteQueryResult<InfiniteData<CallableResponse<Name>>> {
  const callApi = useApi();
  const isFocused = useIsFocused();

  return useInfiniteQuery({
    queryKey: [name, request, 'pages'],
    queryFn: ({ pageParam }: { pageParam?: Cursor }) =>
      callApi(name, { ...request, cursor: pageParam }),
    initialPageParam: undefined,
    getNextPageParam: (page: CallableResponse<Name>): Cursor | null | undefined => page.nextCursor,
    subscribed: isFocused,
  });
}
