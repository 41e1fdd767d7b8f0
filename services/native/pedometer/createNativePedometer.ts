import { Platform } from 'react-native';

import type { PedometerService } from '../../pedometerService';
import { coreMotionPedometer } from './coreMotionPedometer';
import { createForegroundPedometer } from './foregroundPedometer';
import { healthConnectPedometer, isHealthConnectAvailable } from './healthConnectPedometer';

function createAndroidPedometer(): PedometerService {
  const foreground = createForegroundPedometer();
  // Checked on each call, because the member can install Health Connect while the app runs.
  const selectPedometer = async () =>
    (await isHealthConnectAvailable()) ? healthConnectPedometer : foreground;

  return {
    getSource: async () => (await selectPedometer()).getSource(),
    getPermission: async () => (await selectPedometer()).getPermission(),
    requestPermission: async () => (await selectPedometer()).requestPermission(),
    getStepCount: async (localDate) => (await selectPedometer()).getStepCount(localDate),
    openSettings: async () => (await selectPedometer()).openSettings(),
  };
}

export function createNativePedometer(): PedometerService {
  return Platform.OS === 'ios' ? coreMotionPedometer : createAndroidPedometer();
}
