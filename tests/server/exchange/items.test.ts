import { callFunction } from '@dev/client/callables';
import { firestore } from '@functions/database/firestore';
import { exchangeItems, MAX_ACTIVE_ITEM_COUNT } from '@functions/exchange/exchangeItems';

import { createExchangeItem, exchangePoints, getStock } from '../../support/builders/exchange';
import { createMember } from '../../support/builders/members';
import { callAsTown } from '../../support/builders/town';

let member;

beforeEach(async () => {
  member = await createMember({ points: 500 });
});

const listItems = async () => (await callFunction(member, 'listExchangeItems', {})).items;
const updateItem = ({ id }, changes) => callAsTown('PATCH', `/v1/exchange-items/${id}`, changes);
const setStock = ({ id }, body) => callAsTown('PUT', `/v1/exchange-items/${id}/stock`, body);

it('lists active items by price, with sold-out ones last', async () => {
  await createExchangeItem({ name: 'Sold out', pricePoints: 100, stock: 0 });
  await createExchangeItem({ name: 'Expensive', pricePoints: 900 });
  await createExchangeItem({ name: 'Cheap', pricePoints: 200 });
  await createExchangeItem({ name: 'Inactive', active: false });

  expect((await listItems()).map(({ name }) => name)).toEqual(['Cheap', 'Expensive', 'Sold out']);
});

it('lists the stock that a sale left', async () => {
  const item = await createExchangeItem({ stock: 5 });
  await listItems();

  await exchangePoints(member, item);

  expect(await listItems()).toMatchObject([{ stock: 4 }]);
});

it.each([
  ['pricePoints', { pricePoints: 0 }],
  ['stock', { stock: -1 }],
  ['kind', { kind: 'cash' }],
  ['imageUrl', { imageUrl: 'ftp://example.jp/bag.png' }],
])('rejects an invalid %s', async (field, fields) => {
  await expect(createExchangeItem(fields)).rejects.toMatchObject({ status: 400, field });
});

it('rejects an active item beyond the 200 that members can see', async () => {
  const item = await createExchangeItem();
  const batch = firestore.batch();
  for (let index = 1; index < MAX_ACTIVE_ITEM_COUNT; index += 1) {
    batch.set(exchangeItems.doc(`item-${index}`), { ...item, id: `item-${index}` });
  }
  await batch.commit();

  await expect(createExchangeItem()).rejects.toMatchObject({ reason: 'too_many_items' });
});

it('sets the stock when it is as expected', async () => {
  const item = await createExchangeItem({ stock: 5 });

  await setStock(item, { expectedStock: 5, stock: 20 });

  expect(await getStock(item)).toBe(20);
});

it('rejects a stock edit that would undo a sale', async () => {
  const item = await createExchangeItem({ stock: 5 });
  await exchangePoints(member, item);

  await expect(setStock(item, { expectedStock: 5, stock: 15 })).rejects.toMatchObject({
    status: 409,
    text: 'The stock is now 4. Check it and send the request again.',
  });
});

it('rejects the stock as a field of an ordinary edit', async () => {
  await expect(updateItem(await createExchangeItem(), { stock: 9 })).rejects.toMatchObject({
    status: 400,
    field: 'stock',
  });
});

it('keeps a sale that is simultaneous with an edit of the name', async () => {
  const item = await createExchangeItem({ stock: 5 });

  await Promise.all([exchangePoints(member, item), updateItem(item, { name: 'Renamed' })]);

  expect(await listItems()).toMatchObject([{ name: 'Renamed', stock: 4 }]);
});
