import * as z from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { walletSchema } from './ledger';
import { emptySchema, idempotencyKeySchema, idSchema } from './primitives';

/** `points` is 0 for "no prize". Its probability is `weight` over the table's total weight. */
export const prizeSchema = z.object({ id: z.string(), points: z.int(), weight: z.int() });
export type Prize = z.infer<typeof prizeSchema>;

/** `prizes` is sorted by points, highest first. Every change of the table gives it a new `id`. */
export const prizeTableSchema = z.object({ id: z.string(), prizes: z.array(prizeSchema) });
export type PrizeTable = z.infer<typeof prizeTableSchema>;

export function getTotalWeight(prizes: Prize[]): number {
  return prizes.reduce((total, prize) => total + prize.weight, 0);
}

/** `prizePoints` is 0 for "no prize". */
export const lotteryResultSchema = z.object({ prizePoints: z.int().min(0) });
export type LotteryResult = z.infer<typeof lotteryResultSchema>;

export const lotteryCallables = {
  getTreasureBox: {
    request: emptySchema,
    response: z.object({ prizeTable: prizeTableSchema.nullable(), wallet: walletSchema }),
  },
  openTreasureBox: {
    request: z.object({
      /** The table whose odds the member saw. The request is refused if it has been replaced. */
      prizeTableId: idSchema.optional(),
      idempotencyKey: idempotencyKeySchema,
    }),
    response: lotteryResultSchema.extend({ wallet: walletSchema }),
  },
} satisfies CallableDefinitions;

export const lotteryRefusals = {
  no_prize_table: {
    code: 'failed-precondition',
    ja: '宝箱は、ただいま準備中です。',
    en: 'The treasure box is being prepared.',
  },
  odds_changed: {
    code: 'failed-precondition',
    ja: '当たる確率が変わりました。新しい確率を確かめてから開けてください。',
    en: 'The odds have changed. Please check the new odds before you open the box.',
  },
} satisfies RefusalDefinitions;
