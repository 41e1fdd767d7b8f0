import { getLocalDate } from '@contract/japanTime';
import { instantSchema, type Locale } from '@contract/primitives';
import {
  answerSchema,
  isAnswerEmpty,
  questionSchema,
  type Answer,
  type Question,
} from '@contract/surveys';
import * as z from 'zod';

import { defineAdminRoute, type AdminRoute, type RawResponse } from '../admin/adminRoute';
import { idParamsSchema } from '../admin/fieldSchemas';
import { readRecord } from '../admin/records';
import { firestore } from '../database/firestore';
import { surveyAnswers } from '../surveys/surveyAnswers';
import { surveys, type SurveyRecord } from '../surveys/surveys';
import { createCsvResponse, formatSchema } from './csv';
import { scanQuery } from './scanQuery';

const MAX_LISTED_TEXTS = 100;

const questionResultSchema = questionSchema.pick({ type: true, text: true }).extend({
  answerCount: z.int().describe('The members who did not skip the question'),
  options: z.array(z.object({ text: z.string(), count: z.int() })),
  texts: z.array(z.string()).describe(`The first ${MAX_LISTED_TEXTS} free texts. CSV has all`),
});
type QuestionResult = z.infer<typeof questionResultSchema>;

const surveyResultsSchema = z.object({
  title: z.string(),
  submissionCount: z.int(),
  questions: z.array(questionResultSchema),
});

// Without memberId: the results never say who answered.
const submissionSchema = z.object({ answers: z.array(answerSchema), createdAt: instantSchema });
type Submission = z.infer<typeof submissionSchema>;

function scanSubmissions(survey: SurveyRecord): AsyncGenerator<Submission> {
  const submissions = surveyAnswers.where('surveyId', '==', survey.id).orderBy('createdAt');
  return scanQuery(submissions, submissionSchema);
}

function addAnswer(result: QuestionResult, answer: Answer | undefined): void {
  if (!answer || isAnswerEmpty(answer)) return;
  result.answerCount += 1;
  result.options.forEach((option, index) => {
    if (answer.optionIndexes.includes(index)) option.count += 1;
  });
  if (answer.text && result.texts.length < MAX_LISTED_TEXTS) result.texts.push(answer.text);
}

async function countAnswers(survey: SurveyRecord): Promise<z.infer<typeof surveyResultsSchema>> {
  const questions = survey.questions.map((question): QuestionResult => ({
    ...question,
    answerCount: 0,
    options: question.options.map((text) => ({ text, count: 0 })),
    texts: [],
  }));
  let submissionCount = 0;
  for await (const { answers } of scanSubmissions(survey)) {
    submissionCount += 1;
    questions.forEach((result, index) => addAnswer(result, answers[index]));
  }
  return { title: survey.title, submissionCount, questions };
}

function formatAnswer(question: Question, answer: Answer | undefined): string {
  const chosenOptions = question.options.filter((_, index) =>
    answer?.optionIndexes.includes(index),
  );
  return answer?.text || chosenOptions.join(' / ');
}

function createSubmissionsCsv(survey: SurveyRecord, locale: Locale): RawResponse {
  return createCsvResponse(`survey-${survey.id}`, locale, scanSubmissions(survey), [
    { ja: '回答日', en: 'Date', getCell: (submission) => getLocalDate(submission.createdAt) },
    ...survey.questions.map((question, index) => ({
      ja: question.text,
      en: question.text,
      getCell: (submission: Submission) => formatAnswer(question, submission.answers[index]),
    })),
  ]);
}

export const surveyReportRoute: AdminRoute = defineAdminRoute({
  method: 'get',
  path: '/v1/reports/surveys/:id',
  tag: 'Reports',
  summary: 'Get the results of one survey',
  description: 'JSON counts the answers. CSV has one line per submission. Neither names a member.',
  roles: ['town'],
  rawContentType: 'text/csv',
  params: idParamsSchema,
  query: z.object({ format: formatSchema }),
  response: surveyResultsSchema,
  async handle({ params: { id }, query, locale }) {
    const survey = await readRecord(firestore, surveys, id);
    return query.format === 'csv' ? createSubmissionsCsv(survey, locale) : countAnswers(survey);
  },
});
