import type { Caller } from '../core/callContext';
import { Refusal } from '../core/refusal';
import {
  readDocuments,
  type DocumentRefs,
  type Documents,
  type Reader,
} from '../database/readDocuments';
import { users, type User } from './users';

export function assertNotDeleted(user: User): void {
  if (user.status === 'deleted') {
    throw new Refusal('account_deleted', `The account of uid=${user.id} is deleted`);
  }
}

export function assertActive(user: User): void {
  assertNotDeleted(user);
  if (user.status === 'frozen') {
    throw new Refusal('account_frozen', `The account of uid=${user.id} is frozen`);
  }
}

/** Passes only for the current session of an active account. */
export function assertSession(user: User | undefined, caller: Caller): asserts user is User {
  if (!user) throw new Refusal('session_required', `No user exists for uid=${caller.uid}`);
  assertActive(user);
  if (!user.session) throw new Refusal('session_ended', `uid=${caller.uid} has no session`);
  if (user.session.id !== caller.sessionId) {
    throw new Refusal('session_replaced', `sessionId is not the current one of uid=${caller.uid}`);
  }
}

/**
 * Reads the caller's user document and `refs` in one round trip, and checks the session.
 * Every member function that does not go through the ledger starts with this.
 */
export async function readMemberDocuments<Refs extends DocumentRefs>(
  reader: Reader,
  caller: Caller,
  refs: Refs,
): Promise<Documents<Refs> & { user: User }> {
  const documents = await readDocuments(reader, { user: users.doc(caller.uid) }, refs);
  const user: User | undefined = documents.user;
  assertSession(user, caller);
  return { ...documents, user };
}
