import type { Transaction } from 'firebase-admin/firestore';

import { eraseMemberData } from '../account/eraseMemberData';
import type { Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { firestore } from '../database/firestore';
import { readDocuments } from '../database/readDocuments';
import { createWallet } from '../ledger/wallets';
import { operators } from '../operators/operators';
import { getLastDigits } from '../sms/phoneNumbers';
import { assertActive, assertNotDeleted } from './memberAccess';
import { allocateMemberNumber } from './memberNumbers';
import { assertNotOlderThanSession, verifyPasswordSignIn } from './passwordSignIn';
import { closeSession, createSessionToken, findRepeatedSession, openSession } from './sessions';
import { users, type User } from './users';

async function createMember(
  transaction: Transaction,
  uid: string,
  email: string,
  now: Date,
): Promise<User> {
  const memberNumber = await allocateMemberNumber(transaction, uid);
  createWallet(transaction, uid, now);
  return {
    id: uid,
    email,
    memberNumber,
    phoneE164: null,
    smsTwoStep: false,
    status: 'active',
    session: null,
    createdAt: now.toISOString(),
  };
}

export const startSession: Handler<'startSession'> = async ({ idempotencyKey }, context) => {
  const { caller, now } = context;
  const { email, validSinceSeconds } = await verifyPasswordSignIn(caller);

  const { user, session } = await firestore.runTransaction(async (transaction) => {
    const stored = await readDocuments(transaction, {
      user: users.doc(caller.uid),
      operator: operators.doc(caller.uid),
    });
    if (stored.operator) throw new Refusal('operator_account', `uid=${caller.uid} is an operator`);

    const user = stored.user ?? (await createMember(transaction, caller.uid, email, now));
    if (user.status === 'deleted') return { user, session: null };
    assertActive(user);
    assertNotOlderThanSession(user, caller);

    if (user.smsTwoStep) {
      // A password reset stops a lost phone, even though its owner cannot receive the SMS.
      const wasPasswordReset = user.session && user.session.authTimeSeconds < validSinceSeconds;
      if (wasPasswordReset) closeSession(transaction, user);
      return { user, session: null };
    }
    const session =
      findRepeatedSession(user, caller, idempotencyKey) ??
      openSession(transaction, { ...user, email }, caller, idempotencyKey);
    return { user, session };
  });

  // The Auth user of a tombstone exists only if its deletion was interrupted.
  if (user.status === 'deleted') await eraseMemberData(user.id);
  assertNotDeleted(user);

  if (!session) return { smsRequired: true, phoneLastDigits: getLastDigits(user.phoneE164 ?? '') };
  return { customToken: await createSessionToken(user.id, session) };
};
