import { callFunction, callUnchecked } from '@dev/client/callables';

import { createMember } from '../../support/builders/members';
import { createShop } from '../../support/builders/town';

const NOT_MEMBER_SHOP = { status: 404, text: 'This code is not a member shop.' };

it('returns the shop with the current wallet', async () => {
  const member = await createMember({ points: 500 });
  const { id, qrToken } = await createShop({ name: 'Sakura Sweets' });

  expect(await callFunction(member, 'getShopByQrToken', { qrToken })).toMatchObject({
    shop: { id, name: 'Sakura Sweets' },
    wallet: { points: 500, keys: 0 },
  });
});

it("does not reveal the shop's stored fields", async () => {
  const { qrToken } = await createShop();

  const { shop } = await callUnchecked(await createMember(), 'getShopByQrToken', { qrToken });

  expect(Object.keys(shop).sort().join()).toBe('address,area,genre,hours,id,lat,lng,name');
});

it('accepts a code typed in full-width groups', async () => {
  const shop = await createShop();
  const qrToken = shop.qrToken
    .replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])
    .replace(/.{4}/g, '$&　');

  const response = await callFunction(await createMember(), 'getShopByQrToken', { qrToken });

  expect(response.shop.id).toBe(shop.id);
});

it('rejects an unknown code', async () => {
  await expect(
    callFunction(await createMember(), 'getShopByQrToken', { qrToken: '000000000000' }),
  ).rejects.toMatchObject(NOT_MEMBER_SHOP);
});

it('rejects the code of an inactive shop', async () => {
  const { qrToken } = await createShop({ active: false });

  await expect(
    callFunction(await createMember(), 'getShopByQrToken', { qrToken }),
  ).rejects.toMatchObject(NOT_MEMBER_SHOP);
});
