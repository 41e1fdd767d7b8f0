import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  sendPasswordResetEmail,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';

import type { CallableResponse } from '@contract/callables';
import type { Locale } from '@contract/primitives';
import type { RefusalReason } from '@contract/refusals';

import { callFunction, RefusedError } from './apiClient';
import { getAuthErrorReason } from './authErrors';
import type { FirebaseClients } from './firebaseClients';
import { createIdempotencyKey } from './idempotencyKey';
import { withTimeout } from './timeout';

export type Credentials = { email: string; password: string };

// `token_missing` and a bare 401 are absent: a failed token refresh causes them too.
const SESSION_REFUSAL_REASONS: string[] = [
  'session_required',
  'session_replaced',
  'session_ended',
  'account_frozen',
  'account_deleted',
] satisfies RefusalReason[];

/** True if the server said that this phone's session can no longer be used. */
export function isSessionRefusal(error: unknown): error is RefusedError {
  return error instanceof RefusedError && SESSION_REFUSAL_REASONS.includes(error.details.reason);
}

export async function signInWithPassword(
  clients: FirebaseClients,
  { email, password }: Credentials,
): Promise<void> {
  await withTimeout(signInWithEmailAndPassword(clients.password.auth, email, password));
}

/**
 * Creates the Auth user and signs it in on the password client. An earlier attempt may have created
 * the user and failed afterwards, so an existing user with the same password also succeeds.
 */
export async function signUpWithPassword(
  clients: FirebaseClients,
  credentials: Credentials,
): Promise<void> {
  const { email, password } = credentials;
  try {
    await withTimeout(createUserWithEmailAndPassword(clients.password.auth, email, password));
  } catch (signUpError) {
    if (getAuthErrorReason(signUpError) !== 'emailInUse') throw signUpError;
    await signInWithPassword(clients, credentials).catch((signInError: unknown) => {
      throw getAuthErrorReason(signInError) === 'wrongCredentials' ? signUpError : signInError;
    });
  }
}

/** Asks for a session for the user of the password client. A new session ends the previous one. */
export function startSession(
  clients: FirebaseClients,
  locale: Locale,
): Promise<CallableResponse<'startSession'>> {
  const request = { idempotencyKey: createIdempotencyKey() };
  return callFunction(clients.password, 'startSession', request, locale);
}

export function leavePasswordClient(clients: FirebaseClients): Promise<void> {
  return signOut(clients.password.auth);
}

/** Saves the session on this phone and leaves the password client. */
export async function enterSession(clients: FirebaseClients, customToken: string): Promise<void> {
  await withTimeout(signInWithCustomToken(clients.session.auth, customToken));
  await leavePasswordClient(clients);
}

/** Removes the session from this phone without telling the server. */
export function leaveSession(clients: FirebaseClients): Promise<void> {
  return signOut(clients.session.auth);
}

/** Also succeeds for an unknown address, so that the answer does not reveal who is a member. */
export async function requestPasswordReset(
  clients: FirebaseClients,
  email: string,
  locale: Locale,
): Promise<void> {
  clients.password.auth.languageCode = locale;
  try {
    await withTimeout(sendPasswordResetEmail(clients.password.auth, email));
  } catch (error) {
    const isUnknownEmail = error instanceof FirebaseError && error.code === 'auth/user-not-found';
    if (!isUnknownEmail) throw error;
  }
}
