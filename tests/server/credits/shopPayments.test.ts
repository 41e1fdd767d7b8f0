import { callAdmin } from '@dev/client/admin';
import { advanceClock, setClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';

import { creditPurchase, refundPayment } from '../../support/builders/finance';
import { createMember } from '../../support/builders/members';
import { createShopOperator } from '../../support/builders/operators';
import { callAsTown, createShop } from '../../support/builders/town';
import { readRowAmounts, readRows } from '../../support/serverLedger';

let member;
let shop;
let operator;
let receipt;

/** Advances the clock first, so that the order of the list is fixed. */
async function payLater(paidShop, amount) {
  await advanceClock(60_000);
  return (await payShop(member, paidShop, amount)).receipt;
}

function listPayments(query = '') {
  return callAdmin(operator, 'GET', `/v1/shops/${shop.id}/payments${query}`);
}

function findPayment(transactionNumber) {
  return callAdmin(operator, 'GET', `/v1/payments/${encodeURIComponent(transactionNumber)}`);
}

beforeEach(async () => {
  await setClock('2027-03-01T08:00:00+09:00');
  member = await createMember({ points: 1_000 });
  shop = await createShop({ name: 'Sakura Sweets' });
  operator = await createShopOperator(shop);
  ({ receipt } = await payShop(member, shop, 300));
});

describe("a shop's list of payments", () => {
  it("has today's payments and refunds, newest first, with the totals", async () => {
    await payLater(shop, 200);
    await payLater(await createShop(), 70);
    await creditPurchase(operator, member, shop, 500);
    await refundPayment(operator, receipt, 50);

    expect(await listPayments()).toMatchObject({
      date: '2027-03-01',
      totals: { paymentCount: 2, paymentPoints: 500, refundPoints: 50, netPoints: 450 },
      records: [{ amount: 50 }, { amount: -200 }, { amount: -300 }],
    });
  });

  it('has only the requested day', async () => {
    await setClock('2027-03-02T00:00:00+09:00');
    await payShop(member, shop, 200);

    expect((await listPayments('?date=2027-03-01')).records).toMatchObject([{ amount: -300 }]);
  });

  it("keeps the whole day's total on every page", async () => {
    await payLater(shop, 200);
    const { nextCursor } = await listPayments('?limit=1');

    expect(await listPayments(`?limit=1&cursor=${nextCursor}`)).toMatchObject({
      totals: { paymentPoints: 500 },
      records: [{ amount: -300 }],
      nextCursor: null,
    });
  });

  it("treats another shop's transaction number as a missing cursor", async () => {
    const { transactionNumber } = await payLater(await createShop(), 70);

    await expect(listPayments(`?cursor=${transactionNumber}`)).rejects.toMatchObject({
      status: 404,
      field: 'cursor',
    });
  });
});

describe('finding a payment', () => {
  it('shows the member only as a masked number', async () => {
    await refundPayment(operator, receipt, 100);

    expect(await findPayment(receipt.transactionNumber)).toEqual({
      transactionNumber: receipt.transactionNumber,
      type: 'payment',
      amount: -300,
      maskedMemberNumber: `******${member.memberNumber.slice(6)}`,
      label: 'Sakura Sweets',
      shopId: shop.id,
      refId: null,
      createdAt: '2027-02-28T23:00:00.000Z',
      refundedPoints: 100,
      refundablePoints: 200,
    });
  });

  it('accepts the number in groups of four', async () => {
    const groupedNumber = receipt.transactionNumber.match(/\d{4}/g).join(' ');

    expect((await findPayment(groupedNumber)).amount).toBe(-300);
  });

  it("answers for another shop's payment as for a missing one", async () => {
    const { transactionNumber } = await payLater(await createShop(), 70);

    for (const number of [transactionNumber, '000000000000']) {
      await expect(findPayment(number)).rejects.toMatchObject({
        status: 404,
        reason: 'record_not_found',
        text: `No record has the transactionNumber "${number}".`,
      });
    }
  });
});

describe('a refund', () => {
  it('writes a row with the reason and the payment', async () => {
    await refundPayment(operator, receipt, 300);

    expect((await readRows(member)).at(-1)).toMatchObject({
      type: 'refund',
      amount: 300,
      balanceAfter: 1_000,
      shopId: shop.id,
      refId: receipt.transactionNumber,
      reason: 'Returned goods',
    });
  });

  it('can be made in parts up to the amount paid', async () => {
    await refundPayment(operator, receipt, 100);
    await refundPayment(operator, receipt, 200);

    expect(await readRowAmounts(member)).toEqual([1_000, -300, 100, 200]);
  });

  it('is rejected above what remains of the payment', async () => {
    await refundPayment(operator, receipt, 100);

    await expect(refundPayment(operator, receipt, 201)).rejects.toMatchObject({
      text: 'This is more than was paid. 200 P can still be refunded.',
      field: 'amount',
    });
  });

  it('never exceeds the payment when two tills refund at once', async () => {
    await Promise.allSettled([200, 200].map((amount) => refundPayment(operator, receipt, amount)));

    expect(await readRowAmounts(member)).toEqual([1_000, -300, 200]);
  });

  it('is made once when the request is repeated', async () => {
    const firstRow = await refundPayment(operator, receipt, 300, 'key');

    expect(await refundPayment(operator, receipt, 300, 'key')).toEqual(firstRow);
    expect(await readRowAmounts(member)).toEqual([1_000, -300, 300]);
  });

  it('is possible after the shop is deactivated', async () => {
    await callAsTown('POST', `/v1/shops/${shop.id}/deactivate`);

    expect((await refundPayment(operator, receipt, 300)).amount).toBe(300);
  });

  it('does not apply to another refund', async () => {
    const refund = await refundPayment(operator, receipt, 100);

    await expect(refundPayment(operator, refund, 100)).rejects.toMatchObject({ status: 404 });
  });
});
