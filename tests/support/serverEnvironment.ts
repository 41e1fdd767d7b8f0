import { addresses, PROJECT_ID } from '@dev/client/addresses';

// The environment that the Functions emulator gives its own processes.
Object.assign(process.env, {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_CONFIG: JSON.stringify({ projectId: PROJECT_ID }),
  FIREBASE_AUTH_EMULATOR_HOST: new URL(addresses.auth).host,
  FIRESTORE_EMULATOR_HOST: new URL(addresses.firestore).host,
  METADATA_SERVER_DETECTION: 'none',
  // Otherwise the Admin SDK checks revocation against the Auth emulator, which onCall never does
  // in production.
  FIREBASE_DEBUG_MODE: 'true',
  FIREBASE_DEBUG_FEATURES: JSON.stringify({ skipTokenVerification: true }),
});

// firebase-functions logs a debug line for every call.
console.debug = () => {};
