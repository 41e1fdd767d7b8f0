import { callFunction } from '@dev/client/callables';
import { payShop } from '@dev/client/members';

import { createMember } from '../../support/builders/members';
import { createShop } from '../../support/builders/town';
import { readRowAmounts, readWallet } from '../../support/serverLedger';

let member;
let shop;

beforeEach(async () => {
  member = await createMember({ points: 500 });
  shop = await createShop();
});

it('lets only the affordable one of three concurrent payments through', async () => {
  await Promise.allSettled([1, 2, 3].map(() => payShop(member, shop, 300)));

  expect(await readRowAmounts(member)).toEqual([500, -300]);
  expect((await readWallet(member)).points).toBe(200);
});

it('gives concurrent requests with one key the same single payment', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => payShop(member, shop, 100, 'key')));

  expect(new Set(responses.map(({ receipt }) => receipt.transactionNumber)).size).toBe(1);
  expect(await readRowAmounts(member)).toEqual([500, -100]);
});

it('agrees with the ledger when a payment races its own resolution', async () => {
  const [, { status }] = await Promise.all([
    Promise.allSettled([payShop(member, shop, 300, 'key')]),
    callFunction(member, 'resolvePendingRequest', { idempotencyKey: 'key' }),
  ]);

  const expectedAmounts = { committed: [500, -300], cancelled: [500] }[status];
  expect(await readRowAmounts(member)).toEqual(expectedAmounts);
});
