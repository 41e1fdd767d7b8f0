import * as z from 'zod';

import type { CallableDefinitions } from './definitions';
import { walletSchema } from './ledger';
import { noticeSummarySchema } from './notices';
import { receiptSchema } from './payments';
import { emptySchema, instantSchema } from './primitives';
import { townSchema } from './town';

export const homeCallables = {
  getHome: {
    request: emptySchema,
    response: z.object({
      wallet: walletSchema,
      memberNumber: z.string(),
      email: z.string(),
      smsTwoStep: z.boolean(),
      town: townSchema,
      /** The highest count reported today, Japan time. */
      steps: z.int(),
      isHealthQuestEnabled: z.boolean(),
      notices: z.array(noticeSummarySchema),
      unreadNoticeCount: z.int(),
      /** The latest payment, while it is within `RECENT_PAYMENT_WINDOW_MS` and not refunded. */
      recentPayment: receiptSchema.nullable(),
      /** Lets the app show the correct time on a phone whose clock is wrong. */
      serverTime: instantSchema,
    }),
  },
} satisfies CallableDefinitions;
