import { townSchema } from '@contract/town';
import * as z from 'zod';

import { defineCollection } from '../database/firestore';

export const settingsSchema = townSchema.extend({
  /** A purchase earns 1 point for each full multiple of this amount. */
  yenPerPoint: z.int(),
  maxPointsPerPurchase: z.int(),
  /** The most purchase points that one shop can issue on one day. */
  maxPointsPerShopDay: z.int(),
  /** The countries, as ISO 3166-1 alpha-2 codes, whose mobile numbers can receive SMS codes. */
  smsCountries: z.array(z.string()),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  name: '',
  mapCenter: null,
  contactName: '',
  contactPhone: '',
  contactEmail: '',
  contactHours: '',
  termsUrl: null,
  yenPerPoint: 100,
  maxPointsPerPurchase: 5_000,
  maxPointsPerShopDay: 50_000,
  smsCountries: ['JP'],
};

/** The document does not exist until the town first changes a setting: use `DEFAULT_SETTINGS`. */
export const settingsRef = defineCollection('settings', settingsSchema).doc('town');

export async function readSettings(): Promise<Settings> {
  return (await settingsRef.get()).data() ?? DEFAULT_SETTINGS;
}
