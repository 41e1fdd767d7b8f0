import { toJapanTime } from '@contract/japanTime';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { exchangeItemRecordSchema, exchangeItems } from '../exchange/exchangeItems';
import { orderRecordSchema, orders } from '../exchange/orders';
import { ledgerRows, ledgerRowSchema } from '../ledger/rows';
import { createCsvResponse, formatSchema, groupDigits } from './csv';
import { periodSchema, type Period } from './period';
import { filterByPeriod } from './rowQueries';
import { scanQuery } from './scanQuery';

const donationSumSchema = z.object({
  itemId: z.string(),
  itemName: z.string(),
  donationCount: z.int(),
  points: z.int(),
});
type DonationSum = z.infer<typeof donationSumSchema>;

const openOrderSumSchema = z.object({
  itemId: z.string(),
  itemName: z.string(),
  orderCount: z.int(),
  oldestCreatedAt: z.string().describe('When the longest-waiting order was made'),
});
type OpenOrderSum = z.infer<typeof openOrderSumSchema>;

const openOrderSchema = orderRecordSchema.pick({
  id: true,
  itemId: true,
  itemName: true,
  pricePoints: true,
  memberNumber: true,
  createdAt: true,
});

async function sumDonations(period: Period): Promise<DonationSum[]> {
  const sumsByItemId = new Map<string | null, DonationSum>();
  const items = exchangeItems.where('kind', '==', 'support');
  const itemSchema = exchangeItemRecordSchema.pick({ id: true, name: true });
  for await (const { id, name } of scanQuery(items, itemSchema)) {
    sumsByItemId.set(id, { itemId: id, itemName: name, donationCount: 0, points: 0 });
  }

  const rows = filterByPeriod(ledgerRows.where('type', '==', 'support'), period);
  const rowSchema = ledgerRowSchema.pick({ refId: true, amount: true, localDate: true });
  for await (const { refId, amount } of scanQuery(rows, rowSchema)) {
    // Only an item that was created during the scan is missing.
    const sum = sumsByItemId.get(refId);
    if (!sum) continue;
    sum.donationCount += 1;
    sum.points -= amount;
  }
  return [...sumsByItemId.values()].sort((first, second) => second.points - first.points);
}

function scanOpenOrders(): AsyncGenerator<z.infer<typeof openOrderSchema>> {
  const openOrders = orders.where('status', '==', 'awaiting_pickup').orderBy('createdAt');
  return scanQuery(openOrders, openOrderSchema);
}

async function sumOpenOrders(): Promise<OpenOrderSum[]> {
  const sumsByItemId = new Map<string, OpenOrderSum>();
  for await (const { itemId, itemName, createdAt } of scanOpenOrders()) {
    const { orderCount = 0, oldestCreatedAt = createdAt } = sumsByItemId.get(itemId) ?? {};
    sumsByItemId.set(itemId, { itemId, itemName, orderCount: orderCount + 1, oldestCreatedAt });
  }
  return [...sumsByItemId.values()];
}

export const exchangeReportRoutes: AdminRoute[] = [
  defineAdminRoute({
    method: 'get',
    path: '/v1/reports/donations',
    tag: 'Reports',
    summary: 'Get the donations per item',
    description: "Without `from` and `to`, it covers the town's whole history.",
    roles: ['town'],
    rawContentType: 'text/csv',
    query: periodSchema.safeExtend({ format: formatSchema }),
    response: z.object({ records: z.array(donationSumSchema).describe('Most points first') }),
    async handle({ query, locale }) {
      const records = await sumDonations(query);
      if (query.format === 'json') return { records };
      return createCsvResponse('donations', locale, records, [
        { ja: '寄付先ID', en: 'Item id', getCell: (sum) => sum.itemId },
        { ja: '寄付先', en: 'Item', getCell: (sum) => sum.itemName },
        { ja: '件数', en: 'Donations', getCell: (sum) => sum.donationCount },
        { ja: 'ポイント', en: 'Points', getCell: (sum) => sum.points },
      ]);
    },
  }),
  defineAdminRoute({
    method: 'get',
    path: '/v1/reports/open-orders',
    tag: 'Reports',
    summary: 'Get the orders that await pickup',
    description: 'JSON counts them per item. CSV lists every order, oldest first.',
    roles: ['town'],
    rawContentType: 'text/csv',
    query: z.object({ format: formatSchema }),
    response: z.object({ records: z.array(openOrderSumSchema) }),
    async handle({ query, locale }) {
      if (query.format === 'json') return { records: await sumOpenOrders() };
      return createCsvResponse('open-orders', locale, scanOpenOrders(), [
        { ja: '受取番号', en: 'Pickup code', getCell: (order) => groupDigits(order.id) },
        { ja: '品名', en: 'Item', getCell: (order) => order.itemName },
        { ja: 'ポイント', en: 'Points', getCell: (order) => order.pricePoints },
        { ja: '会員番号', en: 'Member number', getCell: (order) => order.memberNumber },
        {
          ja: '申込日時',
          en: 'Ordered (Japan time)',
          getCell: (order) => toJapanTime(order.createdAt).format('YYYY-MM-DD HH:mm'),
        },
      ]);
    },
  }),
];
