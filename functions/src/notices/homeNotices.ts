import type { NoticeSummary } from '@contract/notices';

import { firestore } from '../database/firestore';
import { readDocuments } from '../database/readDocuments';
import { feedRef } from './noticeFeed';
import { countUnreadNotices, createNoticeSummary, noticeReads } from './noticeReads';

const HOME_NOTICE_COUNT = 3;

type HomeNotices = { notices: NoticeSummary[]; unreadNoticeCount: number };

/** The caller checks the session before it returns the result. */
export async function readHomeNotices(memberId: string): Promise<HomeNotices> {
  const { feed, marks } = await readDocuments(firestore, {
    feed: feedRef,
    marks: noticeReads.doc(memberId),
  });
  const newestEntries = feed?.entries.slice(0, HOME_NOTICE_COUNT) ?? [];
  return {
    notices: newestEntries.map((entry) => createNoticeSummary(entry, marks)),
    unreadNoticeCount: countUnreadNotices(feed, marks),
  };
}
