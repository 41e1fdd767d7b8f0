import { emailSchema } from '@contract/textInput';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { reasonSchema } from '../admin/fieldSchemas';
import { firestore } from '../database/firestore';
import type { Reader } from '../database/readDocuments';
import { removeDevice } from '../push/devices';
import { assertNotDeleted } from '../sessions/memberAccess';
import { users, type User } from '../sessions/users';
import { memberLookupRoutes } from './memberLookupRoutes';
import {
  memberParamsSchema,
  memberRecordSchema,
  readMemberRecord,
  readUser,
} from './memberRecords';
import { restoreSignIn, updateSignInEmail } from './memberSignIns';

const reasonBodySchema = z.strictObject({
  reason: reasonSchema.describe('Kept in the audit log for ever, so write no personal data'),
});

type SupportAction<Body> = {
  name: string;
  summary: string;
  description?: string;
  body: z.ZodType<Body>;
  /**
   * Runs before the transaction, which Firestore may repeat. A change that Auth refuses is neither
   * saved nor audited.
   */
  changeSignIn?(user: User, body: Body): Promise<void>;
  getChanges(user: User, body: Body): Partial<User>;
};

async function readUndeletedUser(reader: Reader, memberNumber: string): Promise<User> {
  const user = await readUser(reader, memberNumber);
  assertNotDeleted(user);
  return user;
}

function defineSupportRoute<Body extends { reason: string }>({
  name,
  changeSignIn,
  getChanges,
  ...route
}: SupportAction<Body>): AdminRoute {
  return defineAdminRoute({
    ...route,
    method: 'post',
    path: `/v1/members/:memberNumber/${name}`,
    tag: 'Members',
    roles: ['town'],
    params: memberParamsSchema,
    response: memberRecordSchema,
    async handle(request) {
      const { params, body } = request;
      if (changeSignIn) {
        await changeSignIn(await readUndeletedUser(firestore, params.memberNumber), body);
      }
      const savedUser = await firestore.runTransaction(async (transaction) => {
        const user = await readUndeletedUser(transaction, params.memberNumber);
        const changedUser = { ...user, ...getChanges(user, body) };
        transaction.set(users.doc(user.id), changedUser);
        if (!changedUser.session) removeDevice(transaction, user.id);
        writeAuditEntry(transaction, request, { targetId: user.memberNumber, reason: body.reason });
        return changedUser;
      });
      return readMemberRecord(savedUser);
    },
  });
}

export const memberRoutes: AdminRoute[] = [
  ...memberLookupRoutes,
  defineSupportRoute({
    name: 'freeze',
    summary: 'Freeze an account',
    description: 'Also ends the session, so a lost phone stays signed out after unfreezing.',
    body: reasonBodySchema,
    getChanges: () => ({ status: 'frozen', session: null }),
  }),
  defineSupportRoute({
    name: 'unfreeze',
    summary: 'Unfreeze an account',
    body: reasonBodySchema,
    getChanges: () => ({ status: 'active' }),
  }),
  defineSupportRoute({
    name: 'end-session',
    summary: "Sign the member's phone out",
    body: reasonBodySchema,
    getChanges: () => ({ session: null }),
  }),
  defineSupportRoute({
    name: 'disable-two-step',
    summary: 'Switch SMS two-step verification off and forget the number',
    body: reasonBodySchema,
    getChanges: () => ({ smsTwoStep: false, phoneE164: null }),
  }),
  defineSupportRoute({
    name: 'correct-email',
    summary: "Correct the member's e-mail address",
    description: 'Ends the session. The password stays the same.',
    body: reasonBodySchema.extend({ email: emailSchema }),
    changeSignIn: (user, { email }) => updateSignInEmail(user.id, email),
    getChanges: (_user, { email }) => ({ email, session: null }),
  }),
  defineSupportRoute({
    name: 'restore-sign-in',
    summary: 'Restore a deleted sign-in under the same uid',
    description:
      'Uses the stored address unless `email` is given. The member then sets a password with ' +
      '"Forgot your password?". An account that its member deleted cannot be restored.',
    body: reasonBodySchema.extend({ email: emailSchema.optional() }),
    changeSignIn: (user, { email = user.email }) => restoreSignIn(user.id, email),
    getChanges: (user, { email = user.email }) => ({ email, session: null }),
  }),
];
