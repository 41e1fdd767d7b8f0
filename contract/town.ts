import * as z from 'zod';

import type { CallableDefinitions } from './definitions';
import { coordinatesSchema, emptySchema } from './primitives';

/** The public part of the town's settings. A text is empty until the town sets it. */
export const townSchema = z.object({
  name: z.string(),
  mapCenter: coordinatesSchema.nullable(),
  contactName: z.string(),
  contactPhone: z.string(),
  contactEmail: z.string(),
  contactHours: z.string(),
  termsUrl: z.string().nullable(),
});
export type Town = z.infer<typeof townSchema>;

export const townCallables = {
  /** Needs no sign-in: the sign-up screen and a frozen member both show its contents. */
  getTown: { request: emptySchema, response: z.object({ town: townSchema }) },
} satisfies CallableDefinitions;
