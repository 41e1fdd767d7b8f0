import * as z from 'zod';

import type { CallableDefinitions } from './definitions';
import { emptySchema, latitudeSchema, longitudeSchema } from './primitives';

export const genreSchema = z.enum([
  'restaurant',
  'grocery',
  'retail',
  'beauty',
  'health',
  'service',
  'lodging',
  'leisure',
  'other',
]);
export type Genre = z.infer<typeof genreSchema>;

/** A shop as members see it. `area`, `address` and `hours` are empty when unknown. */
export const shopSchema = z.object({
  id: z.string(),
  name: z.string(),
  genre: genreSchema,
  area: z.string(),
  address: z.string(),
  lat: latitudeSchema,
  lng: longitudeSchema,
  hours: z.string(),
});
export type Shop = z.infer<typeof shopSchema>;

export const shopCallables = {
  listShops: { request: emptySchema, response: z.object({ shops: z.array(shopSchema) }) },
} satisfies CallableDefinitions;
