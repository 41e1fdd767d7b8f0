import * as z from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { pageCursorSchema } from './pageCursor';
import { emptySchema, idSchema, instantSchema } from './primitives';

export const NOTICE_PAGE_SIZE = 20;

export const senderTypeSchema = z.enum(['town', 'shop']);
export type SenderType = z.infer<typeof senderTypeSchema>;

export const noticeSummarySchema = z.object({
  id: z.string(),
  senderType: senderTypeSchema,
  /** The shop's name when the notice was created. Null for the town. */
  shopName: z.string().nullable(),
  title: z.string(),
  publishedAt: instantSchema,
  isRead: z.boolean(),
});
export type NoticeSummary = z.infer<typeof noticeSummarySchema>;

export const eventKindSchema = z.enum(['event', 'volunteer']);

const noticeEventSchema = z.object({
  name: z.string(),
  kind: eventKindSchema,
  startsAt: instantSchema.nullable(),
  venue: z.string(),
  rewardPoints: z.int(),
});
export type NoticeEvent = z.infer<typeof noticeEventSchema>;

const noticeSchema = noticeSummarySchema.omit({ isRead: true }).extend({
  shopId: z.string().nullable(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  event: noticeEventSchema.nullable(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticeCallables = {
  listNotices: {
    request: z.object({
      senderType: senderTypeSchema.optional(),
      /** Takes precedence over `senderType`. */
      shopId: idSchema.optional(),
      cursor: pageCursorSchema.optional(),
    }),
    response: z.object({
      notices: z.array(noticeSummarySchema),
      nextCursor: pageCursorSchema.nullable(),
      unreadNoticeCount: z.int(),
    }),
  },
  /** Returns the notice and marks it as read. */
  openNotice: {
    request: z.object({ noticeId: idSchema }),
    response: z.object({ notice: noticeSchema, unreadNoticeCount: z.int() }),
  },
  markAllNoticesRead: { request: emptySchema, response: emptySchema },
} satisfies CallableDefinitions;

export const noticeRefusals = {
  notice_not_found: {
    code: 'not-found',
    ja: 'このお知らせは掲載が終わりました。',
    en: 'This notice is no longer available.',
  },
} satisfies RefusalDefinitions;
