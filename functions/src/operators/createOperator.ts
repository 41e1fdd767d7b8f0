import { FirebaseAuthError } from 'firebase-admin/auth';

import { createRecordFields } from '../admin/records';
import { Refusal } from '../core/refusal';
import { auth, firestore, type Writer } from '../database/firestore';
import { operators, type Operator } from './operators';

type NewOperator = Pick<Operator, 'email' | 'role' | 'shopIds'> & { password: string };

async function createAuthUser({ email, password }: NewOperator): Promise<string> {
  try {
    return (await auth.createUser({ email, password })).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code === 'auth/email-already-exists') {
      throw new Refusal('operator_email_in_use', 'An Auth user has this email', { field: 'email' });
    }
    throw error;
  }
}

/**
 * Always creates a new Auth user, so that a member's account can never become an operator's.
 * `writeAudit` adds the caller's audit entry to the commit.
 */
export async function createOperator(
  input: NewOperator,
  now: Date,
  writeAudit?: (writer: Writer, operator: Operator) => void,
): Promise<Operator> {
  const { email, role, shopIds } = input;
  const id = await createAuthUser(input);
  const operator = { ...createRecordFields(now), id, email, role, shopIds };
  const batch = firestore.batch().create(operators.doc(id), operator);
  writeAudit?.(batch, operator);
  try {
    await batch.commit();
  } catch (error) {
    // An Auth user without its operator document would keep the address from being used again.
    await auth.deleteUser(id);
    throw error;
  }
  return operator;
}
