import { itemKindSchema } from '@contract/exchange';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute } from '../admin/adminRoute';
import { createContentRoutes, type RecordChange } from '../admin/contentRoutes';
import {
  assertMediaUrl,
  idParamsSchema,
  mediaUrlSchema,
  nameSchema,
  pointsSchema,
} from '../admin/fieldSchemas';
import { readRecord, saveRecord } from '../admin/records';
import { Refusal } from '../core/refusal';
import { firestore } from '../database/firestore';
import {
  activeExchangeItems,
  exchangeItemRecordSchema,
  exchangeItems,
  MAX_ACTIVE_ITEM_COUNT,
  type ExchangeItemRecord,
} from './exchangeItems';

const stockSchema = z.int().min(0).max(1_000_000).nullable().describe('Null is unlimited');

const itemFieldsSchema = z.strictObject({
  name: nameSchema,
  description: z.string().trim().max(1_000),
  imageUrl: mediaUrlSchema.nullable(),
  pricePoints: pointsSchema,
  instructions: z
    .string()
    .trim()
    .max(500)
    .describe('Where and when to pick the item up. For a donation, a message of thanks.'),
  active: z.boolean(),
});
const { description, imageUrl, instructions, active } = itemFieldsSchema.shape;

async function validateChange(change: RecordChange<ExchangeItemRecord>): Promise<void> {
  const { context, previous, record } = change;
  if (record.imageUrl) assertMediaUrl(context, 'imageUrl', record.imageUrl);
  if (!record.active || previous?.active) return;

  // Counted outside the transaction, which would otherwise hold up the sale of every item.
  const { count } = (await activeExchangeItems.count().get()).data();
  if (count >= MAX_ACTIVE_ITEM_COUNT) {
    const values = { limit: MAX_ACTIVE_ITEM_COUNT };
    throw new Refusal('too_many_items', `activeItemCount=${count} is at the limit`, values);
  }
}

export const itemRoutes: AdminRoute[] = [
  ...createContentRoutes({
    path: '/v1/exchange-items',
    tag: 'Exchange',
    noun: 'exchange item',
    collection: exchangeItems,
    recordSchema: exchangeItemRecordSchema,
    createSchema: itemFieldsSchema.extend({
      kind: itemKindSchema,
      description: description.default(''),
      imageUrl: imageUrl.default(null),
      instructions: instructions.default(''),
      stock: stockSchema.default(null),
      active: active.default(true),
    }),
    updateSchema: itemFieldsSchema.partial(),
    beforeSave: validateChange,
  }),
  defineAdminRoute({
    method: 'put',
    path: '/v1/exchange-items/:id/stock',
    tag: 'Exchange',
    summary: 'Set the stock of one exchange item',
    description:
      'Responds with 409 unless the stock still equals `expectedStock`, so that an edit cannot ' +
      'undo a sale made since the item was read.',
    roles: ['town'],
    params: idParamsSchema,
    body: z.strictObject({ expectedStock: stockSchema, stock: stockSchema }),
    response: exchangeItemRecordSchema,
    handle: ({ params: { id }, body, ...context }) =>
      firestore.runTransaction(async (transaction) => {
        const item = await readRecord(transaction, exchangeItems, id);
        if (item.stock !== body.expectedStock) {
          const message = `expectedStock=${body.expectedStock} differs from stock=${item.stock}`;
          const values = { field: 'expectedStock', stock: String(item.stock) };
          throw new Refusal('stock_changed', message, values);
        }
        const record = { ...item, stock: body.stock, updatedAt: context.now.toISOString() };
        saveRecord(transaction, context, exchangeItems, record, { details: body });
        return record;
      }),
  }),
];
