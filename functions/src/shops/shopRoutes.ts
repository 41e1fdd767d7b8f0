import { latitudeSchema, longitudeSchema } from '@contract/primitives';
import { genreSchema } from '@contract/shops';
import * as z from 'zod';

import type { AdminRoute } from '../admin/adminRoute';
import { createContentRoutes } from '../admin/contentRoutes';
import { nameSchema } from '../admin/fieldSchemas';
import { generateQrToken, shopRecordSchema, shops } from './shops';

const shopFieldsSchema = z.strictObject({
  name: nameSchema,
  genre: genreSchema,
  area: z.string().trim().max(50),
  address: z.string().trim().max(200),
  lat: latitudeSchema,
  lng: longitudeSchema,
  hours: z.string().trim().max(200),
  active: z.boolean(),
});

const { genre, area, address, hours, active } = shopFieldsSchema.shape;
export const newShopSchema = shopFieldsSchema.extend({
  genre: genre.default('other'),
  area: area.default(''),
  address: address.default(''),
  hours: hours.default(''),
  active: active.default(true),
});

export const shopRoutes: AdminRoute[] = createContentRoutes({
  path: '/v1/shops',
  tag: 'Shops',
  noun: 'shop',
  collection: shops,
  recordSchema: shopRecordSchema,
  createSchema: newShopSchema,
  updateSchema: shopFieldsSchema.partial(),
  generateFields: () => ({ qrToken: generateQrToken() }),
});
