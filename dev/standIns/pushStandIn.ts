import { Platform } from 'react-native';

import type { PushService } from '@services/pushService';

import type { Device } from './device';
import { createPermissionStandIn } from './permissionStandIn';

export function createPushStandIn(device: Device): PushService {
  const { store, pushMessages } = device;
  return {
    ...createPermissionStandIn(device, 'pushPermission'),
    async register() {
      const { pushPermission, pushToken } = store.getState();
      if (pushPermission !== 'granted') return null;
      return { pushToken, platform: Platform.OS === 'android' ? 'android' : 'ios' };
    },
    onMessage(listener) {
      const { launchMessage } = store.getState();
      if (launchMessage) {
        store.setState({ launchMessage: null });
        listener(launchMessage);
      }
      return pushMessages.subscribe(listener);
    },
    // The simulated device has no notification centre.
    dismissMessages: async () => {},
  };
}
