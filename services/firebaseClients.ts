import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, inMemoryPersistence, type Auth, type Persistence } from 'firebase/auth';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@contract/callables';

export type FirebaseClient = { auth: Auth; functions: Functions };

export type FirebaseClients = {
  /** Holds the session, and is saved across restarts. */
  session: FirebaseClient;
  /** Runs the password steps in memory, because a password sign-in drops the session claim. */
  password: FirebaseClient;
};

function createClient(
  options: FirebaseOptions,
  appName: string,
  persistence: Persistence,
): FirebaseClient {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}

/** `appName` is part of the key under which `persistence` saves the sign-in. */
export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName = 'machikagi',
): FirebaseClients {
  return {
    session: createClient(options, appName, persistence),
    password: createClient(options, `${appName}-password`, inMemoryPersistence),
  };
}
