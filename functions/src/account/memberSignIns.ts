import { randomUUID } from 'node:crypto';

import { FirebaseAuthError } from 'firebase-admin/auth';

import { Refusal, type Reason } from '../core/refusal';
import { auth } from '../database/firestore';
import { findAuthUser } from '../sessions/passwordSignIn';

const REASONS_BY_AUTH_CODE: Record<string, Reason> = {
  'auth/email-already-exists': 'member_email_in_use',
  'auth/user-not-found': 'sign_in_missing',
};

function throwAsRefusal(error: unknown): never {
  const reason = error instanceof FirebaseAuthError && REASONS_BY_AUTH_CODE[error.code];
  throw reason ? new Refusal(reason, `Auth refused the change with code=${error.code}`) : error;
}

export async function updateSignInEmail(uid: string, email: string): Promise<void> {
  await auth.updateUser(uid, { email }).catch(throwAsRefusal);
}

/** Nobody knows the new password: the member chooses one through the reset e-mail. */
export async function restoreSignIn(uid: string, email: string): Promise<void> {
  if (await findAuthUser(uid)) throw new Refusal('sign_in_exists', `uid=${uid} has an Auth user`);
  await auth.createUser({ uid, email, password: randomUUID() }).catch(throwAsRefusal);
}
