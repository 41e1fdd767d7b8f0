import { callFunction } from '@dev/client/callables';

import { callAsTown } from './town';

export function createExchangeItem(fields = {}) {
  return callAsTown('POST', '/v1/exchange-items', {
    kind: 'goods',
    name: 'Tote Bag',
    pricePoints: 300,
    stock: 5,
    instructions: 'Town hall, counter 2',
    ...fields,
  });
}

export function createDonationItem(fields = {}) {
  return createExchangeItem({
    kind: 'support',
    name: 'Library Fund',
    pricePoints: 100,
    stock: null,
    instructions: 'It buys picture books.',
    ...fields,
  });
}

export function exchangePoints(member, item, idempotencyKey = crypto.randomUUID()) {
  const request = { itemId: item.id, pricePoints: item.pricePoints, idempotencyKey };
  return callFunction(member, 'createExchange', request);
}

export async function getStock(item) {
  return (await callAsTown('GET', `/v1/exchange-items/${item.id}`)).stock;
}

export function handOverOrder(order) {
  return callAsTown('POST', `/v1/orders/${order.pickupCode}/handover`);
}
