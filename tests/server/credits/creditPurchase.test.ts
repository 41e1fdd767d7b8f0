import { computeCheckDigit } from '@contract/memberNumber';
import { setClock } from '@dev/client/control';
import { readQuery } from '@functions/database/readDocuments';
import { pushOutbox } from '@functions/push/outbox';

import { creditPurchase } from '../../support/builders/finance';
import { createMember } from '../../support/builders/members';
import { createShopOperator } from '../../support/builders/operators';
import { callAsTown, createShop, updateSettings } from '../../support/builders/town';
import { readRowAmounts } from '../../support/serverLedger';

let member;
let shop;
let operator;

beforeEach(async () => {
  await setClock('2027-03-01T12:00:00+09:00');
  member = await createMember();
  shop = await createShop({ name: 'Sakura Sweets' });
  operator = await createShopOperator(shop);
});

it("returns the row without the member's identity or balance", async () => {
  expect(await creditPurchase(operator, member, shop, 1_299)).toEqual({
    transactionNumber: expect.stringMatching(/^\d{12}$/),
    type: 'purchase_earn',
    amount: 12,
    maskedMemberNumber: `******${member.memberNumber.slice(6)}`,
    label: 'Sakura Sweets',
    shopId: shop.id,
    refId: null,
    createdAt: '2027-03-01T03:00:00.000Z',
  });
});

it("uses the town's rate", async () => {
  await updateSettings({ yenPerPoint: 200 });

  await creditPurchase(operator, member, shop, 1_000);

  expect(await readRowAmounts(member)).toEqual([5]);
});

it('queues a push message for the member', async () => {
  await creditPurchase(operator, member, shop, 120_000);

  expect(await readQuery(pushOutbox)).toMatchObject([
    {
      memberId: member.uid,
      category: 'points',
      title: { ja: '1,200 P たまりました', en: 'You earned 1,200 P' },
      body: { ja: 'Sakura Sweets', en: 'Sakura Sweets' },
      link: 'machikagi://history',
    },
  ]);
});

it('credits once when the request is repeated', async () => {
  const firstRow = await creditPurchase(operator, member, shop, 500, 'key');

  expect(await creditPurchase(operator, member, shop, 500, 'key')).toEqual(firstRow);
  expect(await readRowAmounts(member)).toEqual([5]);
});

it('rejects the same key for another member', async () => {
  await creditPurchase(operator, member, shop, 500, 'key');

  await expect(
    creditPurchase(operator, await createMember(), shop, 500, 'key'),
  ).rejects.toMatchObject({ status: 409, reason: 'idempotency_key_reused' });
});

it('rejects a purchase that earns no point', async () => {
  await expect(creditPurchase(operator, member, shop, 99)).rejects.toMatchObject({
    reason: 'purchase_too_small',
    field: 'purchaseYen',
  });
});

it('rejects a member number with a mistyped digit', async () => {
  const wrongDigit = (Number(member.memberNumber.at(-1)) + 1) % 10;
  const memberNumber = member.memberNumber.slice(0, -1) + wrongDigit;

  await expect(creditPurchase(operator, { memberNumber }, shop, 500)).rejects.toMatchObject({
    status: 400,
    field: 'memberNumber',
  });
});

it('rejects a member number that nobody has', async () => {
  const memberNumber = `000000001${computeCheckDigit('000000001')}`;

  await expect(creditPurchase(operator, { memberNumber }, shop, 500)).rejects.toMatchObject({
    status: 404,
    reason: 'member_not_found',
  });
});

it("rejects a credit in another shop's name", async () => {
  await expect(creditPurchase(operator, member, await createShop(), 500)).rejects.toMatchObject({
    status: 403,
    reason: 'shop_forbidden',
  });
});

it('rejects a deactivated shop', async () => {
  await callAsTown('POST', `/v1/shops/${shop.id}/deactivate`);

  await expect(creditPurchase(operator, member, shop, 500)).rejects.toMatchObject({
    reason: 'record_inactive',
  });
});

describe('with limits of 100 P a purchase and 150 P a day', () => {
  beforeEach(() => updateSettings({ maxPointsPerPurchase: 100, maxPointsPerShopDay: 150 }));

  it('allows exactly the limits', async () => {
    await creditPurchase(operator, member, shop, 10_099);
    await creditPurchase(operator, member, shop, 5_000);

    expect(await readRowAmounts(member)).toEqual([100, 50]);
  });

  it('rejects a purchase above its limit', async () => {
    await expect(creditPurchase(operator, member, shop, 10_100)).rejects.toMatchObject({
      reason: 'purchase_limit_exceeded',
      text: 'One purchase can earn at most 100 P. Check the amount.',
    });
  });

  it('counts every member toward the daily limit', async () => {
    await creditPurchase(operator, await createMember(), shop, 10_000);

    await expect(creditPurchase(operator, member, shop, 5_100)).rejects.toMatchObject({
      reason: 'shop_daily_limit_exceeded',
      text: "This exceeds the shop's daily limit. It can issue 50 P more today.",
    });
  });

  it('gives each shop its own daily limit', async () => {
    const otherShop = await createShop();
    await creditPurchase(await createShopOperator(otherShop), member, otherShop, 10_000);

    await creditPurchase(operator, member, shop, 10_000);

    expect(await readRowAmounts(member)).toEqual([100, 100]);
  });

  it('starts a new day at midnight in Japan', async () => {
    await setClock('2027-03-01T23:59:59+09:00');
    await creditPurchase(operator, member, shop, 10_000);
    await setClock('2027-03-02T00:00:00+09:00');

    await creditPurchase(operator, member, shop, 10_000);

    expect(await readRowAmounts(member)).toEqual([100, 100]);
  });

  it('keeps the daily limit when two tills credit at once', async () => {
    const members = [member, await createMember()];

    await Promise.allSettled(members.map((each) => creditPurchase(operator, each, shop, 10_000)));

    expect((await Promise.all(members.map(readRowAmounts))).flat()).toEqual([100]);
  });
});
