import { setClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';

import { refundPayment } from '../../support/builders/finance';
import { createMember } from '../../support/builders/members';
import { createShopOperator } from '../../support/builders/operators';
import { callAsTown, createEvent, createShop } from '../../support/builders/town';

async function listTargetIds(query) {
  const { records } = await callAsTown('GET', `/v1/audit-log?${query}`);
  return records.map((entry) => entry.targetId);
}

async function createEventAt(instant) {
  await setClock(instant);
  return createEvent();
}

it('says who wrote what, when and why', async () => {
  await setClock('2027-03-01T12:00:00+09:00');
  const member = await createMember({ points: 500 });
  const shop = await createShop();
  const operator = await createShopOperator(shop);
  const { receipt } = await payShop(member, shop, 300);
  const refund = await refundPayment(operator, receipt, 100);

  expect((await callAsTown('GET', `/v1/audit-log?operatorId=${operator.uid}`)).records).toEqual([
    {
      id: expect.any(String),
      operatorId: operator.uid,
      operatorEmail: operator.email,
      action: 'POST /v1/payments/:transactionNumber/refunds',
      targetId: refund.transactionNumber,
      details: {
        memberNumber: member.memberNumber,
        type: 'refund',
        amount: 100,
        shopId: shop.id,
        refId: receipt.transactionNumber,
      },
      reason: 'Returned goods',
      createdAt: '2027-03-01T03:00:00.000Z',
    },
  ]);
});

it('filters by days in Japan time, newest first', async () => {
  await createEventAt('2027-02-28T23:59:59+09:00');
  const first = await createEventAt('2027-03-01T00:00:00+09:00');
  const last = await createEventAt('2027-03-01T23:59:59+09:00');
  await createEventAt('2027-03-02T00:00:00+09:00');

  expect(await listTargetIds('from=2027-03-01&to=2027-03-01')).toEqual([last.id, first.id]);
});

it('continues from a cursor', async () => {
  const first = await createEventAt('2027-03-01T09:00:00+09:00');
  await createEventAt('2027-03-01T10:00:00+09:00');
  const { nextCursor } = await callAsTown('GET', '/v1/audit-log?limit=1');

  expect(await listTargetIds(`cursor=${nextCursor}`)).toEqual([first.id]);
});
