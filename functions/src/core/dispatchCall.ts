import { callables, type CallableName, type CallableResponse } from '@contract/callables';
import { localeSchema, type Locale } from '@contract/primitives';
import type { CallableRequest } from 'firebase-functions/v2/https';
import * as z from 'zod';

import type { Caller, Handler } from './callContext';
import type { Dependencies } from './dependencies';
import { parseInput, type InputProblem } from './parseInput';
import { Refusal, toHttpsError } from './refusal';

/** The steps that lead to a session. Each checks the password sign-in itself. */
const SIGN_IN_CALLABLES: string[] = ['startSession', 'smsStart', 'smsVerify'];

const requestLocaleSchema = z.object({ locale: localeSchema }).catch({ locale: 'ja' });

function getCaller(name: CallableName, auth: CallableRequest['auth']): Caller {
  if (!auth) throw new Refusal('token_missing', `${name} requires an ID token`);

  const sessionId = typeof auth.token.sessionId === 'string' ? auth.token.sessionId : null;
  if (sessionId === null && !SIGN_IN_CALLABLES.includes(name)) {
    throw new Refusal('session_required', `${name} requires an ID token with a sessionId claim`);
  }
  return {
    uid: auth.uid,
    sessionId,
    signInProvider: auth.token.firebase.sign_in_provider,
    authTimeSeconds: auth.token.auth_time,
  };
}

function createInvalidInputRefusal(issue: InputProblem): Refusal {
  const { field, problem } = issue;
  return new Refusal('invalid_input', `Invalid field=${field}: ${problem}`, { field });
}

/** Checks the token and the input, runs `handler`, and turns a refusal into its 4xx. */
export async function dispatchCall<Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
  request: CallableRequest<unknown>,
  dependencies: Dependencies,
): Promise<CallableResponse<Name>> {
  const locale: Locale = requestLocaleSchema.parse(request.data).locale;
  const schemas = callables[name];
  try {
    const caller = getCaller(name, request.auth);
    const input = parseInput(schemas.request, request.data ?? {}, 'en', createInvalidInputRefusal);
    const now = dependencies.clock.getNow();
    const response = await handler(input, { ...dependencies, caller, locale, now });
    // Parsing drops every field that the contract does not name, such as a shop's qrToken.
    return schemas.response.parse(response);
  } catch (error) {
    throw error instanceof Refusal ? toHttpsError(error, locale) : error;
  }
}
