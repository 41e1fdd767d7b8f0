import { callFunction } from '@dev/client/callables';
import { setClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';

import { createMember } from '../../support/builders/members';
import { callAsTown, createShop } from '../../support/builders/town';
import { readRowAmounts, readRows, readWallet } from '../../support/serverLedger';

let member;
let shop;

beforeEach(async () => {
  member = await createMember({ points: 500 });
  shop = await createShop({ name: 'Sakura Sweets' });
});

it('returns the receipt and the new balance', async () => {
  await setClock('2027-03-01T09:41:15+09:00');

  expect(await payShop(member, shop, 300)).toEqual({
    wallet: { points: 200, keys: 0 },
    receipt: {
      transactionNumber: expect.stringMatching(/^\d{12}$/),
      shopName: 'Sakura Sweets',
      amount: 300,
      balanceAfter: 200,
      createdAt: '2027-03-01T00:41:15.000Z',
    },
  });
});

it('writes a row with the actor, the shop and the balance after it', async () => {
  await payShop(member, shop, 300);

  expect((await readRows(member)).at(-1)).toMatchObject({
    type: 'payment',
    amount: -300,
    balanceAfter: 200,
    actorId: member.uid,
    shopId: shop.id,
  });
});

it("keeps the shop's name at the time of payment", async () => {
  await payShop(member, shop, 300);

  await callAsTown('PATCH', `/v1/shops/${shop.id}`, { name: 'Renamed' });

  expect((await readRows(member)).at(-1).label).toBe('Sakura Sweets');
});

it('accepts the whole balance', async () => {
  expect((await payShop(member, shop, 500)).wallet.points).toBe(0);
});

it('accepts the maximum of 100,000 points', async () => {
  const richMember = await createMember({ points: 100_001 });

  expect((await payShop(richMember, shop, 100_000)).wallet.points).toBe(1);
});

it('rejects an amount above the balance', async () => {
  await expect(payShop(member, shop, 501)).rejects.toMatchObject({
    status: 400,
    text: 'Not enough points.',
  });
  expect(await readRowAmounts(member)).toEqual([500]);
});

it.each([0, -1, 1.5, 100_001, 1e21, '300', null, true, [300], { amount: 300 }])(
  'rejects amount=%j and changes nothing',
  async (amount) => {
    await expect(payShop(member, shop, amount)).rejects.toMatchObject({
      status: 400,
      reason: 'invalid_input',
    });
    expect(await readWallet(member)).toEqual({ points: 500, keys: 0 });
  },
);

it.each(['', 'a/b', '__reserved__', '..'])('rejects shopId=%j as bad input', async (id) => {
  await expect(payShop(member, { ...shop, id }, 300)).rejects.toMatchObject({ status: 400 });
});

it("rejects another shop's qrToken", async () => {
  const { qrToken } = await createShop();

  await expect(payShop(member, { ...shop, qrToken }, 300)).rejects.toMatchObject({
    reason: 'not_member_shop',
  });
});

it('rejects a shop that was deactivated after the scan', async () => {
  await callAsTown('POST', `/v1/shops/${shop.id}/deactivate`);

  await expect(payShop(member, shop, 300)).rejects.toMatchObject({ reason: 'not_member_shop' });
});

it('words a refusal in the locale of the request', async () => {
  const request = { shopId: shop.id, qrToken: shop.qrToken, amount: 501, idempotencyKey: 'key' };

  await expect(
    callFunction(member, 'createPayment', { ...request, locale: 'ja' }),
  ).rejects.toMatchObject({ text: 'ポイントが足りません。' });
});

it('charges the caller, whatever uid the request names', async () => {
  const otherMember = await createMember({ points: 900 });
  const request = { shopId: shop.id, qrToken: shop.qrToken, amount: 300, idempotencyKey: 'key' };
  const { uid } = otherMember;

  await callFunction(member, 'createPayment', { ...request, uid, userId: uid, memberId: uid });

  expect(await readRowAmounts(member)).toEqual([500, -300]);
  expect(await readRowAmounts(otherMember)).toEqual([900]);
});
