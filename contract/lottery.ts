import { z } from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { walletSchema } from './ledger';
import { idempotencyKeySchema } from './primitives';

/** `prizePoints` is 0 for "no prize". */
export const lotteryResultSchema = z.object({ prizePoints: z.int().min(0) });
export type LotteryResult = z.infer<typeof lotteryResultSchema>;

export const lotteryCallables = {
  openTreasureBox: {
    request: z.object({ idempotencyKey: idempotencyKeySchema }),
    response: lotteryResultSchema.extend({ wallet: walletSchema }),
  },
} satisfies CallableDefinitions;

export const lotteryRefusals = {} satisfies RefusalDefinitions;
