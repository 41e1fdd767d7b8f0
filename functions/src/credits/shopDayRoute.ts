import { getLocalDate } from '@contract/japanTime';
import type { RowType } from '@contract/ledger';
import { localDateSchema } from '@contract/primitives';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { idParamsSchema } from '../admin/fieldSchemas';
import { pageQuerySchema, readPage } from '../admin/paging';
import { ledgerRows } from '../ledger/rows';
import { readAccessibleShop } from '../operators/readAccessibleShop';
import { sumRows } from '../reports/rowQueries';
import { operatorRowSchema, readAccessibleRow, toOperatorRow } from './operatorRow';

type ShopDayDefinition<Totals> = Pick<AdminRoute, 'path' | 'tag' | 'summary'> & {
  type: RowType;
  /** The type of the rows that undo a row of `type`. */
  offsetType: RowType;
  totalsSchema: z.ZodType<Totals>;
  /** Both sums are positive, whichever way their rows moved the points. */
  toTotals(rowCount: number, points: number, offsetPoints: number): Totals;
};

/** A route that lists one day of a shop's rows, newest first, with the totals of the whole day. */
export function createShopDayRoute<Totals>(definition: ShopDayDefinition<Totals>): AdminRoute {
  const { type, offsetType, totalsSchema, toTotals, ...route } = definition;
  const types = [type, offsetType];
  return defineAdminRoute({
    ...route,
    method: 'get',
    roles: ['town', 'shop'],
    params: idParamsSchema,
    query: pageQuerySchema.extend({
      date: localDateSchema.optional().describe('A day in Japan time. The default is today'),
    }),
    response: z.object({
      date: localDateSchema,
      totals: totalsSchema.describe('The totals of the whole day, not of this page'),
      records: z.array(operatorRowSchema).describe('Newest first'),
      nextCursor: z.string().nullable(),
    }),
    async handle({ operator, params, query, now }) {
      const shop = await readAccessibleShop(operator, params.id);
      // readPage alone would reveal whether a cursor is another shop's transaction number.
      if (query.cursor) await readAccessibleRow(operator, query.cursor, types, 'cursor');

      const date = query.date ?? getLocalDate(now);
      const dayRows = ledgerRows.where('shopId', '==', shop.id).where('localDate', '==', date);
      const [page, sum, offsetSum] = await Promise.all([
        readPage(
          ledgerRows,
          dayRows.where('type', 'in', types).orderBy('createdAt', 'desc'),
          query,
        ),
        sumRows(dayRows.where('type', '==', type)),
        sumRows(dayRows.where('type', '==', offsetType)),
      ]);
      return {
        date,
        totals: toTotals(sum.rowCount, Math.abs(sum.amount), Math.abs(offsetSum.amount)),
        records: page.records.map(toOperatorRow),
        nextCursor: page.nextCursor,
      };
    },
  });
}
