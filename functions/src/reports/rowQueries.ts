import { AggregateField, type Query, type Transaction } from 'firebase-admin/firestore';

import type { LedgerRow } from '../ledger/rows';
import type { Period } from './period';

export type RowQuery = Query<LedgerRow, LedgerRow>;

export type RowSum = { rowCount: number; amount: number };

/** Firestore adds up its index entries, so no row is transferred. */
export async function sumRows(query: RowQuery, transaction?: Transaction): Promise<RowSum> {
  const aggregate = query.aggregate({
    rowCount: AggregateField.count(),
    amount: AggregateField.sum('amount'),
  });
  return (await (transaction ? transaction.get(aggregate) : aggregate.get())).data();
}

export function filterByPeriod(query: RowQuery, { from, to }: Period): RowQuery {
  return query.where('localDate', '>=', from).where('localDate', '<=', to);
}
