import type { Transaction } from 'firebase-admin/firestore';

import type { AdminContext } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { readRecord, requireRecord } from '../admin/records';
import { Refusal } from '../core/refusal';
import { auth, firestore } from '../database/firestore';
import { findAuthUser } from '../sessions/passwordSignIn';
import { assertOperatorShops } from './operatorShops';
import { activeTownOperators, operators, type Operator } from './operators';

type OperatorChanges = Partial<Pick<Operator, 'role' | 'shopIds' | 'active'>>;

function isActiveTownOperator(operator: Operator): boolean {
  return operator.active && operator.role === 'town';
}

/** Reading in the transaction stops two town operators from removing each other at once. */
async function assertOtherTownOperator(transaction: Transaction, id: string): Promise<void> {
  const { size } = await transaction.get(activeTownOperators.limit(2));
  if (size < 2) throw new Refusal('last_town_operator', `id=${id} is the last town operator`);
}

export function updateOperator(
  context: AdminContext,
  id: string,
  changes: OperatorChanges,
): Promise<Operator> {
  return firestore.runTransaction(async (transaction) => {
    const previous = await readRecord(transaction, operators, id);
    const operator = { ...previous, ...changes, updatedAt: context.now.toISOString() };
    await assertOperatorShops(operator);
    if (isActiveTownOperator(previous) && !isActiveTownOperator(operator)) {
      await assertOtherTownOperator(transaction, id);
    }
    transaction.set(operators.doc(id), operator);
    writeAuditEntry(transaction, context, { targetId: id, details: changes });
    return operator;
  });
}

/** Auth cannot join a commit, so the audit entry goes first: no change is ever unrecorded. */
export async function setOperatorPassword(
  context: AdminContext,
  id: string,
  password: string,
): Promise<Operator> {
  const operator = await readRecord(firestore, operators, id);
  // The account can have been deleted in the Firebase console.
  requireRecord(await findAuthUser(id), 'id', id);
  const batch = firestore.batch();
  writeAuditEntry(batch, context, { targetId: id });
  await batch.commit();
  await auth.updateUser(id, { password });
  return operator;
}
