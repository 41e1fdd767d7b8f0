import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { requireWallet, wallets } from '../ledger/wallets';
import { readMemberDocuments } from '../sessions/memberAccess';
import { prizeTableRef } from './prizeTable';

export const getTreasureBox: Handler<'getTreasureBox'> = async (_input, { caller }) => {
  const { wallet, prizeTable } = await readMemberDocuments(firestore, caller, {
    wallet: wallets.doc(caller.uid),
    prizeTable: prizeTableRef,
  });
  return { prizeTable: prizeTable ?? null, wallet: requireWallet(wallet) };
};
