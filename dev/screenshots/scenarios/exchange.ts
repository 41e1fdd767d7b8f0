import { formatPoints } from '@/utils/formatNumber';

import { callFunction } from '../../client/callables';
import type { Scenarios } from '../phone';

export const scenarios: Scenarios = {
  async items(phone, town) {
    await phone.launch({ member: town.member });
    await phone.navigate('Exchange');
    await phone.capture('all');
    await phone.tapText('図書館に絵本をおくる');
    await phone.tap('exchange.donation.submit');
    await phone.capture('donation-confirm');
    await phone.tap('common.cancel');
    await phone.tap('common.back');
    await phone.page
      .getByRole('button', { name: phone.t('exchange.kinds.goods'), exact: true })
      .click();
    await phone.navigate('Orders');
    await phone.capture('no-orders');
    await phone.tap('common.back');
    await phone.tapText('かぎの森産 こしひかり 2kg');
    await phone.capture('not-enough');
  },
  async order(phone, town) {
    const { items } = await callFunction(town.member, 'listExchangeItems', {});
    const soldOutItem = items.find(({ stock }) => stock === 0);
    await phone.launch({ member: town.member });
    await phone.navigate('Exchange');
    await phone.tapText('まちかぎトートバッグ');
    await phone.capture('item');
    await phone.tap('exchange.order.submit');
    await phone.capture('confirm');
    phone.refuse('createExchange', 'price_changed', { pricePoints: 450 });
    await phone.tap('exchange.order.confirm', { points: formatPoints(400) });
    await phone.capture('price-changed');
    await phone.tap('common.close');
    await phone.navigate('ExchangeItem', { itemId: soldOutItem?.id ?? '' });
    await phone.capture('sold-out');
  },
  async orders(phone, town) {
    const { orders } = await callFunction(town.regular, 'listOrders', {});
    await phone.launch({ member: town.regular });
    await phone.navigate('Exchange');
    await phone.scrollToEnd();
    await phone.capture('items-end');
    await phone.navigate('Orders');
    await phone.capture('list');
    for (const order of orders) {
      await phone.navigate('OrderDetail', { order });
      await phone.capture(order.status);
      if (order.status === 'handed_over') continue;
      await phone.navigate('ExchangeComplete', { order });
      await phone.capture(`complete-${order.kind}`);
      await phone.scrollToEnd();
      await phone.capture(`complete-${order.kind}-end`);
      await phone.tap('common.done');
    }
  },
  async states(phone, town) {
    phone.rewrite('listExchangeItems', (response) => ({ ...response, items: [] }));
    await phone.launch({ member: town.regular });
    await phone.navigate('Exchange');
    await phone.capture('items');
    await phone.navigate('ExchangeItem', { itemId: 'withdrawn' });
    await phone.capture('not-found');
    phone.fail('listOrders');
    await phone.navigate('Orders');
    await phone.capture('error');
  },
  async loading(phone, town) {
    phone.hang('listExchangeItems');
    await phone.launch({ member: town.member });
    await phone.navigate('Exchange');
  },
  async error(phone, town) {
    phone.fail('listExchangeItems');
    await phone.launch({ member: town.member });
    await phone.navigate('Exchange');
  },
  async noImages(phone, town) {
    phone.rewrite('listExchangeItems', (response) => ({
      ...response,
      items: response.items
        .filter(({ kind }) => kind !== 'goods')
        .map((item) => ({ ...item, imageUrl: null })),
    }));
    await phone.launch({ member: town.member });
    await phone.navigate('Exchange');
    await phone.capture('list');
    await phone.tap('exchange.kinds.goods');
    await phone.capture('no-match');
  },
  async busy(phone, town) {
    await phone.launch({ member: town.member });
    await phone.navigate('Exchange');
    await phone.tapText('まちかぎトートバッグ');
    await phone.tap('exchange.order.submit');
    phone.hang('createExchange');
    await phone.tap('exchange.order.confirm', { points: formatPoints(400) });
  },
};
