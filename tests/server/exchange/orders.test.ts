import { callFunction } from '@dev/client/callables';
import { setClock } from '@dev/client/control';

import {
  createDonationItem,
  createExchangeItem,
  exchangePoints,
  handOverOrder,
} from '../../support/builders/exchange';
import { createMember } from '../../support/builders/members';
import { callAsTown } from '../../support/builders/town';
import { findAuditEntries } from '../../support/serverDocuments';

let member;
let item;
let order;

beforeEach(async () => {
  member = await createMember({ points: 5_000 });
  item = await createExchangeItem();
  ({ order } = await exchangePoints(member, item));
});

const getOrder = (caller) => callFunction(caller, 'getOrder', { orderId: order.id });

describe('a member', () => {
  it('finds the order as it was, after the item has changed', async () => {
    await callAsTown('PATCH', `/v1/exchange-items/${item.id}`, { name: 'Renamed', active: false });

    expect((await callFunction(member, 'listOrders', {})).orders).toEqual([order]);
  });

  it('pages through their orders, newest first', async () => {
    const donationItem = await createDonationItem();
    for (let count = 0; count < 20; count += 1) await exchangePoints(member, donationItem);
    const { nextCursor } = await callFunction(member, 'listOrders', {});

    expect(await callFunction(member, 'listOrders', { cursor: nextCursor })).toEqual({
      orders: [order],
      nextCursor: null,
    });
  });

  it("does not see another member's orders in the list", async () => {
    expect((await callFunction(await createMember(), 'listOrders', {})).orders).toEqual([]);
  });

  it("cannot get another member's order by its id", async () => {
    await expect(getOrder(await createMember())).rejects.toMatchObject({
      reason: 'order_not_found',
    });
  });

  it('is told how many orders await pickup', async () => {
    await exchangePoints(member, await createDonationItem());
    await handOverOrder((await exchangePoints(member, item)).order);

    expect((await callFunction(member, 'listExchangeItems', {})).awaitingPickupCount).toBe(1);
  });
});

describe('the town', () => {
  it('finds an order by its pickup code, typed in groups', async () => {
    const typedCode = order.pickupCode.match(/\d{4}/g).join('-');

    expect(await callAsTown('GET', `/v1/orders/${typedCode}`)).toEqual({
      ...order,
      itemId: item.id,
      memberNumber: member.memberNumber,
    });
  });

  it('gets a 404 for an unknown pickup code', async () => {
    await expect(handOverOrder({ pickupCode: '000000000000' })).rejects.toMatchObject({
      status: 404,
      field: 'pickupCode',
    });
  });

  it('lists the orders that await pickup', async () => {
    await exchangePoints(member, await createDonationItem());

    const page = await callAsTown('GET', '/v1/orders?status=awaiting_pickup');

    expect(page.records).toMatchObject([{ id: order.id }]);
  });

  it('marks an order as handed over, which the member sees', async () => {
    await setClock('2027-03-01T09:00:00+09:00');

    await handOverOrder(order);

    expect((await getOrder(member)).order).toMatchObject({
      status: 'handed_over',
      handedOverAt: '2027-03-01T00:00:00.000Z',
    });
  });

  it('leaves an audit entry for the handover', async () => {
    await handOverOrder(order);

    expect(await findAuditEntries('targetId', order.id)).toMatchObject([
      { action: 'POST /v1/orders/:pickupCode/handover' },
    ]);
  });

  it('cannot hand an order over twice', async () => {
    await handOverOrder(order);

    await expect(handOverOrder(order)).rejects.toMatchObject({ status: 409 });
  });

  it('cannot hand a donation over', async () => {
    const donation = (await exchangePoints(member, await createDonationItem())).order;

    await expect(handOverOrder({ pickupCode: donation.id })).rejects.toMatchObject({ status: 409 });
  });
});
