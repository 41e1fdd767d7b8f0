import * as z from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { walletSchema } from './ledger';
import { pageCursorSchema } from './pageCursor';
import { emptySchema, idempotencyKeySchema, idSchema, instantSchema } from './primitives';

export const ORDER_PAGE_SIZE = 20;

/** `support` is a donation. The other kinds are picked up. */
export const itemKindSchema = z.enum(['goods', 'exchange', 'support']);
export type ItemKind = z.infer<typeof itemKindSchema>;

export const exchangeItemSchema = z.object({
  id: z.string(),
  kind: itemKindSchema,
  name: z.string(),
  description: z.string(),
  imageUrl: z.string().nullable(),
  pricePoints: z.int(),
  /** Null is unlimited. */
  stock: z.int().min(0).nullable(),
  /** Where and when to pick the item up. For a donation, the town's message of thanks. */
  instructions: z.string(),
});
export type ExchangeItem = z.infer<typeof exchangeItemSchema>;

export const orderStatusSchema = z.enum(['awaiting_pickup', 'handed_over', 'donated']);

/** The item's fields are copies from the time of the order. */
export const orderSchema = z.object({
  /** The transaction number of the order's ledger row. */
  id: z.string(),
  kind: itemKindSchema,
  itemName: z.string(),
  imageUrl: z.string().nullable(),
  instructions: z.string(),
  pricePoints: z.int(),
  status: orderStatusSchema,
  /** Null for a donation. */
  pickupCode: z.string().nullable(),
  handedOverAt: instantSchema.nullable(),
  createdAt: instantSchema,
});
export type Order = z.infer<typeof orderSchema>;

export const exchangeResultSchema = z.object({ order: orderSchema });

export const exchangeCallables = {
  listExchangeItems: {
    request: emptySchema,
    response: z.object({
      items: z.array(exchangeItemSchema),
      awaitingPickupCount: z.int(),
      wallet: walletSchema,
    }),
  },
  createExchange: {
    request: z.object({
      itemId: idSchema,
      /** The price that the member saw. */
      pricePoints: z.int().positive(),
      idempotencyKey: idempotencyKeySchema,
    }),
    response: exchangeResultSchema.extend({ wallet: walletSchema }),
  },
  listOrders: {
    request: z.object({ cursor: pageCursorSchema.optional() }),
    response: z.object({ orders: z.array(orderSchema), nextCursor: pageCursorSchema.nullable() }),
  },
  getOrder: { request: z.object({ orderId: idSchema }), response: exchangeResultSchema },
} satisfies CallableDefinitions;

export const exchangeRefusals = {
  item_unavailable: {
    code: 'not-found',
    ja: 'この品は受付を終了しました。',
    en: 'This item is no longer available.',
  },
  item_sold_out: { code: 'failed-precondition', ja: '品切れです。', en: 'Sold out.' },
  price_changed: {
    code: 'aborted',
    ja: '必要なポイントが %{pricePoints} P に変わりました。確かめてから、もう一度お試しください。',
    en: 'The price has changed to %{pricePoints} P. Please check it and try again.',
  },
  order_not_found: {
    code: 'not-found',
    ja: 'この交換の記録は見つかりません。',
    en: 'This order was not found.',
  },
} satisfies RefusalDefinitions;
