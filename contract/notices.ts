import { z } from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { instantSchema } from './primitives';

export const noticeSummarySchema = z.object({
  id: z.string(),
  senderType: z.enum(['town', 'shop']),
  title: z.string(),
  publishedAt: instantSchema,
  isRead: z.boolean(),
});
export type NoticeSummary = z.infer<typeof noticeSummarySchema>;

export const noticeCallables = {} satisfies CallableDefinitions;

export const noticeRefusals = {} satisfies RefusalDefinitions;
