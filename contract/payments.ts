import * as z from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { walletSchema, type HistoryRow } from './ledger';
import { idempotencyKeySchema, idSchema, instantSchema } from './primitives';
import { shopSchema } from './shops';
import { createDigitsSchema } from './textInput';

export const MAX_PAYMENT_POINTS = 100_000;

/** How long Home offers to reopen the complete screen of a payment. */
export const RECENT_PAYMENT_WINDOW_MS = 10 * 60_000;

export const QR_TOKEN_LENGTH = 12;
export const qrTokenSchema = createDigitsSchema(QR_TOKEN_LENGTH);

export const receiptSchema = z.object({
  transactionNumber: z.string(),
  shopName: z.string(),
  amount: z.int().positive(),
  balanceAfter: z.int().min(0),
  createdAt: instantSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

export function createReceipt(paymentRow: HistoryRow): Receipt {
  return {
    transactionNumber: paymentRow.transactionNumber,
    shopName: paymentRow.label ?? '',
    amount: -paymentRow.amount,
    balanceAfter: paymentRow.balanceAfter,
    createdAt: paymentRow.createdAt,
  };
}

export const paymentResultSchema = z.object({ receipt: receiptSchema });

export const paymentCallables = {
  getShopByQrToken: {
    request: z.object({ qrToken: qrTokenSchema }),
    response: z.object({ shop: shopSchema, wallet: walletSchema }),
  },
  createPayment: {
    request: z.object({
      shopId: idSchema,
      qrToken: qrTokenSchema,
      amount: z.int().min(1).max(MAX_PAYMENT_POINTS),
      idempotencyKey: idempotencyKeySchema,
    }),
    response: paymentResultSchema.extend({ wallet: walletSchema }),
  },
} satisfies CallableDefinitions;

export const paymentRefusals = {
  not_member_shop: {
    code: 'not-found',
    ja: '加盟店のコードではありません。',
    en: 'This code is not a member shop.',
  },
} satisfies RefusalDefinitions;
