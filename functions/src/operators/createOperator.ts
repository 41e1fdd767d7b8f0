import { createRecordFields } from '../admin/records';
import { auth } from '../database/firestore';
import { operators, type Operator } from './operators';

type NewOperator = Pick<Operator, 'email' | 'role' | 'shopIds'> & { password: string };

/** Always creates a new Auth user, so that a member's account can never become an operator's. */
export async function createOperator(input: NewOperator, now: Date): Promise<Operator> {
  const { email, password, role, shopIds } = input;
  const { uid } = await auth.createUser({ email, password });
  const operator = { ...createRecordFields(now), id: uid, email, role, shopIds };
  await operators.doc(uid).create(operator);
  return operator;
}
