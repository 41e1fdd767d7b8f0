import type { CollectionReference } from 'firebase-admin/firestore';

import { auth, firestore } from '../database/firestore';
import { orders } from '../exchange/orders';
import { noticeReads } from '../notices/noticeReads';
import { notificationSettings } from '../push/notificationSettings';
import { pushOutbox } from '../push/outbox';
import { advertPlaybacks } from '../quests/advertPlaybacks';
import { questDays } from '../quests/questDays';
import { findAuthUser } from '../sessions/passwordSignIn';
import { smsChallenges } from '../sms/smsChallenges';
import { smsAccountQuotas } from '../sms/smsQuotas';
import { surveyAnswers } from '../surveys/surveyAnswers';

const PAGE_SIZE = 400;

const COLLECTIONS_KEYED_BY_UID: CollectionReference[] = [
  advertPlaybacks,
  noticeReads,
  notificationSettings,
  smsAccountQuotas,
];

const COLLECTIONS_WITH_MEMBER_ID: CollectionReference[] = [
  orders,
  pushOutbox,
  questDays,
  smsChallenges,
  surveyAnswers,
];

async function deleteMemberDocuments(
  collection: CollectionReference,
  memberId: string,
): Promise<void> {
  const pageQuery = collection.where('memberId', '==', memberId).select().limit(PAGE_SIZE);
  let deletedCount = PAGE_SIZE;
  // Ends, because nothing adds documents for a tombstone.
  while (deletedCount === PAGE_SIZE) {
    const page = await pageQuery.get();
    const batch = firestore.batch();
    for (const document of page.docs) batch.delete(document.ref);
    if (!page.empty) await batch.commit();
    deletedCount = page.size;
  }
}

/**
 * Deletes a closed account's documents, and is safe to repeat. The ledger's records stay: they hold
 * no personal data. The Auth user goes last, so that the member can resume after a crash.
 */
export async function eraseMemberData(memberId: string): Promise<void> {
  await Promise.all([
    ...COLLECTIONS_KEYED_BY_UID.map((collection) => collection.doc(memberId).delete()),
    ...COLLECTIONS_WITH_MEMBER_ID.map((collection) => deleteMemberDocuments(collection, memberId)),
  ]);
  if (await findAuthUser(memberId)) await auth.deleteUser(memberId);
}
