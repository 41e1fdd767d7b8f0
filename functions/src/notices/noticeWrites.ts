import type { Transaction } from 'firebase-admin/firestore';

import type { AdminContext } from '../admin/adminRoute';
import { writeAuditEntry } from '../admin/auditLog';
import { assertMediaUrl } from '../admin/fieldSchemas';
import { createRecordFields, readActiveRecord, readRecord } from '../admin/records';
import { firestore } from '../database/firestore';
import { assertShopAccess } from '../operators/operators';
import { shops } from '../shops/shops';
import { notices, type NoticeRecord } from './notices';
import { saveNotice, type NoticeDraft } from './saveNotice';

type NewNotice = Pick<NoticeRecord, 'shopId' | 'eventId' | 'title' | 'body' | 'imageUrl'> & {
  publishedAt?: string;
};

type NoticeChanges = Partial<
  Pick<NoticeRecord, 'title' | 'body' | 'imageUrl' | 'publishedAt' | 'active'>
>;

async function saveAuditedNotice(
  transaction: Transaction,
  context: AdminContext,
  draft: NoticeDraft,
  details: NewNotice | NoticeChanges,
): Promise<NoticeRecord> {
  if (draft.imageUrl) assertMediaUrl(context, 'imageUrl', draft.imageUrl);
  const notice = await saveNotice(transaction, draft, context.now);
  writeAuditEntry(transaction, context, { targetId: notice.id, details });
  return notice;
}

export function createNotice(context: AdminContext, fields: NewNotice): Promise<NoticeRecord> {
  const { shopId } = fields;
  assertShopAccess(context.operator, shopId);
  return firestore.runTransaction(async (transaction) => {
    const shop = shopId ? await readActiveRecord(transaction, shops, shopId, 'shopId') : null;
    const draft: NoticeDraft = {
      ...createRecordFields(context.now),
      ...fields,
      senderType: shop ? 'shop' : 'town',
      shopName: shop?.name ?? null,
      publishedAt: fields.publishedAt ?? context.now.toISOString(),
      releasedAt: null,
    };
    return saveAuditedNotice(transaction, context, draft, fields);
  });
}

export function updateNotice(
  context: AdminContext,
  id: string,
  changes: NoticeChanges,
): Promise<NoticeRecord> {
  return firestore.runTransaction(async (transaction) => {
    const notice = await readRecord(transaction, notices, id);
    assertShopAccess(context.operator, notice.shopId);
    return saveAuditedNotice(transaction, context, { ...notice, ...changes }, changes);
  });
}
