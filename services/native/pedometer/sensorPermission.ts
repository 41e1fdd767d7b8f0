import { Pedometer } from 'expo-sensors';
import { Linking } from 'react-native';

import type { PedometerService } from '../../pedometerService';
import { toPermissionState } from '../toPermissionState';

/** Motion & Fitness on iOS, and Physical activity on Android. */
export const sensorPermission: Omit<PedometerService, 'getSource' | 'getStepCount'> = {
  getPermission: () => Pedometer.getPermissionsAsync().then(toPermissionState),
  requestPermission: () => Pedometer.requestPermissionsAsync().then(toPermissionState),
  openSettings: () => Linking.openSettings(),
};
