import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { countAwaitingPickup } from '../exchange/orders';
import { requireWallet, wallets } from '../ledger/wallets';
import { readMemberDocuments } from '../sessions/memberAccess';
import { getLastDigits } from '../sms/phoneNumbers';

export const getAccount: Handler<'getAccount'> = async (_input, { caller }) => {
  const [{ user, wallet }, openOrderCount] = await Promise.all([
    readMemberDocuments(firestore, caller, { wallet: wallets.doc(caller.uid) }),
    countAwaitingPickup(caller.uid),
  ]);
  return {
    email: user.email,
    memberNumber: user.memberNumber,
    createdAt: user.createdAt,
    phoneLastDigits: user.phoneE164 && getLastDigits(user.phoneE164),
    wallet: requireWallet(wallet),
    openOrderCount,
  };
};
