import type { NoticeEvent } from '@contract/notices';

import type { Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { firestore } from '../database/firestore';
import { events } from '../events/events';
import { readMemberDocuments } from '../sessions/memberAccess';
import { feedRef } from './noticeFeed';
import { addReadMark, countUnreadNotices, isNoticeRead, noticeReads } from './noticeReads';
import { notices } from './notices';

/** The event is read, not copied, so that its notice always shows the current date and reward. */
async function readActiveEvent(eventId: string | null): Promise<NoticeEvent | null> {
  const event = eventId ? (await events.doc(eventId).get()).data() : undefined;
  return event?.active ? event : null;
}

export const openNotice: Handler<'openNotice'> = async ({ noticeId }, { caller }) => {
  const marksRef = noticeReads.doc(caller.uid);
  const { notice, unreadNoticeCount } = await firestore.runTransaction(async (transaction) => {
    const refs = { notice: notices.doc(noticeId), feed: feedRef, marks: marksRef };
    const { notice, feed, marks } = await readMemberDocuments(transaction, caller, refs);
    if (notice?.status !== 'published') {
      throw new Refusal('notice_not_found', `No published notice has noticeId=${noticeId}`);
    }
    const newMarks = isNoticeRead(notice, marks) ? undefined : addReadMark(noticeId, marks);
    if (newMarks) transaction.set(marksRef, newMarks);
    return { notice, unreadNoticeCount: countUnreadNotices(feed, newMarks ?? marks) };
  });
  return { notice: { ...notice, event: await readActiveEvent(notice.eventId) }, unreadNoticeCount };
};
