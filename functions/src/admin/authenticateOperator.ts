import { FirebaseAuthError } from 'firebase-admin/auth';

import { Refusal } from '../core/refusal';
import { auth } from '../database/firestore';
import { operators, type Operator, type Role } from '../operators/operators';

/** Any other code, such as a missing IAM role or an exceeded quota, is the server's own fault. */
const TOKEN_ERROR_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

async function verifyBearerToken(authorization = ''): Promise<string> {
  try {
    const checkRevoked = true;
    return (await auth.verifyIdToken(authorization.replace(/^Bearer /i, ''), checkRevoked)).uid;
  } catch (error) {
    if (!(error instanceof FirebaseAuthError) || !TOKEN_ERROR_CODES.includes(error.code))
      throw error;
    throw new Refusal('token_invalid', `The ID token was rejected with code=${error.code}`);
  }
}

/** The role is read for every request, so that removing an operator takes effect at once. */
export async function authenticateOperator(
  authorization: string | undefined,
  roles: Role[],
): Promise<Operator> {
  const uid = await verifyBearerToken(authorization);
  const operator = (await operators.doc(uid).get()).data();
  if (!operator?.active || !roles.includes(operator.role)) {
    throw new Refusal('role_forbidden', `uid=${uid} has none of roles=${roles.join(',')}`);
  }
  return operator;
}
