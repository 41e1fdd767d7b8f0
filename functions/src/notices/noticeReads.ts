import type { NoticeSummary } from '@contract/notices';
import { instantSchema } from '@contract/primitives';
import * as z from 'zod';

import { defineCollection } from '../database/firestore';
import type { Feed, FeedEntry } from './noticeFeed';

const MAX_READ_MARK_COUNT = 1_000;

const readMarksSchema = z.object({
  /** Every notice released up to this instant is read. */
  allReadAt: instantSchema.nullable(),
  /** The other notices that are read, the most recently opened last. */
  noticeIds: z.array(z.string()),
});
type ReadMarks = z.infer<typeof readMarksSchema>;

const NO_READ_MARKS: ReadMarks = { allReadAt: null, noticeIds: [] };

/** Keyed by the member's uid. */
export const noticeReads = defineCollection('noticeReads', readMarksSchema);

export function isNoticeRead({ id, releasedAt }: FeedEntry, marks = NO_READ_MARKS): boolean {
  if (marks.allReadAt && releasedAt && releasedAt <= marks.allReadAt) return true;
  return marks.noticeIds.includes(id);
}

export function addReadMark(noticeId: string, marks = NO_READ_MARKS): ReadMarks {
  return { ...marks, noticeIds: [...marks.noticeIds, noticeId].slice(-MAX_READ_MARK_COUNT) };
}

export function createNoticeSummary(notice: FeedEntry, marks?: ReadMarks): NoticeSummary {
  return { ...notice, isRead: isNoticeRead(notice, marks) };
}

export function countUnreadNotices(feed?: Feed, marks?: ReadMarks): number {
  return feed?.entries.filter((entry) => !isNoticeRead(entry, marks)).length ?? 0;
}
