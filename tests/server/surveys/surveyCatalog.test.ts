import { callFunction } from '@dev/client/callables';
import { setClock } from '@dev/client/control';

import { createMember } from '../../support/builders/members';
import { createSurvey, getSurvey, QUESTIONS, submitSurvey } from '../../support/builders/surveys';
import { callAsTown } from '../../support/builders/town';

let member;

beforeEach(async () => {
  await setClock('2027-03-01T09:00:00+09:00');
  member = await createMember();
});

const listSurveys = async () => (await callFunction(member, 'listSurveys', {})).surveys;
const updateSurvey = ({ id }, changes) => callAsTown('PATCH', `/v1/surveys/${id}`, changes);

describe('listSurveys', () => {
  it('states the reward, the closing time and the number of questions', async () => {
    const { id } = await createSurvey({ closesAt: '2027-03-31T17:00:00+09:00' });

    expect(await listSurveys()).toEqual([
      {
        id,
        title: 'Shopping Survey',
        rewardPoints: 10,
        closesAt: '2027-03-31T08:00:00.000Z',
        questionCount: 3,
        status: 'open',
      },
    ]);
  });

  it('lists open surveys first, the soonest to close on top', async () => {
    await createSurvey({ title: 'Closed', closesAt: '2027-03-02T00:00:00Z' });
    await createSurvey({ title: 'Later', closesAt: '2027-05-01T00:00:00Z' });
    await createSurvey({ title: 'Sooner', closesAt: '2027-04-01T00:00:00Z' });
    await submitSurvey(member, await createSurvey({ title: 'Answered' }));
    await setClock('2027-03-03T00:00:00Z');

    expect((await listSurveys()).map(({ title, status }) => [title, status])).toEqual([
      ['Sooner', 'open'],
      ['Later', 'open'],
      ['Answered', 'answered'],
      ['Closed', 'closed'],
    ]);
  });

  it('hides a survey until it opens', async () => {
    await createSurvey({ opensAt: '2027-03-02T09:00:00+09:00' });

    expect(await listSurveys()).toEqual([]);
  });

  it('shows a survey when it opens, without another write', async () => {
    await createSurvey({ opensAt: '2027-03-02T09:00:00+09:00' });
    await listSurveys();

    await setClock('2027-03-02T09:00:00+09:00');

    expect(await listSurveys()).toHaveLength(1);
  });

  it('drops a survey 90 days after it closed', async () => {
    await createSurvey({ closesAt: '2027-04-01T00:00:00Z' });

    await setClock('2027-06-30T00:00:00Z');

    expect(await listSurveys()).toEqual([]);
  });
});

describe('getSurvey', () => {
  it('rejects a survey that has not opened', async () => {
    const survey = await createSurvey({ opensAt: '2027-03-02T09:00:00+09:00' });

    await expect(getSurvey(member, survey)).rejects.toMatchObject({ reason: 'survey_not_found' });
  });
});

describe('the survey routes', () => {
  it.each([
    ['closesAt', { closesAt: '2027-03-01T09:00:00+09:00' }],
    ['rewardPoints', { rewardPoints: -1 }],
    ['questions', { questions: [] }],
    ['questions.0.options', { questions: [{ type: 'single', text: 'Why?', options: ['Only'] }] }],
    ['questions.0.options', { questions: [{ type: 'text', text: 'Why?', options: ['Unused'] }] }],
  ])('reject an invalid %s', async (field, fields) => {
    await expect(createSurvey(fields)).rejects.toMatchObject({ status: 400, field });
  });

  it('change the questions while there are no answers', async () => {
    const survey = await createSurvey();

    await updateSurvey(survey, { questions: QUESTIONS.slice(0, 1) });

    expect((await getSurvey(member, survey)).questionCount).toBe(1);
  });

  it('reject a change of questions once there is an answer', async () => {
    const survey = await createSurvey();
    await submitSurvey(member, survey);

    await expect(updateSurvey(survey, { questions: QUESTIONS.slice(0, 1) })).rejects.toMatchObject({
      status: 409,
      reason: 'survey_questions_locked',
    });
  });

  it('accept unchanged questions with another change after an answer', async () => {
    const survey = await createSurvey();
    await submitSurvey(member, survey);

    await updateSurvey(survey, { title: 'Renamed', questions: survey.questions });

    expect((await getSurvey(member, survey)).title).toBe('Renamed');
  });

  it('accept only one of a first answer and a simultaneous change of questions', async () => {
    const survey = await getSurvey(member, await createSurvey());

    const results = await Promise.allSettled([
      submitSurvey(member, survey),
      updateSurvey(survey, { questions: QUESTIONS.toReversed() }),
    ]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});
