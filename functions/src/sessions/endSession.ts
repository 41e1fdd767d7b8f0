import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { readMemberDocuments } from './memberAccess';
import { closeSession } from './sessions';

export const endSession: Handler<'endSession'> = (_input, { caller }) =>
  firestore.runTransaction(async (transaction) => {
    const { user } = await readMemberDocuments(transaction, caller, {});
    closeSession(transaction, user);
    return {};
  });
