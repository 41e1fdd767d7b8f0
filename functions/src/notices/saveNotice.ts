import { NOTICE_LINK_PREFIX } from '@contract/links';
import type { Transaction } from 'firebase-admin/firestore';

import { queuePushMessage, type PushContent } from '../push/outbox';
import { updateFeed } from './noticeFeed';
import { notices, type NoticeRecord } from './notices';

export type NoticeDraft = Omit<NoticeRecord, 'status'>;

function getStatus(notice: NoticeDraft, now: Date): NoticeRecord['status'] {
  if (!notice.active) return 'withdrawn';
  return notice.publishedAt > now.toISOString() ? 'scheduled' : 'published';
}

function createPushContent({ id, senderType, shopName, title }: NoticeRecord): PushContent {
  return {
    memberId: null,
    category: senderType === 'town' ? 'town' : 'shops',
    title: { ja: shopName ?? 'まちからのお知らせ', en: shopName ?? 'News from the town' },
    body: { ja: title, en: title },
    link: NOTICE_LINK_PREFIX + id,
  };
}

/** The only way to write a notice. It sets the status, updates the feed and queues the push once. */
export async function saveNotice(
  transaction: Transaction,
  draft: NoticeDraft,
  now: Date,
): Promise<NoticeRecord> {
  const status = getStatus(draft, now);
  const isFirstRelease = status === 'published' && draft.releasedAt === null;
  const updatedAt = now.toISOString();
  const releasedAt = isFirstRelease ? updatedAt : draft.releasedAt;
  const notice = { ...draft, status, releasedAt, updatedAt };

  await updateFeed(transaction, notice);
  transaction.set(notices.doc(notice.id), notice);
  if (isFirstRelease) queuePushMessage(transaction, createPushContent(notice), now);
  return notice;
}
