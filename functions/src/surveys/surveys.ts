import { hash } from 'node:crypto';

import { instantSchema } from '@contract/primitives';
import { questionSchema, type SurveySummary } from '@contract/surveys';
import * as z from 'zod';

import { Refusal } from '../core/refusal';
import { contentRecordSchema } from '../database/contentRecord';
import { defineCollection } from '../database/firestore';
import type { SurveyAnswers } from './surveyAnswers';

export const surveyRecordSchema = contentRecordSchema.extend({
  title: z.string(),
  description: z.string(),
  rewardPoints: z.int(),
  opensAt: instantSchema,
  /** The first instant at which answers are refused. */
  closesAt: instantSchema,
  questions: z.array(questionSchema),
});
export type SurveyRecord = z.infer<typeof surveyRecordSchema>;

export const surveys = defineCollection('surveys', surveyRecordSchema);

export function isSurveyVisible(survey: SurveyRecord, now: Date): boolean {
  return survey.active && survey.opensAt <= now.toISOString();
}

export function requireVisibleSurvey(
  survey: SurveyRecord | undefined,
  surveyId: string,
  now: Date,
): SurveyRecord {
  if (survey && isSurveyVisible(survey, now)) return survey;
  throw new Refusal('survey_not_found', `No active, opened survey has surveyId=${surveyId}`);
}

export function isSurveyClosed(survey: SurveyRecord, now: Date): boolean {
  return survey.closesAt <= now.toISOString();
}

export function getSurveyRevision({ questions, rewardPoints }: SurveyRecord): string {
  return hash('sha256', JSON.stringify([questions, rewardPoints]));
}

export function createSurveySummary(
  survey: SurveyRecord,
  submitted: SurveyAnswers | undefined,
  now: Date,
): SurveySummary {
  const summary = { ...survey, questionCount: survey.questions.length };
  if (submitted) return { ...summary, rewardPoints: submitted.rewardPoints, status: 'answered' };
  return { ...summary, status: isSurveyClosed(survey, now) ? 'closed' : 'open' };
}
