import * as z from 'zod';

import { ledgerRows, ledgerRowSchema } from '../ledger/rows';
import { shopRecordSchema, shops, type ShopRecord } from '../shops/shops';
import { getMonthPeriod } from './period';
import { filterByPeriod, type RowQuery } from './rowQueries';
import { scanQuery } from './scanQuery';

export const settlementFiguresSchema = z.object({
  paymentPoints: z.int().describe('Points that members paid to the shop'),
  refundPoints: z.int().describe('Points that the shop refunded in this month'),
  issuedPoints: z.int().describe('Purchase points that the shop issued'),
  correctionPoints: z.int().describe('Purchase points that were taken back in this month'),
  owedYen: z
    .int()
    .describe(
      'Payments − refunds − issued points + corrections. The town owes a positive figure to the ' +
        'shop, and the shop owes a negative one to the town',
    ),
});
type SettlementFigures = z.infer<typeof settlementFiguresSchema>;

export const shopSettlementSchema = z.object({
  shopId: z.string(),
  shopName: z.string().describe("The shop's current name"),
  shopAddress: z.string(),
  ...settlementFiguresSchema.shape,
});
export type ShopSettlement = z.infer<typeof shopSettlementSchema>;

const FIGURE_BY_ROW_TYPE = {
  payment: 'paymentPoints',
  refund: 'refundPoints',
  purchase_earn: 'issuedPoints',
  adjustment: 'correctionPoints',
} as const;

const settledRowSchema = ledgerRowSchema
  .pick({ shopId: true, amount: true, localDate: true })
  .extend({ type: z.enum(['payment', 'refund', 'purchase_earn', 'adjustment']) });

const settledShopSchema = shopRecordSchema.pick({ id: true, name: true, address: true });

function createFigures(): SettlementFigures {
  return { paymentPoints: 0, refundPoints: 0, issuedPoints: 0, correctionPoints: 0, owedYen: 0 };
}

/** A row counts in the month in which it was written, so a past month never changes. */
async function sumMonth(
  query: RowQuery,
  month: string,
): Promise<{ byShopId: Map<string, SettlementFigures>; totals: SettlementFigures }> {
  const monthRows = filterByPeriod(query, getMonthPeriod(month));
  const settledRows = monthRows.where('type', 'in', settledRowSchema.shape.type.options);
  const byShopId = new Map<string, SettlementFigures>();
  const totals = createFigures();
  for await (const { shopId, type, amount } of scanQuery(settledRows, settledRowSchema)) {
    // An adjustment of anything but purchase points has no shop.
    if (shopId === null) continue;
    const shopFigures = byShopId.get(shopId) ?? createFigures();
    byShopId.set(shopId, shopFigures);
    for (const figures of [shopFigures, totals]) {
      figures[FIGURE_BY_ROW_TYPE[type]] += Math.abs(amount);
      // What leaves a member's wallet is owed to the shop, at 1 yen a point, and the reverse.
      figures.owedYen -= amount;
    }
  }
  return { byShopId, totals };
}

function toShopSettlement(
  shop: z.infer<typeof settledShopSchema>,
  figures: SettlementFigures,
): ShopSettlement {
  return { shopId: shop.id, shopName: shop.name, shopAddress: shop.address, ...figures };
}

export async function settleShop(shop: ShopRecord, month: string): Promise<ShopSettlement> {
  const { totals } = await sumMonth(ledgerRows.where('shopId', '==', shop.id), month);
  return toShopSettlement(shop, totals);
}

/** Lists only the shops that have a row in the month, by name. */
export async function settleAllShops(
  month: string,
): Promise<{ records: ShopSettlement[]; totals: SettlementFigures }> {
  const { byShopId, totals } = await sumMonth(ledgerRows, month);
  const records: ShopSettlement[] = [];
  for await (const shop of scanQuery(shops.orderBy('name'), settledShopSchema)) {
    const figures = byShopId.get(shop.id);
    if (figures) records.push(toShopSettlement(shop, figures));
  }
  return { records, totals };
}
