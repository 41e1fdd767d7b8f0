import { readRecord } from '../admin/records';
import { firestore } from '../database/firestore';
import { shops, type ShopRecord } from '../shops/shops';
import { assertShopAccess, type Operator } from './operators';

/** A deactivated shop is returned too: it still has payments to refund and a month to settle. */
export async function readAccessibleShop(operator: Operator, id: string): Promise<ShopRecord> {
  assertShopAccess(operator, id);
  return readRecord(firestore, shops, id);
}
