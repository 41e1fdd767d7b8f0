import { Linking } from 'react-native';

import type { PedometerService } from '@services/pedometerService';

import type { Device } from './device';
import { assertPermission, createPermissionStandIn } from './permissionStandIn';

export function createPedometerStandIn(device: Device): PedometerService {
  return {
    ...createPermissionStandIn(device, 'pedometerPermission'),
    getSource: async () => device.store.getState().stepSource,
    async getStepCount() {
      assertPermission(device, 'pedometerPermission');
      return device.store.getState().stepCount;
    },
    openSettings: () => Linking.openSettings(),
  };
}
