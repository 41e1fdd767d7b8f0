import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { createNativeServices } from '@services/native/createNativeServices';
import type { Services } from '@services/services';

import App from '../../App';
import { createEmulatorClients } from '../emulatorClients';
import { createDevice } from '../standIns/device';
import { createPushStandIn } from '../standIns/pushStandIn';
import { TEST_PUSH_MESSAGE } from '../standIns/testPushMessage';

// The emulators run on the machine that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
if (!host) throw new Error('Constants.expoConfig.hostUri is missing. Use `npm run dev:phone`.');

const device = createDevice();
void registerDevMenuItems([
  { name: 'Send a test push', callback: () => device.pushMessages.emit(TEST_PUSH_MESSAGE) },
]);

const services: Services = {
  ...createNativeServices(),
  push: createPushStandIn(device),
  firebase: createEmulatorClients(host, getReactNativePersistence(AsyncStorage)),
};

registerRootComponent(() => createElement(App, { services }));
