import { getLocalDate } from '@contract/japanTime';
import type { Locale } from '@contract/primitives';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute, type RawResponse } from '../admin/adminRoute';
import { idParamsSchema } from '../admin/fieldSchemas';
import { readAccessibleShop } from '../operators/readAccessibleShop';
import { createCsvResponse, formatSchema } from './csv';
import { getMonthPeriod, monthSchema } from './period';
import {
  settleAllShops,
  settlementFiguresSchema,
  settleShop,
  shopSettlementSchema,
  type ShopSettlement,
} from './settlement';

const settlementRoute = {
  method: 'get',
  tag: 'Settlement',
  rawContentType: 'text/csv',
  query: z.object({ month: monthSchema, format: formatSchema }),
} as const;

const monthStatusSchema = z.object({
  month: monthSchema,
  isFinal: z.boolean().describe('True once the month has ended. Its figures then never change'),
});

function getMonthStatus(month: string, now: Date): z.infer<typeof monthStatusSchema> {
  return { month, isFinal: getLocalDate(now) > getMonthPeriod(month).to };
}

function createSettlementCsv(month: string, locale: Locale, lines: ShopSettlement[]): RawResponse {
  const { from, to } = getMonthPeriod(month);
  return createCsvResponse(`settlement-${month}`, locale, lines, [
    { ja: '開始日', en: 'From', getCell: () => from },
    { ja: '終了日', en: 'To', getCell: () => to },
    { ja: '店舗ID', en: 'Shop id', getCell: (line) => line.shopId },
    { ja: '店舗名', en: 'Shop', getCell: (line) => line.shopName },
    { ja: '住所', en: 'Address', getCell: (line) => line.shopAddress },
    { ja: '支払い', en: 'Payments', getCell: (line) => line.paymentPoints },
    { ja: '返金', en: 'Refunds', getCell: (line) => line.refundPoints },
    { ja: '付与', en: 'Points issued', getCell: (line) => line.issuedPoints },
    { ja: '付与の訂正', en: 'Corrections', getCell: (line) => line.correctionPoints },
    { ja: '店舗への精算額（円）', en: 'Yen owed to the shop', getCell: (line) => line.owedYen },
  ]);
}

export const settlementRoutes: AdminRoute[] = [
  defineAdminRoute({
    ...settlementRoute,
    path: '/v1/settlements',
    summary: 'Get the settlement of every shop for one month',
    roles: ['town'],
    response: monthStatusSchema.extend({
      totals: settlementFiguresSchema.describe('The sum of all shops'),
      records: z.array(shopSettlementSchema).describe('The shops with a transaction in the month'),
    }),
    async handle({ query: { month, format }, locale, now }) {
      const { records, totals } = await settleAllShops(month);
      if (format === 'csv') return createSettlementCsv(month, locale, records);
      return { ...getMonthStatus(month, now), totals, records };
    },
  }),
  defineAdminRoute({
    ...settlementRoute,
    path: '/v1/shops/:id/settlement',
    summary: "Get one shop's settlement for one month",
    roles: ['town', 'shop'],
    params: idParamsSchema,
    response: monthStatusSchema.extend(shopSettlementSchema.shape),
    async handle({ operator, params, query: { month, format }, locale, now }) {
      const settlement = await settleShop(await readAccessibleShop(operator, params.id), month);
      if (format === 'csv') return createSettlementCsv(month, locale, [settlement]);
      return { ...getMonthStatus(month, now), ...settlement };
    },
  }),
];
