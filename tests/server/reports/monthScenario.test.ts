import { callAdmin } from '@dev/client/admin';
import { setClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';
import pMap from 'p-map';

import {
  creditEventFile,
  creditPurchase,
  refundPayment,
  reverseCredit,
} from '../../support/builders/finance';
import { createCsv, importFile, listStoredShops } from '../../support/builders/imports';
import { createMember } from '../../support/builders/members';
import { createShopOperator } from '../../support/builders/operators';
import { callAsTown, createEvent } from '../../support/builders/town';

const PARTICIPANT_COUNT = 500;
const SCENARIO_TIMEOUT_MS = 10 * 60_000;
const IN_PARALLEL = { concurrency: 10 };

async function importShops() {
  await importFile(
    createCsv(
      '店舗名,住所,緯度,経度',
      'さくら堂,本町1-2,36.31,137.89',
      '本町書店,本町3-4,36.32,137.88',
    ),
  );
  const shops = await listStoredShops();
  return ['さくら堂', '本町書店'].map((name) => shops.find((shop) => shop.name === name));
}

it(
  'runs a month from the import to the reconciliation',
  async () => {
    await setClock('2027-03-01T09:00:00+09:00');
    const [shop, otherShop] = await importShops();
    const operator = await createShopOperator(shop);
    const members = await pMap(Array(PARTICIPANT_COUNT), () => createMember(), IN_PARALLEL);

    await setClock('2027-03-07T16:00:00+09:00');
    const event = await createEvent({ rewardPoints: 5_000 });
    const file = ['会員番号', ...members.map((member) => member.memberNumber)];
    expect(await creditEventFile(event, file)).toMatchObject({ creditedCount: 500 });

    await setClock('2027-03-14T11:00:00+09:00');
    const payers = members.slice(0, 10);
    const [{ receipt }] = await pMap(payers, (payer) => payShop(payer, shop, 5_000), IN_PARALLEL);
    await payShop(members[10], otherShop, 800);
    await creditPurchase(operator, members[11], shop, 110_000);
    await reverseCredit(operator, await creditPurchase(operator, members[12], shop, 10_000));

    await setClock('2027-03-31T23:59:59+09:00');
    await refundPayment(operator, receipt, 2_700);

    await setClock('2027-04-01T09:00:00+09:00');
    const settlementPath = `/v1/shops/${shop.id}/settlement?month=2027-03`;
    expect(await callAdmin(operator, 'GET', settlementPath)).toMatchObject({
      isFinal: true,
      paymentPoints: 50_000,
      refundPoints: 2_700,
      issuedPoints: 1_200,
      correctionPoints: 100,
      owedYen: 46_200,
    });
    expect((await callAsTown('GET', '/v1/settlements?month=2027-03')).totals.owedYen).toBe(47_000);
    expect((await callAsTown('GET', '/v1/reports/points')).outstandingPoints).toBe(2_453_000);
    expect(await callAsTown('GET', '/v1/reports/reconciliation')).toMatchObject({
      isBalanced: true,
      walletCount: 500,
      rowCount: 515,
    });
  },
  SCENARIO_TIMEOUT_MS,
);
