import * as Location from 'expo-location';

import type { LocationService, PositionResult } from '../locationService';
import { withTimeout } from '../timeout';
import { toPermissionState } from './toPermissionState';

async function getPosition(): Promise<PositionResult> {
  if (!(await Location.hasServicesEnabledAsync())) return { status: 'disabled' };

  // The default accuracy is about 100 m, which is at the limit for a check-in. The request has no
  // timeout of its own, and rejects when the phone cannot get a fix.
  const request = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.High,
    // The position is read repeatedly, so Android's dialog would reopen for a member who declines.
    mayShowUserSettingsDialog: false,
  });
  const location = await withTimeout(request).catch(() => null);
  if (!location) return { status: 'unavailable' };

  // An unknown accuracy is null or 0 on Android, and negative on iOS.
  const { latitude, longitude, accuracy } = location.coords;
  if (accuracy === null || accuracy <= 0) return { status: 'unavailable' };
  return { status: 'located', position: { lat: latitude, lng: longitude, accuracyM: accuracy } };
}

export const nativeLocation: LocationService = {
  getPermission: () => Location.getForegroundPermissionsAsync().then(toPermissionState),
  requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermissionState),
  getPosition,
};
