import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { createFirebaseClients } from '@services/firebaseClients';
import { createNativeServices } from '@services/native/createNativeServices';
import type { Services } from '@services/services';

import App from './App';

// Expo inlines these at build time, and app.config.ts stops a release build that lacks one.
const firebaseOptions = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
};

const services: Services = {
  ...createNativeServices(),
  firebase: createFirebaseClients(firebaseOptions, getReactNativePersistence(AsyncStorage)),
};

registerRootComponent(() => createElement(App, { services }));
