import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { setClock } from '@dev/client/control';

import { pressDialogButton } from '../support/app/accountActions';
import { getButton, getHomeBalance, pressButton } from '../support/app/screenActions';
import { createMember, getWallet } from '../support/builders/members';
import { createSurvey, getSurvey, QUESTIONS } from '../support/builders/surveys';
import { callAsTown } from '../support/builders/town';
import { network, renderApp } from '../support/renderApp';

const CLOSES_AT = '2099-03-31T17:00:00+09:00';

let member;

beforeEach(async () => {
  member = await createMember();
});

async function openSurveys() {
  const phone = await renderApp({ member });
  await phone.navigate('Surveys');
  return phone;
}

async function openSurvey(survey) {
  const phone = await renderApp({ member });
  await phone.navigate('SurveyDetail', { surveyId: survey.id });
  return phone;
}

function fillAnswers() {
  fireEvent.press(screen.getByRole('radio', { name: 'By bus' }));
  fireEvent.changeText(screen.getByLabelText('Anything else?'), 'More benches');
}

describe('the list', () => {
  it('shows each reward and closing date before answering', async () => {
    await createSurvey({ title: 'Rewarded', rewardPoints: 10, closesAt: CLOSES_AT });
    await createSurvey({ title: 'Unrewarded', rewardPoints: 0 });

    await openSurveys();

    expect(getButton(/Rewarded/)).toHaveTextContent(/10 P.*Closes Mar 31, 2099 17:00/);
    expect(getButton(/Unrewarded/)).toHaveTextContent(/No points/);
  });

  it('says when there are no surveys', async () => {
    await openSurveys();

    expect(screen.getByText('No surveys right now')).toBeOnTheScreen();
  });

  it('loads on Retry after an error', async () => {
    await createSurvey();
    network.dropRequest('listSurveys', { times: 1 });
    const phone = await openSurveys();

    await pressButton(phone, 'Retry');

    expect(await screen.findByText('Shopping Survey')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  let survey;
  let phone;

  beforeEach(async () => {
    survey = await createSurvey({ closesAt: CLOSES_AT });
    phone = await openSurvey(survey);
  });

  it('states the reward before any answer', () => {
    expect(screen.getByText('10 P')).toBeOnTheScreen();
  });

  it('submits each type of answer', async () => {
    fillAnswers();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Flowers' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Food' }));

    await pressButton(phone, 'Submit');

    expect((await getSurvey(member, survey)).answers).toEqual([
      { optionIndexes: [1], text: '' },
      { optionIndexes: [0, 2], text: '' },
      { optionIndexes: [], text: 'More benches' },
    ]);
  });

  it('thanks the member and states the reward', async () => {
    fillAnswers();

    await pressButton(phone, 'Submit');

    expect(await screen.findByText('You received 10 P.')).toBeOnTheScreen();
  });

  it('marks a skipped required question and sends nothing', async () => {
    await pressButton(phone, 'Submit');

    expect(screen.getAllByText('Please answer this question.')).toHaveLength(1);
    expect(network.getCallCount('submitSurvey')).toBe(0);
  });

  it('keeps what was typed when the submission fails', async () => {
    fillAnswers();
    network.respondWithStatus('submitSurvey', 503);

    await pressButton(phone, 'Submit');

    expect(screen.getByText('Try again later')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'By bus' })).toBeChecked();
    expect(screen.getByLabelText('Anything else?')).toHaveDisplayValue('More benches');
  });

  it('shows the reward when only the response was lost', async () => {
    fillAnswers();
    network.dropResponse('submitSurvey');

    await pressButton(phone, 'Submit');
    await pressButton(phone, 'Done');

    expect(getHomeBalance()).toHaveAccessibleName('10 P');
  });

  it('keeps what was typed, without Submit, when the survey closes meanwhile', async () => {
    fillAnswers();
    await setClock(CLOSES_AT);

    await pressButton(phone, 'Submit');

    expect(screen.getByText('This survey has closed.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
    expect(screen.getByLabelText('Anything else?')).toHaveDisplayValue('More benches');
  });

  it('announces to screen readers that the survey has closed', async () => {
    fillAnswers();
    await setClock(CLOSES_AT);
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await pressButton(phone, 'Submit');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'This survey has closed.',
    );
  });

  it('drops only the answer to a question that the town has edited', async () => {
    fillAnswers();
    const editedQuestion = { ...QUESTIONS[0], options: ['By bus', 'By car'] };
    await callAsTown('PATCH', `/v1/surveys/${survey.id}`, {
      questions: QUESTIONS.with(0, editedQuestion),
    });

    await pressButton(phone, 'Submit');

    expect(await screen.findByText(/This survey has changed/)).toBeOnTheScreen();
    await screen.findByRole('radio', { name: 'By car' });
    expect(screen.queryByRole('radio', { checked: true })).toBeNull();
    expect(screen.getByLabelText('Anything else?')).toHaveDisplayValue('More benches');
  });

  it('asks before going back discards the answers', async () => {
    fillAnswers();

    await pressButton(phone, 'Back');
    await pressDialogButton(phone, 'Keep editing');

    expect(screen.getByLabelText('Anything else?')).toHaveDisplayValue('More benches');
  });
});

it('thanks the member without points for a survey that has no reward', async () => {
  const phone = await openSurvey(await createSurvey({ rewardPoints: 0 }));
  fillAnswers();

  await pressButton(phone, 'Submit');

  expect(await screen.findByText('Your answers help to improve the town.')).toBeOnTheScreen();
  expect((await getWallet(member)).points).toBe(0);
});

it('offers no Submit for a survey that has closed', async () => {
  const survey = await createSurvey({ closesAt: CLOSES_AT });
  await setClock(CLOSES_AT);

  await openSurvey(survey);

  expect(screen.getByText('This survey has closed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
});

it('says that a deactivated survey is gone', async () => {
  await openSurvey(await createSurvey({ active: false }));

  expect(await screen.findByText('Survey not found')).toBeOnTheScreen();
});
