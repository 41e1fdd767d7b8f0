import { useCallback, useEffect, useState } from 'react';

import type { PermissionService, PermissionState } from '@services/permissions';

import { useAppActivation } from './useAppActivation';

type Permission = {
  /** Null until the first reading. */
  permission: PermissionState | null;
  requestPermission: () => Promise<PermissionState>;
};

/** Reads the permission again on each return to the foreground, such as from Settings. */
export function usePermission(service: PermissionService): Permission {
  const [permission, setPermission] = useState<PermissionState | null>(null);

  const readPermission = useCallback(() => {
    void service.getPermission().then(setPermission);
  }, [service]);
  useEffect(readPermission, [readPermission]);
  useAppActivation(readPermission);

  const requestPermission = useCallback(async () => {
    const result = await service.requestPermission();
    setPermission(result);
    return result;
  }, [service]);

  return { permission, requestPermission };
}
