import { callFunction } from '@dev/client/callables';
import { payShop } from '@dev/client/members';

import { createMember } from '../../support/builders/members';
import { createNotices } from '../../support/builders/notices';
import { createShop } from '../../support/builders/town';
import { takeFirestoreUsage } from '../../support/firestoreMeter';

async function measureUsage(action) {
  takeFirestoreUsage();
  await action();
  return takeFirestoreUsage();
}

it('makes a payment in two round trips', async () => {
  const member = await createMember({ points: 500 });
  const shop = await createShop();

  const usage = await measureUsage(() => payShop(member, shop, 300));

  expect(usage).toMatchObject({ roundTrips: 2, reads: 4, writes: 3 });
});

it('reads the same documents for Home however many notices exist', async () => {
  const member = await createMember();
  const usageBefore = await measureUsage(() => callFunction(member, 'getHome', {}));
  await createNotices(5);

  const usageAfter = await measureUsage(() => callFunction(member, 'getHome', {}));

  expect(usageAfter.reads).toBe(usageBefore.reads);
});

it('reads no shop when the list is unchanged', async () => {
  const member = await createMember();
  await createShop();
  await callFunction(member, 'listShops', {});

  const usage = await measureUsage(() => callFunction(member, 'listShops', {}));

  expect(usage).toMatchObject({ roundTrips: 1, reads: 2 });
});
