import { getBoundingRegion } from '@/utils/getBoundingRegion';
import { createClusterIndex, getExpansionRegion, listPins } from '@screens/shops/shopClusters';

const MAP_WIDTH = 390;
const TOWN_REGION = { lat: 36, lng: 138, latDelta: 0.1, lngDelta: 0.1 };

/** Shops about 100 m apart, in rows of 60. */
function createShopGrid(shopCount) {
  return Array.from({ length: shopCount }, (_, index) => ({
    id: `shop-${index}`,
    lat: 36 + Math.floor(index / 60) * 0.001,
    lng: 138 + (index % 60) * 0.001,
  }));
}

function listAllPins(shops) {
  return listPins(createClusterIndex(shops), getBoundingRegion(shops), MAP_WIDTH);
}

it('draws 3,000 shops with fewer than 100 pins', () => {
  expect(listAllPins(createShopGrid(3000)).length).toBeLessThan(100);
});

it('counts every shop in exactly one pin', () => {
  const pins = listAllPins(createShopGrid(3000));

  expect(pins.reduce((total, pin) => total + (pin.shopCount ?? 1), 0)).toBe(3000);
});

it('leaves out the shops far outside the region', () => {
  const nearShop = { id: 'near', lat: 36, lng: 138 };
  const index = createClusterIndex([nearShop, { id: 'far', lat: 37, lng: 138 }]);

  expect(listPins(index, TOWN_REGION, MAP_WIDTH)).toEqual([nearShop]);
});

it('splits a cluster in its expansion region', () => {
  const shops = createShopGrid(2);
  const index = createClusterIndex(shops);
  const [cluster] = listPins(index, TOWN_REGION, MAP_WIDTH);

  const region = getExpansionRegion(index, cluster, MAP_WIDTH);

  expect(listPins(index, region, MAP_WIDTH)).toEqual(shops);
});
