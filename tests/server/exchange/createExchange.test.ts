import { callFunction } from '@dev/client/callables';
import { setClock } from '@dev/client/control';

import {
  createDonationItem,
  createExchangeItem,
  exchangePoints,
  getStock,
} from '../../support/builders/exchange';
import { createMember } from '../../support/builders/members';
import { callAsTown } from '../../support/builders/town';
import { readRowAmounts, readRows, readWallet } from '../../support/serverLedger';

let member;

beforeEach(async () => {
  member = await createMember({ points: 500 });
});

it('returns an order with a pickup code and instructions, and the new balance', async () => {
  await setClock('2027-03-01T09:00:00+09:00');
  const item = await createExchangeItem({ pricePoints: 300 });

  expect(await exchangePoints(member, item)).toEqual({
    wallet: { points: 200, keys: 0 },
    order: {
      id: expect.any(String),
      kind: 'goods',
      itemName: 'Tote Bag',
      imageUrl: null,
      instructions: 'Town hall, counter 2',
      pricePoints: 300,
      status: 'awaiting_pickup',
      pickupCode: expect.stringMatching(/^\d{12}$/),
      handedOverAt: null,
      createdAt: '2027-03-01T00:00:00.000Z',
    },
  });
});

it.each(['goods', 'exchange', 'support'])('writes a row of type=%s', async (kind) => {
  const item = await createExchangeItem({ kind });

  await exchangePoints(member, item);

  expect((await readRows(member)).at(-1)).toMatchObject({
    type: kind,
    amount: -300,
    label: 'Tote Bag',
    refId: item.id,
  });
});

it('gives a donation no pickup code', async () => {
  const { order } = await exchangePoints(member, await createDonationItem());

  expect(order).toMatchObject({ status: 'donated', pickupCode: null });
});

it.each([
  [5, 4],
  [null, null],
])('changes stock=%s to %s', async (stock, expectedStock) => {
  const item = await createExchangeItem({ stock });

  await exchangePoints(member, item);

  expect(await getStock(item)).toBe(expectedStock);
});

it('keeps the stock when the points are not enough', async () => {
  const item = await createExchangeItem({ pricePoints: 501, stock: 5 });

  await expect(exchangePoints(member, item)).rejects.toMatchObject({ text: 'Not enough points.' });
  expect(await getStock(item)).toBe(5);
});

it('keeps the points when the item is sold out', async () => {
  const item = await createExchangeItem({ stock: 0 });

  await expect(exchangePoints(member, item)).rejects.toMatchObject({ reason: 'item_sold_out' });
  expect(await readRowAmounts(member)).toEqual([500]);
});

it.each([400, 200])('rejects a price that changed from 300 to %i', async (pricePoints) => {
  const item = await createExchangeItem({ pricePoints: 300 });
  await callAsTown('PATCH', `/v1/exchange-items/${item.id}`, { pricePoints });

  await expect(exchangePoints(member, item)).rejects.toMatchObject({
    status: 409,
    text: `The price has changed to ${pricePoints} P. Please check it and try again.`,
  });
});

it('rejects a deactivated item', async () => {
  const item = await createExchangeItem({ active: false });

  await expect(exchangePoints(member, item)).rejects.toMatchObject({ reason: 'item_unavailable' });
});

it('returns the first order for a repeated key, although that took the last item', async () => {
  const item = await createExchangeItem({ stock: 1 });
  const firstResponse = await exchangePoints(member, item, 'key');

  expect(await exchangePoints(member, item, 'key')).toEqual(firstResponse);
});

it('reports the order to resolvePendingRequest', async () => {
  const { order } = await exchangePoints(member, await createExchangeItem(), 'key');

  const answer = await callFunction(member, 'resolvePendingRequest', { idempotencyKey: 'key' });

  expect(answer.result).toEqual({ order });
});

it('gives the last item to one of two members who race for it', async () => {
  const members = [member, await createMember({ points: 500 })];
  const item = await createExchangeItem({ pricePoints: 300, stock: 1 });

  const results = await Promise.allSettled(members.map((caller) => exchangePoints(caller, item)));

  const wallets = await Promise.all(members.map(readWallet));
  expect(results.flatMap((result) => result.reason?.reason ?? [])).toEqual(['item_sold_out']);
  expect(wallets.map(({ points }) => points).sort()).toEqual([200, 500]);
  expect(await getStock(item)).toBe(0);
  expect((await callAsTown('GET', '/v1/orders')).records).toHaveLength(1);
});
