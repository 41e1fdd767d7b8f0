import { getLocalDate } from '@contract/japanTime';
import { questProgressSchema } from '@contract/quests';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';

import { defineCollection } from '../database/firestore';

const questDaySchema = questProgressSchema.extend({ memberId: z.string() });
export type QuestDay = z.infer<typeof questDaySchema>;

/** A day's key counts commit with the ledger rows that they count, so a limit needs no query. */
export const questDays = defineCollection('questDays', questDaySchema);

export function getQuestDayRef(memberId: string, now: Date): DocumentReference<QuestDay, QuestDay> {
  return questDays.doc(`${memberId}_${getLocalDate(now)}`);
}

export function createQuestDay(memberId: string): QuestDay {
  return { memberId, steps: 0, advertKeyCounts: { video: 0, health: 0 }, checkedInSpotIds: [] };
}
