import { orderSchema } from '@contract/exchange';
import * as z from 'zod';

import { defineCollection } from '../database/firestore';

export const orderRecordSchema = orderSchema.extend({
  itemId: z.string(),
  memberId: z.string(),
  memberNumber: z.string(),
});
export type OrderRecord = z.infer<typeof orderRecordSchema>;

/** Keyed by the transaction number of the ledger row. Donations are orders too. */
export const orders = defineCollection('orders', orderRecordSchema);

export async function countAwaitingPickup(memberId: string): Promise<number> {
  const query = orders.where('memberId', '==', memberId).where('status', '==', 'awaiting_pickup');
  return (await query.count().get()).data().count;
}
