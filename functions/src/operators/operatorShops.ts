import { readRecord } from '../admin/records';
import { Refusal } from '../core/refusal';
import { firestore } from '../database/firestore';
import { shops, type ShopRecord } from '../shops/shops';
import type { Operator } from './operators';

export function readOperatorShops(shopIds: string[]): Promise<ShopRecord[]> {
  return Promise.all(shopIds.map((id) => readRecord(firestore, shops, id, 'shopIds')));
}

/** A shop operator has at least one shop, a town operator has none, and every shop exists. */
export async function assertOperatorShops({
  role,
  shopIds,
}: Pick<Operator, 'role' | 'shopIds'>): Promise<void> {
  const hasShops = shopIds.length > 0;
  if (hasShops !== (role === 'shop')) {
    const message = `role=${role} cannot have shopCount=${shopIds.length}`;
    throw new Refusal('operator_shops_mismatch', message, { field: 'shopIds' });
  }
  await readOperatorShops(shopIds);
}
