import { createShopIndex, EMPTY_FILTER, filterShops } from '@screens/shops/shopSearch';

function createShop(fields) {
  return { name: 'Shop', genre: 'other', area: '', address: '', ...fields };
}

function searchNames(shops, keyword) {
  const index = createShopIndex(shops.map(createShop));
  return filterShops(index, { ...EMPTY_FILTER, keyword }).map((shop) => shop.name);
}

it.each([
  ['らーめん', 'ラーメン 麦の穂'],
  ['ﾗｰﾒﾝ', 'らーめん 麦の穂'],
  ['ぱん', 'ﾊﾟﾝ工房'],
  ['CAFE', 'Cafe Platform'],
  ['a-まーと', 'Ａ−マート'],
  ['bee', 'Ｂｅｅ'],
  ['和菓子さくら', '和菓子　さくら堂'],
  ['さくら　和菓子', '和菓子 さくら堂'],
  ['(本店)', 'かぎや（本店）'],
])('matches the keyword %s to %s', (keyword, name) => {
  expect(searchNames([{ name }, { name: '本町書店' }], keyword)).toEqual([name]);
});

it('matches the address', () => {
  const shops = [{ name: 'Near', address: '川端１丁目' }, { name: 'Far' }];

  expect(searchNames(shops, '川端1')).toEqual(['Near']);
});

it('needs every word of the keyword to match', () => {
  expect(searchNames([{ name: 'Cafe Platform' }], 'cafe river')).toEqual([]);
});

it('matches every shop to a blank keyword', () => {
  expect(searchNames([{ name: 'First' }, { name: 'Second' }], ' 　')).toEqual(['First', 'Second']);
});

it('lists the named areas with the most shops first', () => {
  const shops = ['駅前', '', '本町', '本町'].map((area) => createShop({ area }));

  expect(createShopIndex(shops).areas).toEqual(['本町', '駅前']);
});

it('lists only the genres that have a shop', () => {
  const shops = ['beauty', 'restaurant'].map((genre) => createShop({ genre }));

  expect(createShopIndex(shops).genres).toEqual(['restaurant', 'beauty']);
});
