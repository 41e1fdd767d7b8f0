import type { Shop } from '@contract/shops';

import type { DemoTown } from '../../demoTown/demoTown';
import type { Phone, Scenarios } from '../phone';

const LONG_SHOP_NAME =
  '手づくり和菓子と季節の甘味・お茶の店 さくら堂 かぎの森本町一丁目時計台前本店';

async function openShops(phone: Phone, town: DemoTown): Promise<void> {
  await phone.launch({ member: town.regular });
  await phone.navigate('Tabs', { screen: 'Shops' });
}

/** Scatters 75 copies of each demo shop around it, which makes 3,000. */
function multiplyShops(shops: Shop[]): Shop[] {
  return shops.flatMap((shop) =>
    Array.from({ length: 75 }, (_, index) => ({
      ...shop,
      id: `${shop.id}-${index}`,
      name: index === 0 ? LONG_SHOP_NAME : `${shop.name} ${index}号店`,
      lat: shop.lat + Math.sin(index) * index * 0.0001,
      lng: shop.lng + Math.cos(index) * index * 0.0001,
    })),
  );
}

export const scenarios: Scenarios = {
  async shops(phone, town) {
    await openShops(phone, town);
    await phone.tap('shops.area');
    await phone.capture('areas');
    await phone.tapText('本町');
    await phone.capture('list');
    await phone.tap('shops.viewModes.map');
    // Which shops are clustered depends on the width, and only a cluster's marker has a number.
    await phone.page.getByTestId('map-marker').filter({ hasNotText: /\d/ }).first().click();
    await phone.capture('map');
    await phone.tap('shops.viewModes.list');
    await phone.fill('shops.keyword', 'すし');
    await phone.capture('no-match');
    await phone.fill('shops.keyword', 'さくら');
    await phone.tapText('和菓子 さくら堂');
    await phone.capture('detail');
  },
  async large(phone, town) {
    phone.rewrite('listShops', ({ shops }) => ({ shops: multiplyShops(shops) }));
    await openShops(phone, town);
    await phone.capture('list');
    await phone.tap('shops.viewModes.map');
    await phone.capture('map');
  },
  async empty(phone, town) {
    phone.respond('listShops', { shops: [] });
    await openShops(phone, town);
    await phone.capture();
    await phone.navigate('ShopDetail', { shopId: 'closed-shop' });
    await phone.capture('not-found');
  },
  async loading(phone, town) {
    phone.hang('listShops');
    await openShops(phone, town);
  },
  async error(phone, town) {
    phone.fail('listShops');
    await openShops(phone, town);
  },
  async keyboard(phone, town) {
    await openShops(phone, town);
    await phone.fill('shops.keyword', 'さくら');
    await phone.showKeyboard();
  },
  async notices(phone, town) {
    phone.fail('listNotices');
    await openShops(phone, town);
    await phone.fill('shops.keyword', 'さくら');
    await phone.tapText('和菓子 さくら堂');
    await phone.scrollToEnd();
    await phone.capture('error');
    phone.respond('listNotices', { notices: [], nextCursor: null, unreadNoticeCount: 0 });
    await phone.tap('common.retry');
    await phone.scrollToEnd();
    await phone.capture('empty');
  },
};
