import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { readMemberDocuments } from '../sessions/memberAccess';
import { getIdempotencyRef } from './idempotencyRecords';
import { requireWallet, wallets } from './wallets';

/** Returns the result of a request, or cancels its key so that a late arrival can never commit. */
export const resolvePendingRequest: Handler<'resolvePendingRequest'> = (input, { caller, now }) =>
  firestore.runTransaction(async (transaction) => {
    const recordRef = getIdempotencyRef(caller.uid, input.idempotencyKey);
    const documents = await readMemberDocuments(transaction, caller, {
      wallet: wallets.doc(caller.uid),
      record: recordRef,
    });
    const { record } = documents;
    const wallet = requireWallet(documents.wallet);

    if (record?.status === 'committed') {
      return { status: 'committed', result: record.result, wallet };
    }
    if (!record) {
      transaction.create(recordRef, { status: 'cancelled', createdAt: now.toISOString() });
    }
    return { status: 'cancelled', wallet };
  });
