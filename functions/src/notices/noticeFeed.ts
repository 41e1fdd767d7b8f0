import type { Transaction } from 'firebase-admin/firestore';
import * as z from 'zod';

import { defineCollection } from '../database/firestore';
import { noticeRecordSchema, publishedNotices, type NoticeRecord } from './notices';

/** The unread count covers this many notices. */
export const FEED_LENGTH = 100;

const feedEntrySchema = noticeRecordSchema.pick({
  id: true,
  senderType: true,
  shopName: true,
  title: true,
  publishedAt: true,
  releasedAt: true,
});
export type FeedEntry = z.infer<typeof feedEntrySchema>;

const feedSchema = z.object({ entries: z.array(feedEntrySchema) });
export type Feed = z.infer<typeof feedSchema>;

/** A copy of the newest published notices, so that Home reads one document and runs no query. */
export const feedRef = defineCollection('noticeFeeds', feedSchema).doc('newest');

/** The order of `listNotices`. */
function compareNewestFirst(first: FeedEntry, second: FeedEntry): number {
  if (first.publishedAt === second.publishedAt) return first.id < second.id ? 1 : -1;
  return first.publishedAt < second.publishedAt ? 1 : -1;
}

/** Rebuilds the feed with `changedNotice` as it will be saved. It reads, so it precedes any write. */
export async function updateFeed(
  transaction: Transaction,
  changedNotice: NoticeRecord,
): Promise<void> {
  const { docs } = await transaction.get(
    publishedNotices.orderBy('publishedAt', 'desc').limit(FEED_LENGTH + 1),
  );
  const otherNotices = docs.filter(({ id }) => id !== changedNotice.id).map((doc) => doc.data());
  const entries = [...otherNotices, changedNotice]
    .filter((notice) => notice.status === 'published')
    .sort(compareNewestFirst)
    .slice(0, FEED_LENGTH);
  transaction.set(feedRef, feedSchema.parse({ entries }));
}
