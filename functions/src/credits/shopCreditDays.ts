import { getStartOfLocalDate, toJapanTime } from '@contract/japanTime';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';

import { expirySchema } from '../database/expiry';
import { defineCollection } from '../database/firestore';

const RETENTION_DAYS = 7;

const shopCreditDaySchema = z.object({
  /** The day's purchase points, less those that were reversed or corrected. */
  issuedPoints: z.int(),
  expiresAt: expirySchema,
});
type ShopCreditDay = z.infer<typeof shopCreditDaySchema>;

/** Serves only the daily limit. Payments never touch it, and settlement reads the rows. */
const shopCreditDays = defineCollection('shopCreditDays', shopCreditDaySchema);

export function getShopCreditDayRef(
  shopId: string,
  localDate: string,
): DocumentReference<ShopCreditDay, ShopCreditDay> {
  return shopCreditDays.doc(`${shopId}_${localDate}`);
}

export function createShopCreditDay(localDate: string, issuedPoints: number): ShopCreditDay {
  const expiry = toJapanTime(getStartOfLocalDate(localDate)).add(RETENTION_DAYS, 'day');
  return { issuedPoints, expiresAt: Timestamp.fromMillis(expiry.valueOf()) };
}
