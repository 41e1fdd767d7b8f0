import type { Coordinates } from '@contract/primitives';

/** The town, its shops and its places are fictional. */
export const DEMO_TOWN_CENTER: Coordinates = { lat: 36.3125, lng: 137.8955 };

export const DEMO_TOWN_SETTINGS = {
  name: 'かぎの森町',
  mapCenter: DEMO_TOWN_CENTER,
  contactName: 'かぎの森町役場 まちづくり課',
  contactPhone: '0000-00-0000',
  contactEmail: 'machikagi@example.jp',
  contactHours: '平日 8:30〜17:15',
  termsUrl: 'https://example.jp/machikagi/terms',
};

const METERS_PER_DEGREE_LAT = 111_000;
const METERS_PER_DEGREE_LNG = 89_700;

/** The point `eastM` east and `northM` north of the town's centre. */
export function getDemoCoordinates(eastM: number, northM: number): Coordinates {
  return {
    lat: Number((DEMO_TOWN_CENTER.lat + northM / METERS_PER_DEGREE_LAT).toFixed(6)),
    lng: Number((DEMO_TOWN_CENTER.lng + eastM / METERS_PER_DEGREE_LNG).toFixed(6)),
  };
}
