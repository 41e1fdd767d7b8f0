import { callAdmin } from '@dev/client/admin';
import { setClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';

import { adjustCredit, creditPurchase, reverseCredit } from '../../support/builders/finance';
import { createMember, creditPoints } from '../../support/builders/members';
import { createShopOperator } from '../../support/builders/operators';
import { callAsTown, createShop, updateSettings } from '../../support/builders/town';
import { readRowAmounts, readRows, readWallet } from '../../support/serverLedger';

let member;
let shop;
let operator;
let credit;

beforeEach(async () => {
  await setClock('2027-03-01T08:00:00+09:00');
  member = await createMember();
  shop = await createShop();
  operator = await createShopOperator(shop);
  credit = await creditPurchase(operator, member, shop, 10_000);
});

describe('a reversal', () => {
  it('writes an adjustment with the reason, the shop and the original row', async () => {
    await setClock('2027-03-01T23:59:59+09:00');

    await reverseCredit(operator, credit);

    expect((await readRows(member)).at(-1)).toMatchObject({
      type: 'adjustment',
      amount: -100,
      balanceAfter: 0,
      shopId: shop.id,
      refId: credit.transactionNumber,
      reason: 'Wrong amount',
      actorId: operator.uid,
    });
  });

  it('is rejected from midnight in Japan', async () => {
    await setClock('2027-03-02T00:00:00+09:00');

    await expect(reverseCredit(operator, credit)).rejects.toMatchObject({
      reason: 'reversal_too_late',
    });
  });

  it('returns its first result when it is repeated on the next day', async () => {
    const firstRow = await reverseCredit(operator, credit, 'key');
    await setClock('2027-03-02T00:00:00+09:00');

    expect(await reverseCredit(operator, credit, 'key')).toEqual(firstRow);
  });

  it('is rejected the second time', async () => {
    await creditPoints(member, 500);
    await reverseCredit(operator, credit);

    await expect(reverseCredit(operator, credit)).rejects.toMatchObject({
      reason: 'credit_already_reversed',
    });
  });

  it('is rejected without a figure when part of the credit is spent', async () => {
    await payShop(member, shop, 30);

    await expect(reverseCredit(operator, credit)).rejects.toMatchObject({
      text: 'These points have been spent and cannot be reversed. Ask the town for an adjustment.',
    });
    expect(await readRowAmounts(member)).toEqual([100, -30]);
  });

  it('takes only what the town has not corrected yet', async () => {
    await adjustCredit(credit, 40);

    await reverseCredit(operator, credit);

    expect(await readRowAmounts(member)).toEqual([100, -40, -60]);
  });

  it('returns the points to the daily limit', async () => {
    await updateSettings({ maxPointsPerShopDay: 100 });
    await reverseCredit(operator, credit);

    await creditPurchase(operator, member, shop, 10_000);

    expect(await readRowAmounts(member)).toEqual([100, -100, 100]);
  });

  it("treats another shop's credit as missing", async () => {
    const otherOperator = await createShopOperator(await createShop());

    await expect(reverseCredit(otherOperator, credit)).rejects.toMatchObject({
      status: 404,
      reason: 'record_not_found',
    });
  });

  it("appears in the shop's list of the day's credits", async () => {
    await setClock('2027-03-01T08:05:00+09:00');
    const reversal = await reverseCredit(operator, credit);

    expect(await callAdmin(operator, 'GET', `/v1/shops/${shop.id}/credits`)).toEqual({
      date: '2027-03-01',
      totals: { creditCount: 1, creditPoints: 100, correctionPoints: 100, netPoints: 0 },
      records: [reversal, credit],
      nextCursor: null,
    });
  });
});

describe('an adjustment', () => {
  it('deducts part of a credit of an earlier month', async () => {
    await setClock('2027-05-01T08:00:00+09:00');

    expect(await adjustCredit(credit, 40)).toMatchObject({
      deductedPoints: 40,
      alreadySpentPoints: 0,
      row: { type: 'adjustment', amount: -40, shopId: shop.id, refId: credit.transactionNumber },
    });
  });

  it('stops at 0 and states the part already spent', async () => {
    await payShop(member, shop, 70);

    const result = await adjustCredit(credit, 100);

    expect(result).toMatchObject({ deductedPoints: 30, alreadySpentPoints: 70 });
    expect(await readWallet(member)).toEqual({ points: 0, keys: 0 });
  });

  it('writes no row when everything is spent', async () => {
    await payShop(member, shop, 100);

    const result = await adjustCredit(credit, 100);

    expect(result).toEqual({ deductedPoints: 0, alreadySpentPoints: 100, row: null });
    expect(await readRowAmounts(member)).toEqual([100, -100]);
  });

  it('can deduct the spent part once the member has points again', async () => {
    await payShop(member, shop, 70);
    await adjustCredit(credit, 100);
    await creditPoints(member, 500);

    await adjustCredit(credit, 70);

    expect(await readRowAmounts(member)).toEqual([100, -70, -30, 500, -70]);
  });

  it('never takes more than was credited in all', async () => {
    await creditPoints(member, 500);
    await adjustCredit(credit, 60);

    await expect(adjustCredit(credit, 41)).rejects.toMatchObject({
      text: 'This is more than was credited. 40 P can still be corrected.',
      field: 'amount',
    });
  });

  it('deducts once when the request is repeated', async () => {
    const firstResult = await adjustCredit(credit, 40, 'key');

    expect(await adjustCredit(credit, 40, 'key')).toEqual(firstResult);
    expect(await readRowAmounts(member)).toEqual([100, -40]);
  });

  it('requires a reason', async () => {
    const path = `/v1/credits/${credit.transactionNumber}/adjustments`;

    await expect(callAsTown('POST', path, { amount: 40, reason: ' ' })).rejects.toMatchObject({
      status: 400,
      field: 'reason',
    });
  });

  it('does not apply to a payment', async () => {
    const { receipt } = await payShop(member, shop, 30);

    await expect(adjustCredit(receipt, 30)).rejects.toMatchObject({ status: 404 });
  });
});
