import { randomUUID } from 'node:crypto';

import type { Caller } from '../core/callContext';
import { auth, type Writer } from '../database/firestore';
import { removeDevice } from '../push/devices';
import { users, type Session, type User } from './users';

/** The current session, if this same call and password sign-in started it. */
export function findRepeatedSession(
  user: User,
  caller: Caller,
  idempotencyKey: string,
): Session | null {
  const { session } = user;
  const isRepeat =
    session?.idempotencyKey === idempotencyKey &&
    session.authTimeSeconds === caller.authTimeSeconds;
  return isRepeat ? session : null;
}

function replaceSession(writer: Writer, user: User, session: Session | null): void {
  writer.set(users.doc(user.id), { ...user, session });
  removeDevice(writer, user.id);
}

/** Saves `user` with a new session, which moves the account away from the previous phone. */
export function openSession(
  writer: Writer,
  user: User,
  caller: Caller,
  idempotencyKey: string,
): Session {
  const session = { id: randomUUID(), idempotencyKey, authTimeSeconds: caller.authTimeSeconds };
  replaceSession(writer, user, session);
  return session;
}

/** Saves `user` without a session. */
export function closeSession(writer: Writer, user: User): void {
  replaceSession(writer, user, null);
}

export function createSessionToken(uid: string, session: Session): Promise<string> {
  return auth.createCustomToken(uid, { sessionId: session.id });
}
