import { advertSchema } from '@contract/quests';
import type * as z from 'zod';

import { createCatalogCache } from '../database/catalogCache';
import { contentRecordSchema } from '../database/contentRecord';
import { defineCollection } from '../database/firestore';

export const advertRecordSchema = contentRecordSchema.extend(advertSchema.shape);
export type AdvertRecord = z.infer<typeof advertRecordSchema>;

export const adverts = defineCollection('adverts', advertRecordSchema);

export const activeAdverts = createCatalogCache(adverts, adverts.where('active', '==', true));
