import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { PermissionState } from '@services/permissions';

const QUERY_KEY = ['pushPermission'];

type PushPermission = {
  /** Undefined until the first reading. */
  permission: PermissionState | undefined;
  requestPermission: () => Promise<void>;
};

/** A query rather than `usePermission`, so that an answer on any screen reaches `PushListener`. */
export function usePushPermission(): PushPermission {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey: QUERY_KEY, queryFn: () => push.getPermission() });

  async function requestPermission(): Promise<void> {
    queryClient.setQueryData(QUERY_KEY, await push.requestPermission());
  }

  return { permission: data, requestPermission };
}
