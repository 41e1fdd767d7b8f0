import { instantSchema } from '@contract/primitives';
import { advertQuestSchema } from '@contract/quests';
import * as z from 'zod';

import { expirySchema } from '../database/expiry';
import { defineCollection } from '../database/firestore';

const advertPlaybackSchema = z.object({
  id: z.string(),
  quest: advertQuestSchema,
  advertId: z.string(),
  sponsorName: z.string(),
  /** The start plus the advert's duration. */
  claimableAt: instantSchema,
  expiresAt: expirySchema,
});

/**
 * Keyed by the member's uid. A new playback replaces the previous one, so playbacks that overlap
 * in time earn only one key.
 */
export const advertPlaybacks = defineCollection('advertPlaybacks', advertPlaybackSchema);
