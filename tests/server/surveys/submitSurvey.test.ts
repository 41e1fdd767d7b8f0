import { setClock } from '@dev/client/control';
import { getIdempotencyRef } from '@functions/ledger/idempotencyRecords';

import { createMember } from '../../support/builders/members';
import {
  ANSWERS,
  createChoiceAnswer,
  createSurvey,
  createTextAnswer,
  getSurvey,
  QUESTIONS,
  submitSurvey,
} from '../../support/builders/surveys';
import { callAsTown } from '../../support/builders/town';
import { readRowAmounts, readRows } from '../../support/serverLedger';

const CLOSES_AT = '2027-03-31T17:00:00+09:00';

let member;
let survey;

beforeEach(async () => {
  await setClock('2027-03-01T09:00:00+09:00');
  member = await createMember();
  survey = await createSurvey({ title: 'Shopping Survey', rewardPoints: 10, closesAt: CLOSES_AT });
});

it('credits the reward in a row that names the survey', async () => {
  const response = await submitSurvey(member, survey);

  expect(response).toEqual({ rewardPoints: 10, wallet: { points: 10, keys: 0 } });
  expect(await readRows(member)).toMatchObject([
    { type: 'survey', amount: 10, label: 'Shopping Survey', refId: survey.id },
  ]);
});

it('writes no row for a survey without a reward', async () => {
  await submitSurvey(member, await createSurvey({ rewardPoints: 0 }));

  expect(await readRows(member)).toEqual([]);
});

it('shows the member their answers afterwards', async () => {
  await submitSurvey(member, survey);

  expect(await getSurvey(member, survey)).toMatchObject({ status: 'answered', answers: ANSWERS });
});

it("does not show one member's answers to another", async () => {
  await submitSurvey(member, survey);

  expect(await getSurvey(await createMember(), survey)).toMatchObject({
    status: 'open',
    answers: null,
  });
});

it('keeps showing the reward that the member received', async () => {
  await submitSurvey(member, survey);

  await callAsTown('PATCH', `/v1/surveys/${survey.id}`, { rewardPoints: 50 });

  expect((await getSurvey(member, survey)).rewardPoints).toBe(10);
});

it('rejects a second submission', async () => {
  await submitSurvey(member, survey);

  await expect(submitSurvey(member, survey)).rejects.toMatchObject({ reason: 'survey_answered' });
  expect(await readRowAmounts(member)).toEqual([10]);
});

it('credits once for two simultaneous submissions', async () => {
  await Promise.allSettled([submitSurvey(member, survey), submitSurvey(member, survey)]);

  expect(await readRowAmounts(member)).toEqual([10]);
});

it('returns the first result for a repeated key', async () => {
  const firstResponse = await submitSurvey(member, survey, ANSWERS, 'key');

  expect(await submitSurvey(member, survey, ANSWERS, 'key')).toEqual(firstResponse);
});

it('keeps the answers out of the idempotency record', async () => {
  await submitSurvey(member, survey, ANSWERS, 'key');

  const record = await getIdempotencyRef(member.uid, 'key').get();
  expect(record.get('result')).toEqual({ rewardPoints: 10 });
});

it('accepts skipped optional questions', async () => {
  const answers = [createChoiceAnswer(0), createChoiceAnswer(), createTextAnswer('')];

  expect((await submitSurvey(member, survey, answers)).rewardPoints).toBe(10);
});

it.each([
  ['a skipped required question', 0, createChoiceAnswer()],
  ['two options for a single choice', 0, createChoiceAnswer(0, 1)],
  ['an option that does not exist', 0, createChoiceAnswer(2)],
  ['text for a choice', 0, { optionIndexes: [0], text: 'By car' }],
  ['a repeated option', 1, createChoiceAnswer(1, 1)],
  ['an option for a text question', 2, createChoiceAnswer(0)],
])('rejects %s', async (_description, index, answer) => {
  await expect(submitSurvey(member, survey, ANSWERS.with(index, answer))).rejects.toMatchObject({
    status: 400,
    text: `Please check your answer to question ${index + 1}.`,
  });
  expect((await getSurvey(member, survey)).status).toBe('open');
});

it('rejects spaces as the answer to a required text question', async () => {
  const textSurvey = await createSurvey({ questions: [{ type: 'text', text: 'Why?' }] });

  await expect(submitSurvey(member, textSurvey, [createTextAnswer(' 　\n')])).rejects.toMatchObject(
    {
      reason: 'answer_invalid',
    },
  );
});

it.each([
  ['too few answers', ANSWERS.slice(0, 2)],
  ['too many answers', [...ANSWERS, createTextAnswer('Extra')]],
  ['a text of 1,001 characters', ANSWERS.with(2, createTextAnswer('x'.repeat(1_001)))],
  ['a negative option', ANSWERS.with(0, createChoiceAnswer(-1))],
])('rejects %s as bad input', async (_description, answers) => {
  await expect(submitSurvey(member, survey, answers)).rejects.toMatchObject({
    reason: 'invalid_input',
  });
});

it('accepts a submission one millisecond before closing', async () => {
  await setClock(new Date(Date.parse(CLOSES_AT) - 1));

  expect((await submitSurvey(member, survey)).rewardPoints).toBe(10);
});

it('rejects a submission at the closing time', async () => {
  await setClock(CLOSES_AT);

  await expect(submitSurvey(member, survey)).rejects.toMatchObject({ reason: 'survey_closed' });
});

it.each([
  ['questions', { questions: QUESTIONS.toReversed() }],
  ['reward', { rewardPoints: 0 }],
])('rejects a submission after a change of the %s', async (_description, changes) => {
  const seenSurvey = await getSurvey(member, survey);
  await callAsTown('PATCH', `/v1/surveys/${survey.id}`, changes);

  await expect(submitSurvey(member, seenSurvey)).rejects.toMatchObject({
    reason: 'survey_changed',
  });
});

it('rejects a survey that was deactivated while it was being answered', async () => {
  const seenSurvey = await getSurvey(member, survey);
  await callAsTown('POST', `/v1/surveys/${survey.id}/deactivate`);

  await expect(submitSurvey(member, seenSurvey)).rejects.toMatchObject({
    reason: 'survey_not_found',
  });
});
