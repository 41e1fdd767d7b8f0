import { eventKindSchema } from '@contract/notices';
import { instantSchema } from '@contract/primitives';
import * as z from 'zod';

import { contentRecordSchema } from '../database/contentRecord';
import { defineCollection } from '../database/firestore';

export const eventRecordSchema = contentRecordSchema.extend({
  name: z.string(),
  kind: eventKindSchema,
  rewardPoints: z.int(),
  startsAt: instantSchema.nullable(),
  venue: z.string(),
});

export const events = defineCollection('events', eventRecordSchema);
