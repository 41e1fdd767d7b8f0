import { z } from 'zod';

import { Refusal } from '../core/refusal';
import { contentRecordSchema } from '../database/contentRecord';
import { defineCollection } from '../database/firestore';

export const roleSchema = z.enum(['town', 'shop']);
export type Role = z.infer<typeof roleSchema>;

export const operatorSchema = contentRecordSchema.extend({
  email: z.string(),
  role: roleSchema,
  /** The shops of a shop operator. Empty for the town. */
  shopIds: z.array(z.string()),
});
export type Operator = z.infer<typeof operatorSchema>;

/** Keyed by the operator's uid. */
export const operators = defineCollection('operators', operatorSchema);

/** The town may act for every shop, and a shop operator for their own. */
export function assertShopAccess(operator: Operator, shopId: string | null): void {
  if (operator.role === 'town' || (shopId !== null && operator.shopIds.includes(shopId))) return;
  throw new Refusal('shop_forbidden', `operatorId=${operator.id} cannot act for shopId=${shopId}`);
}
