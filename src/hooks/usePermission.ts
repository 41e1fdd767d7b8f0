import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionService, PermissionState } from '@services/permissions';

type Permission = {
  /** Null until the first reading. */
  permission: PermissionState | null;
  requestPermission: () => Promise<PermissionState>;
};

/** Reads the permission again on each return to the foreground, such as from Settings. */
export function usePermission(service: PermissionService): Permission {
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    const readPermission = () => void service.getPermission().then(setPermission);
    readPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [service]);

  const requestPermission = useCallback(async () => {
    const result = await service.requestPermission();
    setPermission(result);
    return result;
  }, [service]);

  return { permission, requestPermission };
}
