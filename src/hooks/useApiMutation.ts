import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from '@tanstack/react-query';

import type { CallableName, CallableRequest, CallableResponse } from '@contract/callables';

import { useApi } from './useApi';

type ApiMutationOptions<Name extends CallableName> = Pick<
  UseMutationOptions<CallableResponse<Name>, Error, CallableRequest<Name>>,
  'onMutate' | 'onSuccess' | 'onError'
> & {
  /** Queries to refresh afterwards. Also after an error, because the server may have committed. */
  invalidates?: CallableName[];
};

/** Calls a function that changes data. A request that spends points or keys uses `useSpending`. */
export function useApiMutation<Name extends CallableName>(
  name: Name,
  { invalidates = [], ...options }: ApiMutationOptions<Name> = {},
): UseMutationResult<CallableResponse<Name>, Error, CallableRequest<Name>> {
  const callApi = useApi();
  const queryClient = useQueryClient();

  return useMutation({
    ...options,
    mutationFn: (request) => callApi(name, request),
    onSettled: () => {
      for (const queryName of invalidates) {
        void queryClient.invalidateQueries({ queryKey: [queryName] });
      }
    },
  });
}
