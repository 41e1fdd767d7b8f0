import * as z from 'zod';

import { Refusal } from '../core/refusal';
import { contentRecordSchema } from '../database/contentRecord';
import { defineCollection } from '../database/firestore';

export const roleSchema = z
  .enum(['town', 'shop'])
  .describe('`town` may use every route; `shop` acts only for the shops in `shopIds`');
export type Role = z.infer<typeof roleSchema>;

export const operatorSchema = contentRecordSchema.extend({
  email: z.string(),
  role: roleSchema,
  shopIds: z.array(z.string()).describe('The shops of a shop operator. Empty for the town'),
});
export type Operator = z.infer<typeof operatorSchema>;

/** Keyed by the operator's uid. */
export const operators = defineCollection('operators', operatorSchema);

export const activeTownOperators = operators
  .where('role', '==', 'town')
  .where('active', '==', true);

/** The town may act for every shop, and a shop operator for their own. */
export function canAccessShop(operator: Operator, shopId: string | null): boolean {
  return operator.role === 'town' || (shopId !== null && operator.shopIds.includes(shopId));
}

export function assertShopAccess(operator: Operator, shopId: string | null): void {
  if (canAccessShop(operator, shopId)) return;
  throw new Refusal('shop_forbidden', `operatorId=${operator.id} cannot act for shopId=${shopId}`);
}
