import type { RowType } from '@contract/ledger';
import type { Locale } from '@contract/primitives';
import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute, type RawResponse } from '../admin/adminRoute';
import { firestore } from '../database/firestore';
import { ledgerRows } from '../ledger/rows';
import { settingsRef } from '../town/settings';
import { createCsvResponse, formatSchema } from './csv';
import { periodSchema, type Period } from './period';
import { filterByPeriod, sumRows, type RowQuery } from './rowQueries';

const pointsReportSchema = z.object({
  openingPoints: z.int().describe('The points in all wallets before the period'),
  issued: z.object({
    purchase_earn: z.int(),
    event_earn: z.int(),
    survey: z.int(),
    lottery_win: z.int(),
    total: z.int(),
  }),
  spent: z.object({
    payment: z.int(),
    exchange: z.int(),
    support: z.int(),
    goods: z.int(),
    total: z.int(),
  }),
  refundedPoints: z.int().describe('Returned to members by shops'),
  correctedPoints: z.int().describe('Taken back by reversals and adjustments'),
  forfeitedPoints: z.int().describe('Left in the accounts that members deleted'),
  outstandingPoints: z
    .int()
    .describe('After the period: opening + issued − spent + refunded − corrected − forfeited'),
});
type PointsReport = z.infer<typeof pointsReportSchema>;

function addTotal<Key extends string>(sums: Record<Key, number>): Record<Key | 'total', number> {
  return { ...sums, total: Object.values<number>(sums).reduce((sum, value) => sum + value) };
}

/** Each sum can cover the whole ledger, so they run one at a time. */
async function sumPoints(period: Period, transaction: Transaction): Promise<PointsReport> {
  const sumAmounts = async (query: RowQuery) =>
    Math.abs((await sumRows(query, transaction)).amount);
  const pointRows = ledgerRows.where('currency', '==', 'points');
  const periodRows = filterByPeriod(pointRows, period);
  const sumType = (type: RowType) => sumAmounts(periodRows.where('type', '==', type));
  const adjustments = periodRows.where('type', '==', 'adjustment');
  return {
    openingPoints: await sumAmounts(pointRows.where('localDate', '<', period.from)),
    issued: addTotal({
      purchase_earn: await sumType('purchase_earn'),
      event_earn: await sumType('event_earn'),
      survey: await sumType('survey'),
      lottery_win: await sumType('lottery_win'),
    }),
    spent: addTotal({
      payment: await sumType('payment'),
      exchange: await sumType('exchange'),
      support: await sumType('support'),
      goods: await sumType('goods'),
    }),
    refundedPoints: await sumType('refund'),
    correctedPoints: await sumAmounts(adjustments.where('actorType', '==', 'operator')),
    forfeitedPoints: await sumAmounts(adjustments.where('actorType', '==', 'member')),
    outstandingPoints: await sumAmounts(pointRows.where('localDate', '<=', period.to)),
  };
}

/**
 * All sums come from one snapshot, so they add up while members keep paying. An open transaction
 * expires within minutes, while Firestore serves a `readTime` for an hour.
 */
async function readPointsReport(period: Period): Promise<PointsReport> {
  // Any read tells the time on Firestore's own clock.
  const { readTime } = await settingsRef.get();
  return firestore.runTransaction((transaction) => sumPoints(period, transaction), {
    readOnly: true,
    readTime,
  });
}

/** Debits are negative, so that the lines above the last one add up to it. */
function createPointsCsv(report: PointsReport, locale: Locale): RawResponse {
  const { issued, spent } = report;
  const lines = [
    { ja: '期首残高', en: 'Opening balance', points: report.openingPoints },
    { ja: '発行：お買い物', en: 'Issued: purchases', points: issued.purchase_earn },
    { ja: '発行：イベント', en: 'Issued: events', points: issued.event_earn },
    { ja: '発行：アンケート', en: 'Issued: surveys', points: issued.survey },
    { ja: '発行：宝箱', en: 'Issued: treasure box', points: issued.lottery_win },
    { ja: '利用：支払い', en: 'Spent: payments', points: -spent.payment },
    { ja: '利用：ポイント交換', en: 'Spent: exchange', points: -spent.exchange },
    { ja: '利用：寄付', en: 'Spent: donations', points: -spent.support },
    { ja: '利用：商品交換', en: 'Spent: goods', points: -spent.goods },
    { ja: '返金', en: 'Refunded', points: report.refundedPoints },
    { ja: '訂正', en: 'Corrected', points: -report.correctedPoints },
    { ja: '退会による失効', en: 'Forfeited', points: -report.forfeitedPoints },
    { ja: '未使用残高', en: 'Outstanding', points: report.outstandingPoints },
  ];
  return createCsvResponse('points', locale, lines, [
    { ja: '項目', en: 'Item', getCell: (line) => line[locale] },
    { ja: 'ポイント', en: 'Points', getCell: (line) => line.points },
  ]);
}

export const pointsReportRoute: AdminRoute = defineAdminRoute({
  method: 'get',
  path: '/v1/reports/points',
  tag: 'Reports',
  summary: 'Get the points issued by source, spent and outstanding',
  description: "Without `from` and `to`, it covers the town's whole history.",
  roles: ['town'],
  rawContentType: 'text/csv',
  query: periodSchema.safeExtend({ format: formatSchema }),
  response: pointsReportSchema,
  async handle({ query, locale }) {
    const report = await readPointsReport(query);
    return query.format === 'csv' ? createPointsCsv(report, locale) : report;
  },
});
