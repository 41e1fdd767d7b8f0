import { prizeTableSchema } from '@contract/lottery';

import { defineCollection } from '../database/firestore';

/** One document holds every prize, so that no draw can see a half-edited table. */
export const prizeTableRef = defineCollection('prizeTables', prizeTableSchema).doc('town');
