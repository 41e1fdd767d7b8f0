import type { CallableInput } from '@contract/callables';
import { exchangeResultSchema } from '@contract/exchange';

import type { Handler } from '../core/callContext';
import { Refusal } from '../core/refusal';
import { runLedgerOperation } from '../ledger/ledger';
import type { LedgerRow } from '../ledger/rows';
import { exchangeItems, type ExchangeItemRecord } from './exchangeItems';
import { orders, type OrderRecord } from './orders';

function requireAvailableItem(
  item: ExchangeItemRecord | undefined,
  { itemId, pricePoints }: CallableInput<'createExchange'>,
): ExchangeItemRecord {
  if (!item?.active) throw new Refusal('item_unavailable', `No active item has itemId=${itemId}`);
  if (item.stock === 0) throw new Refusal('item_sold_out', `itemId=${itemId} has stock=0`);
  if (item.pricePoints !== pricePoints) {
    const message = `pricePoints=${pricePoints} differs from the current ${item.pricePoints}`;
    const values = { pricePoints: item.pricePoints.toLocaleString('en-US') };
    throw new Refusal('price_changed', message, values);
  }
  return item;
}

function createOrder(item: ExchangeItemRecord, row: LedgerRow): OrderRecord {
  const isDonation = item.kind === 'support';
  return {
    id: row.transactionNumber,
    kind: item.kind,
    itemId: item.id,
    itemName: item.name,
    imageUrl: item.imageUrl,
    instructions: item.instructions,
    pricePoints: item.pricePoints,
    status: isDonation ? 'donated' : 'awaiting_pickup',
    // The transaction number is already random and unique, and the member also finds it in History.
    pickupCode: isDonation ? null : row.transactionNumber,
    handedOverAt: null,
    memberId: row.memberId,
    memberNumber: row.memberNumber,
    createdAt: row.createdAt,
  };
}

export const createExchange: Handler<'createExchange'> = (input, { caller, now }) => {
  const itemRef = exchangeItems.doc(input.itemId);
  return runLedgerOperation({
    name: 'createExchange',
    input,
    idempotencyKey: input.idempotencyKey,
    actor: { caller },
    now,
    refs: { item: itemRef },
    resultSchema: exchangeResultSchema,
    apply({ documents, transaction, appendRow }) {
      const item = requireAvailableItem(documents.item, input);
      const row = appendRow({
        currency: 'points',
        type: item.kind,
        amount: -item.pricePoints,
        label: item.name,
        refId: item.id,
      });
      if (item.stock !== null) transaction.update(itemRef, { stock: item.stock - 1 });
      const order = createOrder(item, row);
      transaction.create(orders.doc(order.id), order);
      return { order };
    },
  });
};
