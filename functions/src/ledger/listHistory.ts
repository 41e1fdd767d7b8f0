import { HISTORY_PAGE_SIZE } from '@contract/ledger';

import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { readQuery } from '../database/readDocuments';
import { readMemberDocuments } from '../sessions/memberAccess';
import { ledgerRows } from './rows';
import { requireWallet, wallets } from './wallets';

/** The cursor is a row's sequence, so rows added between two pages shift nothing. */
export const listHistory: Handler<'listHistory'> = async (input, { caller }) => {
  let query = ledgerRows
    .where('memberId', '==', caller.uid)
    .where('currency', '==', input.currency)
    .orderBy('sequence', 'desc');
  if (input.types) query = query.where('type', 'in', [...new Set(input.types)]);
  if (input.cursor) query = query.startAfter(input.cursor);

  const [{ wallet }, fetchedRows] = await Promise.all([
    readMemberDocuments(firestore, caller, { wallet: wallets.doc(caller.uid) }),
    readQuery(query.limit(HISTORY_PAGE_SIZE + 1)),
  ]);
  const rows = fetchedRows.slice(0, HISTORY_PAGE_SIZE);
  const lastRow = rows.at(-1);
  const nextCursor = lastRow && fetchedRows.length > rows.length ? lastRow.sequence : null;
  return { rows, nextCursor, wallet: requireWallet(wallet) };
};
