import { instantSchema } from '@contract/primitives';
import { answerSchema } from '@contract/surveys';
import type { DocumentReference } from 'firebase-admin/firestore';
import * as z from 'zod';

import { defineCollection } from '../database/firestore';

const surveyAnswersSchema = z.object({
  surveyId: z.string(),
  memberId: z.string(),
  answers: z.array(answerSchema),
  rewardPoints: z.int(),
  createdAt: instantSchema,
});
export type SurveyAnswers = z.infer<typeof surveyAnswersSchema>;

export const surveyAnswers = defineCollection('surveyAnswers', surveyAnswersSchema);

/** One document per pair, which is what limits a member to one submission. */
export function getSurveyAnswersRef(
  memberId: string,
  surveyId: string,
): DocumentReference<SurveyAnswers, SurveyAnswers> {
  return surveyAnswers.doc(`${memberId}_${surveyId}`);
}
