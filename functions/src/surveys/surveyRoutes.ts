import { isDeepStrictEqual } from 'node:util';

import { MAX_OPTION_COUNT, MAX_QUESTION_COUNT } from '@contract/surveys';
import * as z from 'zod';

import type { AdminRoute } from '../admin/adminRoute';
import { createContentRoutes, type RecordChange } from '../admin/contentRoutes';
import { createInvalidFieldRefusal, dateTimeSchema, nameSchema } from '../admin/fieldSchemas';
import { Refusal } from '../core/refusal';
import { surveyAnswers } from './surveyAnswers';
import { surveyRecordSchema, surveys, type SurveyRecord } from './surveys';

const questionFields = {
  text: z.string().trim().min(1).max(300),
  isRequired: z.boolean().default(true),
};

const newQuestionSchema = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.enum(['single', 'multiple']),
    ...questionFields,
    options: z.array(nameSchema).min(2).max(MAX_OPTION_COUNT),
  }),
  z.strictObject({
    type: z.literal('text'),
    ...questionFields,
    options: z.array(z.string()).max(0).default([]),
  }),
]);

const surveyFieldsSchema = z.strictObject({
  title: nameSchema,
  description: z.string().trim().max(1_000),
  rewardPoints: z.int().min(0).max(10_000).describe('0 for no points'),
  opensAt: dateTimeSchema,
  closesAt: dateTimeSchema,
  questions: z
    .array(newQuestionSchema)
    .min(1)
    .max(MAX_QUESTION_COUNT)
    .describe('Cannot change once the survey has answers'),
  active: z.boolean(),
});
const { description, rewardPoints, opensAt, active } = surveyFieldsSchema.shape;

async function validateChange(change: RecordChange<SurveyRecord>): Promise<void> {
  const { context, transaction, previous, record } = change;
  if (record.closesAt <= record.opensAt) {
    const problem =
      context.locale === 'ja' ? 'opensAt より後にしてください' : 'must be after opensAt';
    throw createInvalidFieldRefusal({ field: 'closesAt', problem });
  }
  if (!previous || isDeepStrictEqual(previous.questions, record.questions)) return;

  const answers = await transaction.get(surveyAnswers.where('surveyId', '==', record.id).limit(1));
  if (!answers.empty) {
    const message = `surveyId=${record.id} has answers`;
    throw new Refusal('survey_questions_locked', message, { field: 'questions' });
  }
}

export const surveyRoutes: AdminRoute[] = createContentRoutes({
  path: '/v1/surveys',
  tag: 'Surveys',
  noun: 'survey',
  collection: surveys,
  recordSchema: surveyRecordSchema,
  createSchema: surveyFieldsSchema.extend({
    description: description.default(''),
    rewardPoints: rewardPoints.default(0),
    opensAt: opensAt.optional().describe('Default: now'),
    active: active.default(true),
  }),
  updateSchema: surveyFieldsSchema.partial(),
  generateFields: ({ now }) => ({ opensAt: now.toISOString() }),
  beforeSave: validateChange,
});
