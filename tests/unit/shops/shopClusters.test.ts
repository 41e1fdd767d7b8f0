import { getBoundingRegion } from '@/utils/getBoundingRegion';
import {
  createClusterIndex,
  getExpansionRegion,
  getZoom,
  listPins,
} from '@screens/shops/shopClusters';

const MAP_WIDTH = 390;
const TOWN_REGION = { lat: 36, lng: 138, latDelta: 0.1, lngDelta: 0.1 };
const TOWN_ZOOM = getZoom(TOWN_REGION, MAP_WIDTH);

/** Shops about 100 m apart, in rows of 60. */
function createShopGrid(shopCount) {
  return Array.from({ length: shopCount }, (_, index) => ({
    id: `shop-${index}`,
    lat: 36 + Math.floor(index / 60) * 0.001,
    lng: 138 + (index % 60) * 0.001,
  }));
}

function listPinsIn(shops, region = getBoundingRegion(shops)) {
  const zoom = getZoom(region, MAP_WIDTH);
  return listPins(createClusterIndex(shops, zoom), region, zoom);
}

it('draws 3,000 shops with fewer than 100 pins', () => {
  expect(listPinsIn(createShopGrid(3000)).length).toBeLessThan(100);
});

it('counts every shop in exactly one pin', () => {
  const pins = listPinsIn(createShopGrid(3000));

  expect(pins.reduce((total, pin) => total + (pin.shopCount ?? 1), 0)).toBe(3000);
});

it('leaves out the shops far outside the region', () => {
  const nearShop = { id: 'near', lat: 36, lng: 138 };
  const farShop = { id: 'far', lat: 37, lng: 138 };

  expect(listPinsIn([nearShop, farShop], TOWN_REGION)).toEqual([nearShop]);
});

it('splits a cluster in its expansion region', () => {
  const shops = createShopGrid(2);
  const [cluster] = listPinsIn(shops, TOWN_REGION);

  const region = getExpansionRegion(shops, cluster, TOWN_ZOOM, MAP_WIDTH);

  expect(listPinsIn(shops, region)).toEqual(shops);
});

it('has no expansion region for shops in one building', () => {
  const building = { lat: 36, lng: 138 };
  const shops = ['first', 'second'].map((id) => ({ id, ...building }));

  expect(getExpansionRegion(shops, building, TOWN_ZOOM, MAP_WIDTH)).toBeNull();
});
