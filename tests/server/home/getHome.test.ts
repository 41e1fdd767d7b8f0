import { RECENT_PAYMENT_WINDOW_MS } from '@contract/payments';
import { callFunction } from '@dev/client/callables';
import { advanceClock, setClock } from '@dev/client/control';
import { payShop } from '@dev/client/members';

import { createMember } from '../../support/builders/members';
import { createShop, updateSettings } from '../../support/builders/town';

it('starts a new member with nothing', async () => {
  expect(await callFunction(await createMember(), 'getHome', {})).toMatchObject({
    wallet: { points: 0, keys: 0 },
    steps: 0,
    notices: [],
    recentPayment: null,
  });
});

it("includes the town's name", async () => {
  await updateSettings({ name: 'かぎの森町' });

  expect((await callFunction(await createMember(), 'getHome', {})).town.name).toBe('かぎの森町');
});

describe('the recent payment', () => {
  let member;
  let receipt;

  beforeEach(async () => {
    await setClock('2027-03-01T12:00:00+09:00');
    member = await createMember({ points: 500 });
    ({ receipt } = await payShop(member, await createShop(), 300));
  });

  it('is offered until 10 minutes have passed', async () => {
    await advanceClock(RECENT_PAYMENT_WINDOW_MS - 1);

    expect((await callFunction(member, 'getHome', {})).recentPayment).toEqual(receipt);
  });

  it('is no longer offered after 10 minutes', async () => {
    await advanceClock(RECENT_PAYMENT_WINDOW_MS);

    expect((await callFunction(member, 'getHome', {})).recentPayment).toBeNull();
  });
});
