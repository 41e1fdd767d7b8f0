import * as z from 'zod';

import type { CallableDefinitions } from './definitions';
import { walletSchema } from './ledger';
import { emptySchema, instantSchema } from './primitives';

const accountSchema = z.object({
  email: z.string(),
  memberNumber: z.string(),
  createdAt: instantSchema,
  /** Null while two-step verification is off. */
  phoneLastDigits: z.string().nullable(),
  wallet: walletSchema,
  /** The orders that the town has not handed over yet. */
  openOrderCount: z.int(),
});
export type Account = z.infer<typeof accountSchema>;

export const accountCallables = {
  getAccount: { request: emptySchema, response: accountSchema },
  /** Needs a session whose password was entered within the last 10 minutes. */
  deleteAccount: { request: emptySchema, response: emptySchema },
} satisfies CallableDefinitions;
