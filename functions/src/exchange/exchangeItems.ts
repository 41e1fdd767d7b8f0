import { exchangeItemSchema } from '@contract/exchange';
import type * as z from 'zod';

import { contentRecordSchema } from '../database/contentRecord';
import { defineCollection } from '../database/firestore';

export const MAX_ACTIVE_ITEM_COUNT = 200;

export const exchangeItemRecordSchema = contentRecordSchema.extend(exchangeItemSchema.shape);
export type ExchangeItemRecord = z.infer<typeof exchangeItemRecordSchema>;

export const exchangeItems = defineCollection('exchangeItems', exchangeItemRecordSchema);

export const activeExchangeItems = exchangeItems.where('active', '==', true);
