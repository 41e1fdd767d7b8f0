import type { Handler } from '../core/callContext';
import { firestore } from '../database/firestore';
import { readQuery } from '../database/readDocuments';
import { requireWallet, wallets } from '../ledger/wallets';
import { readMemberDocuments } from '../sessions/memberAccess';
import { activeExchangeItems, MAX_ACTIVE_ITEM_COUNT } from './exchangeItems';
import { countAwaitingPickup } from './orders';

/** The items are not cached, because every sale changes their stock. */
export const listExchangeItems: Handler<'listExchangeItems'> = async (_input, { caller }) => {
  const [{ wallet }, items, awaitingPickupCount] = await Promise.all([
    readMemberDocuments(firestore, caller, { wallet: wallets.doc(caller.uid) }),
    readQuery(activeExchangeItems.orderBy('pricePoints').limit(MAX_ACTIVE_ITEM_COUNT)),
    countAwaitingPickup(caller.uid),
  ]);
  return {
    items: [
      ...items.filter(({ stock }) => stock !== 0),
      ...items.filter(({ stock }) => stock === 0),
    ],
    awaitingPickupCount,
    wallet: requireWallet(wallet),
  };
};
