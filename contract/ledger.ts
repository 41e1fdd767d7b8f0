import * as z from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { idempotencyKeySchema, instantSchema, localDateSchema } from './primitives';
import { createDigitsSchema } from './textInput';

export const walletSchema = z.object({ points: z.int().min(0), keys: z.int().min(0) });
export type Wallet = z.infer<typeof walletSchema>;

export const currencySchema = walletSchema.keyof();
export type Currency = z.infer<typeof currencySchema>;

const POINT_ROW_TYPES = [
  'purchase_earn',
  'event_earn',
  'survey',
  'lottery_win',
  'payment',
  'exchange',
  'support',
  'goods',
  'refund',
] as const;
const KEY_ROW_TYPES = ['video', 'health', 'town', 'lottery_spend'] as const;

/** An `adjustment` can be in either currency. */
export const rowTypeSchema = z.enum([...POINT_ROW_TYPES, ...KEY_ROW_TYPES, 'adjustment']);
export type RowType = z.infer<typeof rowTypeSchema>;

export const TRANSACTION_NUMBER_LENGTH = 12;
export const transactionNumberSchema = createDigitsSchema(TRANSACTION_NUMBER_LENGTH);

/** The part of a ledger row that its member sees. */
export const historyRowSchema = z.object({
  transactionNumber: z.string(),
  currency: currencySchema,
  type: rowTypeSchema,
  /** Negative for a debit. */
  amount: z.int(),
  balanceAfter: z.int().min(0),
  /** The name of the shop, event, spot, survey, sponsor or item when the row was written. */
  label: z.string().nullable(),
  localDate: localDateSchema,
  createdAt: instantSchema,
});
export type HistoryRow = z.infer<typeof historyRowSchema>;

export const HISTORY_PAGE_SIZE = 30;

export const ledgerCallables = {
  listHistory: {
    request: z.object({
      currency: currencySchema.default('points'),
      types: z.array(rowTypeSchema).min(1).max(rowTypeSchema.options.length).optional(),
      cursor: z.int().positive().optional(),
    }),
    response: z.object({
      rows: z.array(historyRowSchema),
      nextCursor: z.int().nullable(),
      wallet: walletSchema,
    }),
  },
  resolvePendingRequest: {
    request: z.object({ idempotencyKey: idempotencyKeySchema }),
    response: z.discriminatedUnion('status', [
      z.object({
        status: z.literal('committed'),
        /** The response of the original request, without its `wallet`. */
        result: z.record(z.string(), z.unknown()),
        wallet: walletSchema,
      }),
      z.object({ status: z.literal('cancelled'), wallet: walletSchema }),
    ]),
  },
} satisfies CallableDefinitions;

export const ledgerRefusals = {
  insufficient_points: {
    code: 'failed-precondition',
    ja: 'ポイントが足りません。',
    en: 'Not enough points.',
  },
  insufficient_keys: {
    code: 'failed-precondition',
    ja: 'カギが足りません。',
    en: 'Not enough keys.',
  },
  idempotency_key_reused: {
    code: 'already-exists',
    ja: 'この操作は別の内容で受付済みです。はじめからやり直してください。',
    en: 'This request was already received with different details. Please start again.',
  },
  request_cancelled: {
    code: 'aborted',
    ja: 'この操作は取り消されました。残高は変わっていません。',
    en: 'This request was cancelled. Your balance is unchanged.',
  },
} satisfies RefusalDefinitions;
