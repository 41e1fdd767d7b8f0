import type { z } from 'zod';

import { ledgerRowSchema } from '../ledger/rows';

/** A row as any operator may see it: without the member's identity or balance. */
export const operatorRowSchema = ledgerRowSchema.pick({
  transactionNumber: true,
  type: true,
  amount: true,
  label: true,
  shopId: true,
  refId: true,
  createdAt: true,
});
export type OperatorRow = z.infer<typeof operatorRowSchema>;
