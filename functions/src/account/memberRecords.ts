import { walletSchema } from '@contract/ledger';
import { memberNumberSchema } from '@contract/memberNumber';
import * as z from 'zod';

import { firestore } from '../database/firestore';
import { readDocuments, type Reader } from '../database/readDocuments';
import { requireWallet, wallets } from '../ledger/wallets';
import { getMemberId } from '../sessions/memberNumbers';
import { findAuthUser } from '../sessions/passwordSignIn';
import { users, userSchema, type User } from '../sessions/users';

export const memberParamsSchema = z.object({ memberNumber: memberNumberSchema });

/** A member as the town sees them. */
export const memberRecordSchema = userSchema.omit({ session: true }).extend({
  hasSession: z.boolean(),
  signInEmail: z
    .string()
    .nullable()
    .describe('The address in Firebase Authentication, or null if the sign-in was deleted'),
  wallet: walletSchema,
});
export type MemberRecord = z.infer<typeof memberRecordSchema>;

export async function readUser(reader: Reader, memberNumber: string): Promise<User> {
  const memberId = await getMemberId(memberNumber);
  const { user } = await readDocuments(reader, { user: users.doc(memberId) });
  if (!user) throw new Error(`A member number exists without its user: uid=${memberId}`);
  return user;
}

export async function readMemberRecord({ session, ...user }: User): Promise<MemberRecord> {
  const [{ wallet }, authUser] = await Promise.all([
    readDocuments(firestore, { wallet: wallets.doc(user.id) }),
    findAuthUser(user.id),
  ]);
  return {
    ...user,
    hasSession: session !== null,
    signInEmail: authUser?.email ?? null,
    wallet: requireWallet(wallet),
  };
}
