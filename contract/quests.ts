import { z } from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { coordinatesSchema } from './primitives';

export const spotSchema = coordinatesSchema.extend({
  id: z.string(),
  name: z.string(),
  radiusM: z.int(),
});

export const questCallables = {} satisfies CallableDefinitions;

export const questRefusals = {} satisfies RefusalDefinitions;
