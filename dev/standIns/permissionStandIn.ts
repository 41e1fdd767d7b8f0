import type { PermissionService } from '@services/permissions';

import type { Device, PermissionName } from './device';

export function createPermissionStandIn(
  { store }: Device,
  name: PermissionName,
): PermissionService {
  return {
    getPermission: async () => store.getState()[name],
    async requestPermission() {
      const { [name]: permission, promptAnswer } = store.getState();
      if (permission === 'granted' || permission === 'blocked') return permission;
      store.setState({ [name]: promptAnswer });
      return promptAnswer;
    },
  };
}

/** The real libraries throw when they are used without their permission. */
export function assertPermission({ store }: Device, name: PermissionName): void {
  const permission = store.getState()[name];
  if (permission !== 'granted') throw new Error(`${name}=${permission}, expected granted`);
}
