import { getLocalDate } from '@contract/japanTime';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { defineCollection } from '../database/firestore';

const questDaySchema = z.object({ memberId: z.string(), steps: z.int() });
export type QuestDay = z.infer<typeof questDaySchema>;

export const questDays = defineCollection('questDays', questDaySchema);

export function getQuestDayRef(memberId: string, now: Date): DocumentReference<QuestDay, QuestDay> {
  return questDays.doc(`${memberId}_${getLocalDate(now)}`);
}
