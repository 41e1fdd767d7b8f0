import { latitudeSchema, longitudeSchema } from '@contract/primitives';
import * as z from 'zod';

import type { AdminRoute } from '../admin/adminRoute';
import { createContentRoutes } from '../admin/contentRoutes';
import { nameSchema } from '../admin/fieldSchemas';
import { spotRecordSchema, spots } from './spots';

const DEFAULT_RADIUS_M = 100;

const spotFieldsSchema = z.strictObject({
  name: nameSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: z.int().min(10).max(5_000),
  active: z.boolean(),
});

const { radiusM, active } = spotFieldsSchema.shape;
export const newSpotSchema = spotFieldsSchema.extend({
  radiusM: radiusM.default(DEFAULT_RADIUS_M),
  active: active.default(true),
});

export const spotRoutes: AdminRoute[] = createContentRoutes({
  path: '/v1/spots',
  tag: 'Quests',
  noun: 'spot',
  collection: spots,
  recordSchema: spotRecordSchema,
  createSchema: newSpotSchema,
  updateSchema: spotFieldsSchema.partial(),
});
