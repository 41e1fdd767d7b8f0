import type { LocationService } from '@services/locationService';

import type { Device } from './device';
import { assertPermission, createPermissionStandIn } from './permissionStandIn';

export function createLocationStandIn(device: Device): LocationService {
  return {
    ...createPermissionStandIn(device, 'locationPermission'),
    async getPosition() {
      assertPermission(device, 'locationPermission');
      const { position } = device.store.getState();
      return typeof position === 'string' ? { status: position } : { status: 'located', position };
    },
  };
}
