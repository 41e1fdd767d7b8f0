import { callAsTown, createShop } from '../../support/builders/town';

async function listShopNames(query) {
  const { records, nextCursor } = await callAsTown('GET', `/v1/shops?${query}`);
  return { names: records.map((shop) => shop.name), nextCursor };
}

it('gives a new shop a 12-digit qrToken', async () => {
  expect((await createShop()).qrToken).toMatch(/^\d{12}$/);
});

it('fills the optional fields of a new record', async () => {
  const shop = await callAsTown('POST', '/v1/shops', { name: 'Tofu', lat: 36, lng: 137 });

  expect(shop).toMatchObject({ genre: 'other', area: '', address: '', hours: '', active: true });
});

it('changes only the fields that an update names', async () => {
  const shop = await createShop({ active: false });

  const updatedShop = await callAsTown('PATCH', `/v1/shops/${shop.id}`, { hours: '24h' });

  expect(updatedShop).toEqual({ ...shop, hours: '24h', updatedAt: expect.any(String) });
});

it('keeps a deactivated record', async () => {
  const shop = await createShop();

  await callAsTown('POST', `/v1/shops/${shop.id}/deactivate`);

  expect((await callAsTown('GET', `/v1/shops/${shop.id}`)).active).toBe(false);
});

it('pages the list, newest first', async () => {
  for (const name of ['First', 'Second', 'Third']) await createShop({ name });

  const firstPage = await listShopNames('limit=2');
  const secondPage = await listShopNames(`limit=2&cursor=${firstPage.nextCursor}`);

  expect(firstPage.names).toEqual(['Third', 'Second']);
  expect(secondPage).toEqual({ names: ['First'], nextCursor: null });
});

it.each([
  ['lat', 91],
  ['name', '   '],
  ['genre', 'casino'],
  ['qrToken', '111122223333'],
])('rejects %s=%j and names the field', async (field, value) => {
  await expect(createShop({ [field]: value })).rejects.toMatchObject({
    status: 400,
    reason: 'invalid_field',
    field,
  });
});

it('answers 404 for an unknown id', async () => {
  await expect(callAsTown('PATCH', '/v1/shops/unknown', {})).rejects.toMatchObject({
    status: 404,
    reason: 'record_not_found',
  });
});

it('answers 404 for an unknown route', async () => {
  await expect(callAsTown('GET', '/v1/unknown')).rejects.toMatchObject({
    status: 404,
    reason: 'route_not_found',
  });
});
