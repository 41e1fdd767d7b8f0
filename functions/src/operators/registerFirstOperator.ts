import { randomBytes } from 'node:crypto';

import { writeAuditEntry } from '../admin/auditLog';
import { auth } from '../database/firestore';
import { createOperator } from './createOperator';
import { activeTownOperators } from './operators';

/** Returns the link at which the operator sets a password, so that no shell history holds one. */
export async function registerFirstOperator(email: string, now: Date): Promise<string> {
  if (!(await activeTownOperators.limit(1).get()).empty) {
    throw new Error('The project already has an active town operator; use POST /v1/operators');
  }
  const password = randomBytes(32).toString('base64url');
  await createOperator({ email, password, role: 'town', shopIds: [] }, now, (writer, operator) =>
    writeAuditEntry(
      writer,
      { operator, action: 'create-first-operator', now },
      { targetId: operator.id, details: { role: operator.role } },
    ),
  );
  return auth.generatePasswordResetLink(email);
}
