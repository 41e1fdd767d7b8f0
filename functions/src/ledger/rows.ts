import { historyRowSchema } from '@contract/ledger';
import * as z from 'zod';

import { defineCollection } from '../database/firestore';

export const ledgerRowSchema = historyRowSchema.extend({
  memberId: z.string(),
  memberNumber: z.string(),
  /** The row's position in its wallet, from 1. It orders rows that share a `createdAt`. */
  sequence: z.int().positive(),
  actorType: z.enum(['member', 'operator']),
  actorId: z.string(),
  shopId: z.string().nullable(),
  /** The event, survey, spot, advert, prize, item or earlier row that caused this row. */
  refId: z.string().nullable(),
  /** Why an operator made a refund or an adjustment. */
  reason: z.string().nullable(),
});
export type LedgerRow = z.infer<typeof ledgerRowSchema>;

/** Keyed by transaction number. A row never changes; a correction is a new row. */
export const ledgerRows = defineCollection('ledgerRows', ledgerRowSchema);
