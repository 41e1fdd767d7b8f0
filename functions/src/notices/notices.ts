import { senderTypeSchema } from '@contract/notices';
import { instantSchema } from '@contract/primitives';
import * as z from 'zod';

import { contentRecordSchema } from '../database/contentRecord';
import { defineCollection } from '../database/firestore';

export const noticeRecordSchema = contentRecordSchema.extend({
  senderType: senderTypeSchema,
  shopId: z.string().nullable(),
  shopName: z.string().nullable(),
  eventId: z.string().nullable(),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  publishedAt: instantSchema,
  /** Members see only `published`. */
  status: z.enum(['scheduled', 'published', 'withdrawn']),
  /** When the status first became `published`, which is when its one push message was queued. */
  releasedAt: instantSchema.nullable(),
});
export type NoticeRecord = z.infer<typeof noticeRecordSchema>;

export const notices = defineCollection('notices', noticeRecordSchema);

export const publishedNotices = notices.where('status', '==', 'published');
