import { FUNCTIONS_REGION } from '@contract/callables';

import { AUTH_PORT, EMULATOR_HOST, FIRESTORE_PORT, FUNCTIONS_PORT } from '../emulatorConfig';

export const PROJECT_ID = 'demo-machikagi';

export function getFunctionsUrl(host: string): string {
  return `http://${host}:${FUNCTIONS_PORT}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

/** A caller that hosts the functions in its own process replaces `functions`. */
export const addresses = {
  auth: `http://${EMULATOR_HOST}:${AUTH_PORT}`,
  firestore: `http://${EMULATOR_HOST}:${FIRESTORE_PORT}`,
  functions: getFunctionsUrl(EMULATOR_HOST),
};
