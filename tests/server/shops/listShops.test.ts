import { callUnchecked } from '@dev/client/callables';

import { createMember } from '../../support/builders/members';
import { callAsTown, createShop } from '../../support/builders/town';

let member;

beforeEach(async () => {
  member = await createMember();
});

async function listShops() {
  return (await callUnchecked(member, 'listShops', {})).shops;
}

it('lists the active shops by name', async () => {
  await createShop({ name: 'Tofu' });
  await createShop({ name: 'Closed', active: false });
  await createShop({ name: 'Bakery' });

  expect((await listShops()).map((shop) => shop.name)).toEqual(['Bakery', 'Tofu']);
});

it('does not reveal a qrToken', async () => {
  await createShop();

  expect((await listShops())[0]).not.toHaveProperty('qrToken');
});

it("shows an operator's change although the list was cached", async () => {
  const shop = await createShop({ name: 'Old name' });
  await listShops();

  await callAsTown('PATCH', `/v1/shops/${shop.id}`, { name: 'New name' });

  expect((await listShops())[0].name).toBe('New name');
});
