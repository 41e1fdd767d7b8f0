import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients, type FirebaseClients } from '@services/firebaseClients';

import { PROJECT_ID } from './client/addresses';
import { AUTH_PORT, FUNCTIONS_PORT } from './emulatorConfig';

export function createEmulatorClients(host: string, persistence: Persistence): FirebaseClients {
  const clients = createFirebaseClients({ projectId: PROJECT_ID, apiKey: 'emulator' }, persistence);
  for (const { auth, functions } of [clients.session, clients.password]) {
    connectAuthEmulator(auth, `http://${host}:${AUTH_PORT}`, { disableWarnings: true });
    connectFunctionsEmulator(functions, host, FUNCTIONS_PORT);
  }
  return clients;
}
