import { spotSchema } from '@contract/quests';

import { createCatalogCache } from '../database/catalogCache';
import { contentRecordSchema } from '../database/contentRecord';
import { defineCollection } from '../database/firestore';

export const spotRecordSchema = contentRecordSchema.extend(spotSchema.shape);

export const spots = defineCollection('spots', spotRecordSchema);

export const activeSpots = createCatalogCache(
  spots,
  spots.where('active', '==', true).orderBy('name'),
);
