import { updatePassword } from 'firebase/auth';

import type { CallableResponse } from '@contract/callables';
import type { Locale } from '@contract/primitives';

import { callFunction } from './apiClient';
import { enterSession, leaveSession, signInWithPassword } from './authService';
import type { FirebaseClients } from './firebaseClients';
import { withTimeout } from './timeout';

/** Signs the session's own member in on the password client. */
export function reauthenticateMember(clients: FirebaseClients, password: string): Promise<void> {
  const email = clients.session.auth.currentUser?.email ?? '';
  return signInWithPassword(clients, { email, password });
}

export function sendSignInCode(
  clients: FirebaseClients,
  locale: Locale,
): Promise<CallableResponse<'smsStart'>> {
  return callFunction(clients.password, 'smsStart', { purpose: 'signIn' }, locale);
}

/** Returns the custom token of the new session. */
export async function verifySignInCode(
  clients: FirebaseClients,
  request: { code: string; idempotencyKey: string },
  locale: Locale,
): Promise<string> {
  const signInRequest = { ...request, purpose: 'signIn' } as const;
  const { customToken } = await callFunction(clients.password, 'smsVerify', signInRequest, locale);
  if (!customToken) throw new Error('smsVerify returned no customToken for purpose=signIn');
  return customToken;
}

/**
 * `customToken` has already replaced the phone's session, so the phone enters it whether or not the
 * update succeeds. It does so last, because the update revokes every earlier token.
 */
export async function changePassword(
  clients: FirebaseClients,
  customToken: string,
  newPassword: string,
): Promise<void> {
  try {
    const { currentUser } = clients.password.auth;
    if (!currentUser) throw new Error('The password client has no currentUser');
    await withTimeout(updatePassword(currentUser, newPassword));
  } finally {
    // Rethrowing would report a changed password as unchanged.
    await enterSession(clients, customToken).catch(() => leaveSession(clients));
  }
}
