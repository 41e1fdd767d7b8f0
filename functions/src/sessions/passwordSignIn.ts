import type { UserRecord } from 'firebase-admin/auth';

import type { Caller } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { auth } from '../database/firestore';
import type { User } from './users';

const MAX_SIGN_IN_AGE_SECONDS = 10 * 60;

export type PasswordSignIn = {
  email: string;
  /** When the password last changed, or the account's tokens were last revoked. */
  validSinceSeconds: number;
};

/** Uses real time, not the injected clock, because Firebase Auth sets `auth_time`. */
export function assertRecentSignIn(authTimeSeconds: number): void {
  const ageSeconds = Math.floor(Date.now() / 1000) - authTimeSeconds;
  if (ageSeconds > MAX_SIGN_IN_AGE_SECONDS) {
    throw new Refusal('fresh_sign_in_required', `The sign-in is too old: ageSeconds=${ageSeconds}`);
  }
}

export async function findAuthUser(uid: string): Promise<UserRecord | undefined> {
  return (await auth.getUsers([{ uid }])).users[0];
}

/** Checks that the caller entered the account's current password within the last 10 minutes. */
export async function verifyPasswordSignIn(caller: Caller): Promise<PasswordSignIn> {
  if (caller.signInProvider !== 'password') {
    const message = `Expected sign_in_provider=password, got ${caller.signInProvider}`;
    throw new Refusal('fresh_sign_in_required', message);
  }
  assertRecentSignIn(caller.authTimeSeconds);

  // onCall does not check revocation.
  const authUser = await findAuthUser(caller.uid);
  if (!authUser) throw new Refusal('session_required', `No Auth user exists for uid=${caller.uid}`);
  const { email = '', tokensValidAfterTime = 0 } = authUser;
  const validSinceSeconds = new Date(tokensValidAfterTime).getTime() / 1000;
  if (caller.authTimeSeconds < validSinceSeconds) {
    throw new Refusal('fresh_sign_in_required', 'auth_time is before the last token revocation');
  }
  return { email, validSinceSeconds };
}

/** Stops an earlier password sign-in from taking the account back from a later one. */
export function assertNotOlderThanSession(user: User, caller: Caller): void {
  if (user.session && caller.authTimeSeconds < user.session.authTimeSeconds) {
    throw new Refusal('fresh_sign_in_required', 'auth_time is before that of the current session');
  }
}
