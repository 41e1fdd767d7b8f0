import type { Transaction } from 'firebase-admin/firestore';

import { ledgerRows, type LedgerRow } from '../ledger/rows';
import { sumRows } from '../reports/rowQueries';

/**
 * The part of a payment that is not refunded, or of a credit that is not corrected. A refund or
 * correction also writes the wallet, so the wallet's lock keeps this true until the commit.
 */
export async function readRemainingPoints(
  row: LedgerRow,
  transaction?: Transaction,
): Promise<number> {
  const laterRows = ledgerRows.where('refId', '==', row.transactionNumber);
  return Math.abs(row.amount + (await sumRows(laterRows, transaction)).amount);
}
