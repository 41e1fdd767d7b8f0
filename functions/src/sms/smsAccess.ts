import type { SmsPurpose } from '@contract/sms';

import type { Caller } from '../core/callContext';
import { Refusal } from '../core/refusal';
import {
  readDocuments,
  type DocumentRefs,
  type Documents,
  type Reader,
} from '../database/readDocuments';
import { assertActive, readMemberDocuments } from '../sessions/memberAccess';
import { assertNotOlderThanSession, verifyPasswordSignIn } from '../sessions/passwordSignIn';
import { users, type User } from '../sessions/users';

/** A caller whose token is of the kind that `purpose` needs. */
export type SmsCaller = Caller & { purpose: SmsPurpose };

export async function verifySmsCaller(caller: Caller, purpose: SmsPurpose): Promise<SmsCaller> {
  if (purpose === 'signIn') {
    await verifyPasswordSignIn(caller);
  } else if (caller.sessionId === null) {
    throw new Refusal('session_required', `purpose=${purpose} requires a sessionId claim`);
  }
  return { ...caller, purpose };
}

/** Like `readMemberDocuments`, except that a sign-in has no session yet. */
export async function readSmsDocuments<Refs extends DocumentRefs>(
  reader: Reader,
  caller: SmsCaller,
  refs: Refs,
): Promise<Documents<Refs> & { user: User }> {
  if (caller.purpose !== 'signIn') return readMemberDocuments(reader, caller, refs);

  const documents = await readDocuments(reader, { user: users.doc(caller.uid) }, refs);
  const user: User | undefined = documents.user;
  if (!user) throw new Refusal('session_required', `No user exists for uid=${caller.uid}`);
  assertActive(user);
  assertNotOlderThanSession(user, caller);
  return { ...documents, user };
}

/** Enabling needs two-step to be off, so that a number is never replaced without its own code. */
export function assertTwoStepState(user: User, purpose: SmsPurpose): void {
  const expectedState = purpose !== 'enable';
  if (user.smsTwoStep === expectedState) return;
  const reason = user.smsTwoStep ? 'two_step_already_on' : 'two_step_off';
  throw new Refusal(reason, `purpose=${purpose} requires smsTwoStep=${expectedState}`);
}
