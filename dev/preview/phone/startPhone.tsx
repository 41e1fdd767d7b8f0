import { CommonActions } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence, signInWithCustomToken } from 'firebase/auth';
import { Linking } from 'react-native';

import { navigationRef } from '@/navigation/navigationRef';
import { nativeVideo } from '@services/native/nativeVideo';
import type { Services } from '@services/services';

import App from '../../../App';
import { EMULATOR_HOST } from '../../emulatorConfig';
import { createEmulatorClients } from '../../emulatorClients';
import { createStandIns } from '../../standIns/createStandIns';
import { createDevice, type Device } from '../../standIns/device';
import { emulateTextScale } from './emulateTextScale';
import { loadLaunchOptions, updateLaunchOptions } from './previewPhone';
import SystemBars from './SystemBars';

const FOREGROUND_DELAY_MS = 200;
const FOREGROUND_FIELDS = [
  'stepCount',
  'stepSource',
  'cameraPermission',
  'locationPermission',
  'pedometerPermission',
  'pushPermission',
] as const;

function failRequestsWhileOffline(device: Device): void {
  const browserFetch = window.fetch.bind(window);
  window.fetch = async (...args) => {
    if (!device.store.getState().isOnline) throw new TypeError('Failed to fetch');
    return browserFetch(...args);
  };
}

/** A member changes a permission or takes a walk outside the app, and then returns to it. */
function returnToForegroundAfterChanges(device: Device): void {
  let timer: number | undefined;
  device.store.subscribe((state, previousState) => {
    if (FOREGROUND_FIELDS.every((field) => state[field] === previousState[field])) return;
    window.clearTimeout(timer);
    timer = window.setTimeout(
      () => document.dispatchEvent(new Event('visibilitychange')),
      FOREGROUND_DELAY_MS,
    );
  });
}

export async function startPhone(): Promise<void> {
  const { device: deviceState, customToken, textScale = 1 } = loadLaunchOptions();
  const device = createDevice(deviceState);
  device.store.subscribe((state) => updateLaunchOptions({ device: state }));
  window.previewPhone = {
    device,
    isNavigationReady: () => navigationRef.isReady(),
    navigate: (route, params) => navigationRef.dispatch(CommonActions.navigate(route, params)),
  };

  const services: Services = {
    ...createStandIns(device),
    video: nativeVideo,
    firebase: createEmulatorClients(EMULATOR_HOST, browserLocalPersistence),
  };
  if (customToken) {
    updateLaunchOptions({ customToken: undefined });
    await signInWithCustomToken(services.firebase.session.auth, customToken);
  }

  document.body.classList.add('phone');
  failRequestsWhileOffline(device);
  returnToForegroundAfterChanges(device);
  if (textScale !== 1) emulateTextScale(textScale);
  // react-native-web has no openSettings.
  Linking.openSettings = async () => window.alert('A phone opens its Settings app here.');

  registerRootComponent(() => (
    <>
      <App services={services} />
      <SystemBars />
    </>
  ));
}
