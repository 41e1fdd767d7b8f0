import { HISTORY_PAGE_SIZE } from '@contract/ledger';
import { callFunction } from '@dev/client/callables';
import { setClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';

import { createMember } from '../../support/builders/members';
import { createShop } from '../../support/builders/town';

let member;
let shop;

beforeEach(async () => {
  member = await createMember({ points: 1000 });
  shop = await createShop();
});

async function listAmounts(caller, request) {
  const { rows } = await callFunction(caller, 'listHistory', request);
  return rows.map((row) => row.amount);
}

async function payOnePointRepeatedly(paymentCount) {
  for (let index = 0; index < paymentCount; index += 1) await payShop(member, shop, 1);
}

it('lists rows with the same time newest first', async () => {
  await setClock('2027-03-01T12:00:00+09:00');
  await payShop(member, shop, 10);
  await payShop(member, shop, 20);

  expect(await listAmounts(member, {})).toEqual([-20, -10, 1000]);
});

it('filters by type', async () => {
  await payShop(member, shop, 10);

  expect(await listAmounts(member, { types: ['event_earn', 'survey'] })).toEqual([1000]);
});

it('keeps points out of the key history', async () => {
  expect(await listAmounts(member, { currency: 'keys' })).toEqual([]);
});

it('dates a row by the day in Japan', async () => {
  await setClock('2027-02-28T15:00:00Z');
  await payShop(member, shop, 10);

  const { rows } = await callFunction(member, 'listHistory', {});

  expect(rows[0].localDate).toBe('2027-03-01');
});

it('has no next page when the rows fill exactly one', async () => {
  await payOnePointRepeatedly(HISTORY_PAGE_SIZE - 1);

  expect((await callFunction(member, 'listHistory', {})).nextCursor).toBeNull();
});

it('repeats and skips no row when a payment comes between two pages', async () => {
  await payOnePointRepeatedly(HISTORY_PAGE_SIZE + 1);
  const firstPage = await callFunction(member, 'listHistory', {});
  await payShop(member, shop, 50);

  const secondPage = await callFunction(member, 'listHistory', { cursor: firstPage.nextCursor });

  const balances = [...firstPage.rows, ...secondPage.rows].map((row) => row.balanceAfter);
  expect(balances).toEqual(Array.from({ length: 32 }, (_, index) => 969 + index));
});

it("lists only the caller's rows, whatever uid the request names", async () => {
  const otherMember = await createMember({ points: 7 });

  expect(await listAmounts(otherMember, { uid: member.uid, memberId: member.uid })).toEqual([7]);
});
