import { getLocalDate } from '@contract/japanTime';
import { historyRowSchema, TRANSACTION_NUMBER_LENGTH } from '@contract/ledger';

import { generateDigits } from '../core/random';
import { Refusal } from '../core/refusal';
import type { LedgerRow } from './rows';
import type { StoredWallet } from './wallets';

/** The part of a row that an operation decides. */
export type Entry = Pick<LedgerRow, 'currency' | 'type' | 'amount'> &
  Partial<Pick<LedgerRow, 'label' | 'shopId' | 'refId' | 'reason'>>;

type RowOrigin = Pick<LedgerRow, 'memberId' | 'memberNumber' | 'actorType' | 'actorId'>;

function getLastPayment(wallet: StoredWallet, row: LedgerRow): StoredWallet['lastPayment'] {
  if (row.type === 'payment') return historyRowSchema.parse(row);
  const isRefunded = row.type === 'refund' && row.refId === wallet.lastPayment?.transactionNumber;
  return isRefunded ? null : wallet.lastPayment;
}

/** Computes the row for `entry` and the wallet after it. Refuses to go below 0. */
export function applyEntry(
  wallet: StoredWallet,
  entry: Entry,
  origin: RowOrigin,
  now: Date,
): { row: LedgerRow; wallet: StoredWallet } {
  const { currency, amount } = entry;
  const balanceAfter = wallet[currency] + amount;
  if (!Number.isSafeInteger(balanceAfter)) throw new Error(`Invalid ledger amount=${amount}`);
  if (balanceAfter < 0) {
    const message = `amount=${-amount} exceeds ${currency}=${wallet[currency]}`;
    throw new Refusal(`insufficient_${currency}`, message);
  }

  const row: LedgerRow = {
    ...origin,
    transactionNumber: generateDigits(TRANSACTION_NUMBER_LENGTH),
    sequence: wallet.rowCount + 1,
    currency,
    type: entry.type,
    amount,
    balanceAfter,
    label: entry.label ?? null,
    shopId: entry.shopId ?? null,
    refId: entry.refId ?? null,
    reason: entry.reason ?? null,
    localDate: getLocalDate(now),
    createdAt: now.toISOString(),
  };
  return {
    row,
    wallet: {
      ...wallet,
      [currency]: balanceAfter,
      rowCount: row.sequence,
      lastPayment: getLastPayment(wallet, row),
      updatedAt: row.createdAt,
    },
  };
}
