import { callFunction } from '@dev/client/callables';

import { callAsTown } from './town';

export const QUESTIONS = [
  { type: 'single', text: 'How do you get to the shops?', options: ['On foot', 'By bus'] },
  {
    type: 'multiple',
    text: 'What do you buy?',
    options: ['Food', 'Books', 'Flowers'],
    isRequired: false,
  },
  { type: 'text', text: 'Anything else?', isRequired: false },
];

export function createChoiceAnswer(...optionIndexes) {
  return { optionIndexes, text: '' };
}

export function createTextAnswer(text) {
  return { optionIndexes: [], text };
}

/** Valid answers to `QUESTIONS`. */
export const ANSWERS = [
  createChoiceAnswer(1),
  createChoiceAnswer(0, 2),
  createTextAnswer('More benches'),
];

export function createSurvey(fields = {}) {
  return callAsTown('POST', '/v1/surveys', {
    title: 'Shopping Survey',
    rewardPoints: 10,
    closesAt: '2099-03-31T17:00:00+09:00',
    questions: QUESTIONS,
    ...fields,
  });
}

export async function getSurvey(member, survey) {
  return (await callFunction(member, 'getSurvey', { surveyId: survey.id })).survey;
}

/** Submits against the current revision, unless `survey` came from `getSurvey` and has its own. */
export async function submitSurvey(
  member,
  survey,
  answers = ANSWERS,
  idempotencyKey = crypto.randomUUID(),
) {
  const revision = survey.revision ?? (await getSurvey(member, survey)).revision;
  const request = { surveyId: survey.id, revision, answers, idempotencyKey };
  return callFunction(member, 'submitSurvey', request);
}
