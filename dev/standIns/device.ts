import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Position } from '@services/locationService';
import type { StepSource } from '@services/pedometerService';
import type { PermissionState } from '@services/permissions';
import type { PushMessage } from '@services/pushService';

export type PermissionName = `${'camera' | 'location' | 'pedometer' | 'push'}Permission`;

export type DeviceState = Record<PermissionName, PermissionState> & {
  /** What the member chooses in the next permission prompt. */
  promptAnswer: Exclude<PermissionState, 'undetermined'>;
  isOnline: boolean;
  /** If false, the app learns of a change to `isOnline` only by refreshing. */
  reportsNetworkChanges: boolean;
  isCameraAvailable: boolean;
  position: Position | 'disabled' | 'unavailable';
  stepCount: number;
  stepSource: StepSource;
  pushToken: string;
  /** The message whose tap launches the app. It is cleared on delivery. */
  launchMessage: PushMessage | null;
};

export type VideoEvent =
  { type: 'systemPause' | 'end' | 'error' } | { type: 'progress'; positionSeconds: number };

type Emitter<Event> = {
  subscribe(listener: (event: Event) => void): () => void;
  emit(event: Event): void;
};

/** The simulated hardware behind the stand-ins, which tests and the preview panel control. */
export type Device = {
  store: StoreApi<DeviceState>;
  scans: Emitter<string>;
  pushMessages: Emitter<PushMessage>;
  videoEvents: Emitter<VideoEvent>;
};

const DEFAULT_STATE: DeviceState = {
  cameraPermission: 'granted',
  locationPermission: 'granted',
  pedometerPermission: 'granted',
  pushPermission: 'granted',
  promptAnswer: 'granted',
  isOnline: true,
  reportsNetworkChanges: true,
  isCameraAvailable: true,
  position: 'unavailable',
  stepCount: 0,
  stepSource: 'dayTotal',
  pushToken: 'stand-in-push-token',
  launchMessage: null,
};

export function createEmitter<Event>(): Emitter<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}

export function createDevice(initialState: Partial<DeviceState> = {}): Device {
  return {
    store: createStore(() => ({ ...DEFAULT_STATE, ...initialState })),
    scans: createEmitter(),
    pushMessages: createEmitter(),
    videoEvents: createEmitter(),
  };
}
