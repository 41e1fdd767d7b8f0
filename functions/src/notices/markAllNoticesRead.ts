import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { readMemberDocuments } from '../sessions/memberAccess';
import { noticeReads } from './noticeReads';

export const markAllNoticesRead: Handler<'markAllNoticesRead'> = (_input, { caller, now }) =>
  firestore.runTransaction(async (transaction) => {
    await readMemberDocuments(transaction, caller, {});
    transaction.set(noticeReads.doc(caller.uid), { allReadAt: now.toISOString(), noticeIds: [] });
    return {};
  });
