import { emailSchema } from '@contract/textInput';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { reasonSchema } from '../admin/fieldSchemas';
import { firestore } from '../database/firestore';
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
  /** Runs inside the transaction, so a change that Auth refuses is neither saved nor audited. */
  apply(user: User, body: Body): Partial<User> | Promise<Partial<User>>;
};

function defineSupportRoute<Body extends { reason: string }>({
  name,
  apply,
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
      const savedUser = await firestore.runTransaction(async (transaction) => {
        const user = await readUser(transaction, params.memberNumber);
        assertNotDeleted(user);
        const changedUser = { ...user, ...(await apply(user, body)) };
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
    apply: () => ({ status: 'frozen', session: null }),
  }),
  defineSupportRoute({
    name: 'unfreeze',
    summary: 'Unfreeze an account',
    body: reasonBodySchema,
    apply: () => ({ status: 'active' }),
  }),
  defineSupportRoute({
    name: 'end-session',
    summary: "Sign the member's phone out",
    body: reasonBodySchema,
    apply: () => ({ session: null }),
  }),
  defineSupportRoute({
    name: 'disable-two-step',
    summary: 'Switch SMS two-step verification off and forget the number',
    body: reasonBodySchema,
    apply: () => ({ smsTwoStep: false, phoneE164: null }),
  }),
  defineSupportRoute({
    name: 'correct-email',
    summary: "Correct the member's e-mail address",
    description: 'Ends the session. The password stays the same.',
    body: reasonBodySchema.extend({ email: emailSchema }),
    async apply(user, { email }) {
      await updateSignInEmail(user.id, email);
      return { email, session: null };
    },
  }),
  defineSupportRoute({
    name: 'restore-sign-in',
    summary: 'Restore a deleted sign-in under the same uid',
    description:
      'Uses the stored address unless `email` is given. The member then sets a password with ' +
      '"Forgot your password?". An account that its member deleted cannot be restored.',
    body: reasonBodySchema.extend({ email: emailSchema.optional() }),
    async apply(user, { email = user.email }) {
      await restoreSignIn(user.id, email);
      return { email, session: null };
    },
  }),
];
