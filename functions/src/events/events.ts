import { z } from 'zod';

import { contentRecordSchema } from '../database/contentRecord';
import { defineCollection } from '../database/firestore';

export const eventRecordSchema = contentRecordSchema.extend({
  name: z.string(),
  kind: z.enum(['event', 'volunteer']),
  rewardPoints: z.int(),
  startsAt: z.string().nullable(),
  venue: z.string(),
});

export const events = defineCollection('events', eventRecordSchema);
