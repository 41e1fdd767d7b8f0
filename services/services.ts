import type { CameraService } from './cameraService';
import type { FirebaseClients } from './firebaseClients';
import type { LocationService } from './locationService';
import type { MapService } from './mapService';
import type { NetworkService } from './networkService';
import type { PedometerService } from './pedometerService';
import type { PushService } from './pushService';
import type { VideoService } from './videoService';

/** Everything that an entry passes to `App`. */
export type Services = {
  firebase: FirebaseClients;
  camera: CameraService;
  location: LocationService;
  map: MapService;
  network: NetworkService;
  pedometer: PedometerService;
  push: PushService;
  video: VideoService;
};
