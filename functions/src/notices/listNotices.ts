import { NOTICE_PAGE_SIZE } from '@contract/notices';

import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { readNewestPage } from '../database/readNewestPage';
import { readMemberDocuments } from '../sessions/memberAccess';
import { feedRef } from './noticeFeed';
import { countUnreadNotices, createNoticeSummary, noticeReads } from './noticeReads';
import { publishedNotices } from './notices';

export const listNotices: Handler<'listNotices'> = async (input, { caller }) => {
  let query = publishedNotices;
  if (input.shopId) query = query.where('shopId', '==', input.shopId);
  else if (input.senderType) query = query.where('senderType', '==', input.senderType);

  const [{ feed, marks }, { records, nextCursor }] = await Promise.all([
    readMemberDocuments(firestore, caller, { feed: feedRef, marks: noticeReads.doc(caller.uid) }),
    readNewestPage(query, 'publishedAt', NOTICE_PAGE_SIZE, input.cursor),
  ]);
  return {
    notices: records.map((notice) => createNoticeSummary(notice, marks)),
    nextCursor,
    unreadNoticeCount: countUnreadNotices(feed, marks),
  };
};
