import { FunctionsError, httpsCallable } from 'firebase/functions';

import {
  callables,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@contract/callables';
import type { Locale } from '@contract/primitives';
import { refusalDetailsSchema, type RefusalDetails } from '@contract/refusals';

import type { FirebaseClient } from './firebaseClients';
import { REQUEST_TIMEOUT_MS, withTimeout } from './timeout';

/** The server answered with a 4xx and changed nothing. After any other error the outcome is unknown. */
export class RefusedError extends Error {
  readonly details: RefusalDetails;

  constructor(name: CallableName, details: RefusalDetails) {
    super(`${name} was refused with reason=${details.reason}`);
    this.details = details;
  }
}

function toCallError(name: CallableName, error: unknown): unknown {
  if (!(error instanceof FunctionsError)) return error;
  const details = refusalDetailsSchema.safeParse(error.details);
  return details.success ? new RefusedError(name, details.data) : error;
}

export async function callFunction<Name extends CallableName>(
  client: FirebaseClient,
  name: Name,
  request: CallableRequest<Name>,
  locale: Locale,
): Promise<CallableResponse<Name>> {
  const callable = httpsCallable(client.functions, name, { timeout: REQUEST_TIMEOUT_MS });
  // The SDK would send an undefined field as null, which the request schemas refuse.
  const definedFields = Object.entries(request).filter(([, value]) => value !== undefined);
  try {
    // The SDK's own timer starts only after it has refreshed the ID token.
    const response = await withTimeout(callable({ ...Object.fromEntries(definedFields), locale }));
    return callables[name].response.parse(response.data);
  } catch (error) {
    throw toCallError(name, error);
  }
}
