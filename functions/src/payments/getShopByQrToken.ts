import type { Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { firestore } from '../database/firestore';
import { readQuery } from '../database/readDocuments';
import { requireWallet, wallets } from '../ledger/wallets';
import { readMemberDocuments } from '../sessions/memberAccess';
import { shops } from '../shops/shops';

export const getShopByQrToken: Handler<'getShopByQrToken'> = async ({ qrToken }, { caller }) => {
  const [{ wallet }, [shop, otherShop]] = await Promise.all([
    readMemberDocuments(firestore, caller, { wallet: wallets.doc(caller.uid) }),
    readQuery(shops.where('qrToken', '==', qrToken).limit(2)),
  ]);
  // Tokens are random, not reserved. Should two shops ever share one, neither is paid with it.
  if (!shop?.active || otherShop) {
    throw new Refusal('not_member_shop', 'qrToken does not identify one active shop');
  }
  return { shop, wallet: requireWallet(wallet) };
};
