import type { Services } from '@services/services';

import { createCameraStandIn } from './cameraStandIn';
import type { Device } from './device';
import { createLocationStandIn } from './locationStandIn';
import MapStandIn from './map/MapStandIn';
import { createNetworkStandIn } from './networkStandIn';
import { createPedometerStandIn } from './pedometerStandIn';
import { createPushStandIn } from './pushStandIn';

export function createStandIns(device: Device): Omit<Services, 'firebase' | 'video'> {
  return {
    camera: createCameraStandIn(device),
    location: createLocationStandIn(device),
    map: { MapView: MapStandIn },
    network: createNetworkStandIn(device),
    pedometer: createPedometerStandIn(device),
    push: createPushStandIn(device),
  };
}
