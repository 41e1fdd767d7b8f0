import { QR_TOKEN_LENGTH } from '@contract/payments';
import { shopSchema } from '@contract/shops';
import * as z from 'zod';

import { generateDigits } from '../core/random';
import { contentRecordSchema } from '../database/contentRecord';
import { defineCollection } from '../database/firestore';

export const shopRecordSchema = contentRecordSchema.extend({
  ...shopSchema.shape,
  qrToken: z.string(),
});
export type ShopRecord = z.infer<typeof shopRecordSchema>;

export const shops = defineCollection('shops', shopRecordSchema);

export function generateQrToken(): string {
  return generateDigits(QR_TOKEN_LENGTH);
}
