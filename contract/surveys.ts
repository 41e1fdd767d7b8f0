import * as z from 'zod';

import type { CallableDefinitions, RefusalDefinitions } from './definitions';
import { walletSchema } from './ledger';
import { emptySchema, idempotencyKeySchema, idSchema, instantSchema } from './primitives';

export const MAX_QUESTION_COUNT = 30;
export const MAX_OPTION_COUNT = 20;
export const MAX_ANSWER_LENGTH = 1_000;

export const questionSchema = z.object({
  type: z.enum(['single', 'multiple', 'text']),
  text: z.string(),
  isRequired: z.boolean(),
  /** Empty for a text question. */
  options: z.array(z.string()),
});
export type Question = z.infer<typeof questionSchema>;

/** `answers[n]` belongs to `questions[n]`. A skipped question has both fields empty. */
export const answerSchema = z.object({
  optionIndexes: z.array(z.int().min(0)).max(MAX_OPTION_COUNT),
  text: z.string().trim().max(MAX_ANSWER_LENGTH),
});
export type Answer = z.infer<typeof answerSchema>;

export function isAnswerEmpty({ optionIndexes, text }: Answer): boolean {
  return optionIndexes.length === 0 && text.trim() === '';
}

function isAnswerValid(question: Question, answer: Answer): boolean {
  if (isAnswerEmpty(answer)) return !question.isRequired;
  const { optionIndexes, text } = answer;
  if (question.type === 'text') return optionIndexes.length === 0;
  return (
    text === '' &&
    (question.type === 'multiple' || optionIndexes.length === 1) &&
    new Set(optionIndexes).size === optionIndexes.length &&
    optionIndexes.every((optionIndex) => optionIndex < question.options.length)
  );
}

/** The indexes of the questions whose answer is missing or does not fit. */
export function findInvalidAnswerIndexes(questions: Question[], answers: Answer[]): number[] {
  return questions.flatMap((question, index) => {
    const answer = answers[index];
    return answer && isAnswerValid(question, answer) ? [] : [index];
  });
}

const surveySummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  /** For an answered survey, the points that the member received. */
  rewardPoints: z.int(),
  closesAt: instantSchema,
  questionCount: z.int(),
  status: z.enum(['open', 'answered', 'closed']),
});
export type SurveySummary = z.infer<typeof surveySummarySchema>;

const surveySchema = surveySummarySchema.extend({
  description: z.string(),
  questions: z.array(questionSchema),
  /** Changes with the questions and the reward. */
  revision: z.string(),
  /** The member's own answers, once submitted. */
  answers: z.array(answerSchema).nullable(),
});
export type Survey = z.infer<typeof surveySchema>;

export const surveyResultSchema = z.object({ rewardPoints: z.int() });

export const surveyCallables = {
  listSurveys: {
    request: emptySchema,
    response: z.object({ surveys: z.array(surveySummarySchema) }),
  },
  getSurvey: {
    request: z.object({ surveyId: idSchema }),
    response: z.object({ survey: surveySchema, wallet: walletSchema }),
  },
  submitSurvey: {
    request: z.object({
      surveyId: idSchema,
      /** The revision that the member saw. */
      revision: z.string().max(64),
      answers: z.array(answerSchema).max(MAX_QUESTION_COUNT),
      idempotencyKey: idempotencyKeySchema,
    }),
    response: surveyResultSchema.extend({ wallet: walletSchema }),
  },
} satisfies CallableDefinitions;

export const surveyRefusals = {
  survey_not_found: {
    code: 'not-found',
    ja: 'このアンケートは掲載が終わりました。',
    en: 'This survey is no longer available.',
  },
  survey_closed: {
    code: 'failed-precondition',
    ja: 'このアンケートは受付を終了しました。',
    en: 'This survey has closed.',
  },
  survey_answered: {
    code: 'already-exists',
    ja: 'このアンケートには回答済みです。',
    en: 'You have already answered this survey.',
  },
  survey_changed: {
    code: 'aborted',
    ja: 'アンケートの内容が変わりました。確かめてから、もう一度送信してください。',
    en: 'This survey has changed. Please check it and submit again.',
  },
  answer_invalid: {
    code: 'invalid-argument',
    ja: '質問%{questionNumber}の回答を確かめてください。',
    en: 'Please check your answer to question %{questionNumber}.',
  },
} satisfies RefusalDefinitions;
