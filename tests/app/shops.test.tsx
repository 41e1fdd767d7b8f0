import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import MapStandIn from '@dev/standIns/map/MapStandIn';

import { getButton } from '../support/app/screenActions';
import { createMember } from '../support/builders/members';
import { createShop } from '../support/builders/town';
import { network, renderApp } from '../support/renderApp';

async function openShops(shops = []) {
  for (const fields of shops) await createShop(fields);
  const phone = await renderApp({ member: await createMember() });
  await phone.navigate('Tabs', { screen: 'Shops' });
  return phone;
}

async function openMap(shops) {
  const phone = await openShops(shops);
  fireEvent.press(screen.getByRole('radio', { name: 'Map' }));
  return phone;
}

function getKeywordField() {
  return screen.getByLabelText('Name or address');
}

function getListedNames() {
  return screen
    .queryAllByTestId('shop-name')
    .map((name) => name.props.children)
    .sort();
}

describe('the keyword', () => {
  it('finds katakana and half-width names by hiragana', async () => {
    await openShops([{ name: 'ラーメン 麦の穂' }, { name: 'ﾗｰﾒﾝ横丁' }, { name: '本町書店' }]);

    fireEvent.changeText(getKeywordField(), 'らーめん');

    await screen.findByText('2 shops');
    expect(getListedNames()).toEqual(['ラーメン 麦の穂', 'ﾗｰﾒﾝ横丁']);
  });

  it('stays in the same field, exactly as typed, at each step of a composition', async () => {
    await openShops([{ name: 'ラーメン 麦の穂' }]);
    const field = getKeywordField();

    for (const text of ['ｒ', 'ら', 'らーｍ', 'らーめん', 'ラーメン']) {
      fireEvent.changeText(field, text);

      expect(field).toBeOnTheScreen();
      expect(field).toHaveDisplayValue(text, { normalizer: (value) => value });
    }
  });

  it('offers to show all shops when nothing matches', async () => {
    await openShops([{ name: 'Sakura Sweets' }]);
    fireEvent.changeText(getKeywordField(), 'sushi');

    fireEvent.press(await screen.findByRole('button', { name: 'Show all shops' }));

    expect(await screen.findByText('Sakura Sweets')).toBeOnTheScreen();
  });

  it('announces the number of matches to screen readers', async () => {
    await openShops([{ name: 'Sakura Sweets' }, { name: 'Hill Books' }]);

    fireEvent.changeText(getKeywordField(), 'sakura');

    await screen.findByText('1 shop');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 shop');
  });
});

describe('the list', () => {
  it('says that the town has no shops yet', async () => {
    await openShops();

    expect(screen.getByText('No shops yet')).toBeOnTheScreen();
  });

  it('loads on Retry after a server error', async () => {
    network.respondWithStatus('listShops', 503, { times: 1 });
    await openShops([{ name: 'Sakura Sweets' }]);

    fireEvent.press(getButton('Retry'));

    expect(await screen.findByText('Sakura Sweets')).toBeOnTheScreen();
  });

  it('fetches once for filtering and the detail screen', async () => {
    const phone = await openShops([{ name: 'Sakura Sweets', genre: 'grocery' }]);

    fireEvent.press(getButton('Groceries'));
    fireEvent.press(screen.getByText('Sakura Sweets'));
    await phone.waitForRoute('ShopDetail');

    expect(network.getCallCount('listShops')).toBe(1);
  });
});

describe('the map', () => {
  it('shows the card of a tapped pin', async () => {
    await openMap([
      { name: 'West', lng: 137.89 },
      { name: 'East', lng: 137.9 },
    ]);

    fireEvent.press(screen.getByLabelText('East'));

    expect(getListedNames()).toEqual(['East']);
  });

  it('moves a tapped pin above its card', async () => {
    await openMap([{ name: 'Sakura Sweets', lat: 36, lng: 138 }]);

    fireEvent.press(screen.getByTestId('map-marker'));

    expect(screen.UNSAFE_getByType(MapStandIn).props.targetRegion.lat).toBeLessThan(36);
  });

  it('closes the card on a second tap of its pin', async () => {
    await openMap([{ name: 'Sakura Sweets' }]);
    fireEvent.press(screen.getByTestId('map-marker'));

    fireEvent.press(screen.getByTestId('map-marker'));

    expect(getListedNames()).toEqual([]);
  });

  it('zooms into a tapped cluster', async () => {
    await openMap([
      { name: 'Bakery', lng: 137.8 },
      { name: 'Florist', lng: 137.801 },
      { name: 'Far Inn', lng: 138 },
    ]);

    fireEvent.press(screen.getByLabelText('2 shops'));

    expect(await screen.findByLabelText('Florist')).toBeOnTheScreen();
  });

  it('lists the shops that share a building', async () => {
    await openMap([{ name: 'Downstairs' }, { name: 'Upstairs' }]);

    fireEvent.press(screen.getByLabelText('2 shops'));

    expect(getListedNames()).toEqual(['Downstairs', 'Upstairs']);
  });
});

describe('the detail screen', () => {
  async function openDetail(shopId) {
    const phone = await renderApp({ member: await createMember() });
    await phone.navigate('ShopDetail', { shopId });
    return phone;
  }

  it('shows the name, genre, address, hours and pin', async () => {
    const shop = await createShop({ genre: 'beauty', address: '3-4 Kawabata', hours: '10-19' });

    await openDetail(shop.id);

    expect(screen.getByRole('heading', { name: shop.name })).toBeOnTheScreen();
    expect(screen.getByText('Beauty')).toBeOnTheScreen();
    expect(screen.getByText('3-4 Kawabata')).toBeOnTheScreen();
    expect(screen.getByText('10-19')).toBeOnTheScreen();
    expect(screen.getByTestId('map-marker')).toHaveAccessibleName(shop.name);
  });

  it('says that an inactive shop is not listed', async () => {
    const shop = await createShop({ active: false });

    await openDetail(shop.id);

    expect(screen.getByText('This shop is not listed')).toBeOnTheScreen();
  });

  it('leads to the scanner', async () => {
    const phone = await openDetail((await createShop()).id);

    fireEvent.press(getButton('Scan to pay'));

    expect(phone.getRouteName()).toBe('Pay');
  });
});
