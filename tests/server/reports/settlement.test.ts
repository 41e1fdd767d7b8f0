import { callAdmin } from '@dev/client/admin';
import { setClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';

import {
  adjustCredit,
  creditPurchase,
  downloadCsv,
  refundPayment,
} from '../../support/builders/finance';
import { createMember, creditPoints } from '../../support/builders/members';
import { createShopOperator } from '../../support/builders/operators';
import { callAsTown, createShop } from '../../support/builders/town';

let member;
let shop;
let operator;

function getSettlement(month) {
  return callAdmin(operator, 'GET', `/v1/shops/${shop.id}/settlement?month=${month}`);
}

beforeEach(async () => {
  await setClock('2027-03-15T12:00:00+09:00');
  member = await createMember({ points: 10_000 });
  shop = await createShop({ name: '和菓子 さくら堂', address: '本町1-2' });
  operator = await createShopOperator(shop);
});

it('is negative when the shop issued more than it was paid', async () => {
  await payShop(member, shop, 100);
  await creditPurchase(operator, member, shop, 30_000);

  expect(await getSettlement('2027-03')).toEqual({
    month: '2027-03',
    isFinal: false,
    shopId: shop.id,
    shopName: '和菓子 さくら堂',
    shopAddress: '本町1-2',
    paymentPoints: 100,
    refundPoints: 0,
    issuedPoints: 300,
    correctionPoints: 0,
    owedYen: -200,
  });
});

it('divides the months at midnight in Japan', async () => {
  await setClock('2027-03-31T23:59:59+09:00');
  await payShop(member, shop, 100);
  await setClock('2027-04-01T00:00:00+09:00');
  await payShop(member, shop, 20);

  expect(await getSettlement('2027-03')).toMatchObject({ owedYen: 100, isFinal: true });
  expect(await getSettlement('2027-04')).toMatchObject({ owedYen: 20, isFinal: false });
});

it('counts a refund and a correction in the month they are made', async () => {
  const { receipt } = await payShop(member, shop, 1_000);
  const credit = await creditPurchase(operator, member, shop, 5_000);
  await setClock('2027-04-02T12:00:00+09:00');

  await refundPayment(operator, receipt, 300);
  await adjustCredit(credit, 50);

  expect((await getSettlement('2027-03')).owedYen).toBe(950);
  expect(await getSettlement('2027-04')).toMatchObject({
    refundPoints: 300,
    correctionPoints: 50,
    owedYen: -250,
  });
});

it('lists each shop that has a transaction, by name, with the totals', async () => {
  const closedShop = await createShop({ name: 'Closed Books' });
  await createShop({ name: 'Idle Flowers' });
  await payShop(member, shop, 100);
  await payShop(member, closedShop, 20);
  await callAsTown('POST', `/v1/shops/${closedShop.id}/deactivate`);

  expect(await callAsTown('GET', '/v1/settlements?month=2027-03')).toMatchObject({
    totals: { paymentPoints: 120, owedYen: 120 },
    records: [
      { shopName: 'Closed Books', owedYen: 20 },
      { shopName: '和菓子 さくら堂', owedYen: 100 },
    ],
  });
});

it('leaves out the correction of event points', async () => {
  await adjustCredit(await creditPoints(member, 500), 500);

  expect(await callAsTown('GET', '/v1/settlements?month=2027-03')).toMatchObject({
    totals: { correctionPoints: 0, owedYen: 0 },
    records: [],
  });
});

it('writes CSV with a byte order mark, CRLF and a negative figure as a number', async () => {
  await creditPurchase(operator, member, shop, 30_000);

  const { text } = await downloadCsv('/v1/settlements?month=2027-03&format=csv', 'ja');

  expect(text).toBe(
    '\uFEFF開始日,終了日,店舗ID,店舗名,住所,支払い,返金,付与,付与の訂正,店舗への精算額（円）\r\n' +
      `2027-03-01,2027-03-31,${shop.id},和菓子 さくら堂,本町1-2,0,0,300,0,-300\r\n`,
  );
});

it("offers one shop's CSV as a download", async () => {
  const { headers } = await downloadCsv(`/v1/shops/${shop.id}/settlement?month=2027-02&format=csv`);

  expect(headers.get('Content-Type')).toBe('text/csv; charset=utf-8');
  expect(headers.get('Content-Disposition')).toBe('attachment; filename="settlement-2027-02.csv"');
});

it('rejects a month that does not exist', async () => {
  await expect(getSettlement('2027-13')).rejects.toMatchObject({ status: 400, field: 'month' });
});
