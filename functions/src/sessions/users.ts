import { instantSchema } from '@contract/primitives';
import * as z from 'zod';

import { defineCollection } from '../database/firestore';

const sessionSchema = z.object({
  id: z.string(),
  /** With `authTimeSeconds`, identifies a repeat of the call that started this session. */
  idempotencyKey: z.string(),
  /** When the password was entered, in real time. */
  authTimeSeconds: z.int(),
});
export type Session = z.infer<typeof sessionSchema>;

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  memberNumber: z.string(),
  /** Set exactly while `smsTwoStep` is true. */
  phoneE164: z.string().nullable(),
  smsTwoStep: z.boolean(),
  /** A `deleted` user is a tombstone without personal data. */
  status: z.enum(['active', 'frozen', 'deleted']),
  /** The one session that may use the account. */
  session: sessionSchema.nullable(),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;

export const users = defineCollection('users', userSchema);
