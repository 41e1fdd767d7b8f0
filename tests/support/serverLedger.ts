import { readQuery } from '@functions/database/readDocuments';
import { ledgerRows } from '@functions/ledger/rows';
import { wallets } from '@functions/ledger/wallets';

/** The member's stored rows, oldest first. */
export async function readRows(member) {
  const query = ledgerRows.where('memberId', '==', member.uid).orderBy('sequence', 'desc');
  return (await readQuery(query)).reverse();
}

export async function readRowAmounts(member) {
  return (await readRows(member)).map((row) => row.amount);
}

export async function readWallet(member) {
  const { points, keys } = (await wallets.doc(member.uid).get()).data();
  return { points, keys };
}
