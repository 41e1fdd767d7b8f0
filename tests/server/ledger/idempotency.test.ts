import { callFunction } from '@dev/client/callables';
import { advanceClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';

import { createMember, creditPoints } from '../../support/builders/members';
import { callAsTown, createShop } from '../../support/builders/town';
import { readRowAmounts } from '../../support/serverLedger';

const KEY = 'payment/1';
const YEAR_MS = 365 * 24 * 60 * 60_000;

let member;
let shop;

beforeEach(async () => {
  member = await createMember({ points: 1000 });
  shop = await createShop();
});

function resolveRequest(caller) {
  return callFunction(caller, 'resolvePendingRequest', { idempotencyKey: KEY });
}

describe('a repeated key', () => {
  it('charges once, even a year later', async () => {
    await payShop(member, shop, 300, KEY);
    await advanceClock(YEAR_MS);

    await payShop(member, shop, 300, KEY);

    expect(await readRowAmounts(member)).toEqual([1000, -300]);
  });

  it('returns the first receipt with the current wallet', async () => {
    const { receipt } = await payShop(member, shop, 300, KEY);
    await creditPoints(member, 50);

    expect(await payShop(member, shop, 300, KEY)).toEqual({
      receipt,
      wallet: { points: 750, keys: 0 },
    });
  });

  it('is recognised before the balance and the shop are checked', async () => {
    const { receipt } = await payShop(member, shop, 1000, KEY);
    await callAsTown('POST', `/v1/shops/${shop.id}/deactivate`);

    expect((await payShop(member, shop, 1000, KEY)).receipt).toEqual(receipt);
  });

  it('is rejected with other input', async () => {
    await payShop(member, shop, 300, KEY);

    await expect(payShop(member, shop, 301, KEY)).rejects.toMatchObject({
      status: 409,
      reason: 'idempotency_key_reused',
    });
  });

  it("is independent of another member's key", async () => {
    const otherMember = await createMember({ points: 400 });
    await payShop(member, shop, 300, KEY);

    await payShop(otherMember, shop, 300, KEY);

    expect(await readRowAmounts(otherMember)).toEqual([400, -300]);
  });
});

describe('resolvePendingRequest', () => {
  it('returns the result of a committed request', async () => {
    const { receipt } = await payShop(member, shop, 300, KEY);

    expect(await resolveRequest(member)).toEqual({
      status: 'committed',
      result: { receipt },
      wallet: { points: 700, keys: 0 },
    });
  });

  it('cancels a request that has not arrived', async () => {
    expect(await resolveRequest(member)).toEqual({
      status: 'cancelled',
      wallet: { points: 1000, keys: 0 },
    });
  });

  it('gives the same answer when asked again', async () => {
    await resolveRequest(member);

    expect((await resolveRequest(member)).status).toBe('cancelled');
  });

  it('makes the server reject the request when it arrives late', async () => {
    await resolveRequest(member);

    await expect(payShop(member, shop, 300, KEY)).rejects.toMatchObject({
      reason: 'request_cancelled',
    });
    expect(await readRowAmounts(member)).toEqual([1000]);
  });

  it("does not reveal another member's result", async () => {
    await payShop(member, shop, 300, KEY);

    expect((await resolveRequest(await createMember())).status).toBe('cancelled');
  });

  it("does not cancel another member's key", async () => {
    await resolveRequest(await createMember());

    expect((await payShop(member, shop, 300, KEY)).wallet.points).toBe(700);
  });
});
