import type { Services } from '../services';
import { nativeCamera } from './nativeCamera';
import { nativeLocation } from './nativeLocation';
import { nativeMap } from './nativeMap';
import { createNativeNetwork } from './nativeNetwork';
import { nativePush } from './nativePush';
import { nativeVideo } from './nativeVideo';
import { createNativePedometer } from './pedometer/createNativePedometer';

export function createNativeServices(): Omit<Services, 'firebase'> {
  return {
    camera: nativeCamera,
    location: nativeLocation,
    map: nativeMap,
    network: createNativeNetwork(),
    pedometer: createNativePedometer(),
    push: nativePush,
    video: nativeVideo,
  };
}
