import { z } from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { walletSchema } from './ledger';
import { idempotencyKeySchema, idSchema, instantSchema } from './primitives';

export const orderSchema = z.object({
  id: z.string(),
  kind: z.enum(['exchange', 'support', 'goods']),
  itemName: z.string(),
  pricePoints: z.int(),
  createdAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const exchangeResultSchema = z.object({ order: orderSchema });

export const exchangeCallables = {
  createExchange: {
    request: z.object({
      itemId: idSchema,
      /** The price that the member saw. */
      pricePoints: z.int().positive(),
      idempotencyKey: idempotencyKeySchema,
    }),
    response: exchangeResultSchema.extend({ wallet: walletSchema }),
  },
} satisfies CallableDefinitions;

export const exchangeRefusals = {} satisfies RefusalDefinitions;
