import config from '../firebase.dev.json';

export const EMULATOR_HOST = config.emulators.functions.host;
export const AUTH_PORT = config.emulators.auth.port;
export const FIRESTORE_PORT = config.emulators.firestore.port;
export const FUNCTIONS_PORT = config.emulators.functions.port;
