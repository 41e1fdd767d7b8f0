import type { Scenarios } from '../phone';

export const scenarios: Scenarios = {
  async list(phone, town) {
    await phone.launch({ member: town.regular });
    await phone.navigate('Surveys');
    await phone.capture('all');
    await phone.tapText('図書館の開館時間について');
    await phone.capture('closed');
    phone.respond('listSurveys', { surveys: [] });
    await phone.tap('common.back');
    await phone.capture('empty');
    await phone.navigate('SurveyDetail', { surveyId: 'withdrawn' });
    await phone.capture('not-found');
    phone.hang('getSurvey');
    await phone.navigate('SurveyDetail', { surveyId: 'slow' });
    await phone.capture('loading');
  },
  async answer(phone, town) {
    await phone.launch({ member: town.member });
    await phone.navigate('Surveys');
    await phone.tapText('まちのお買い物について');
    await phone.capture('form');
    await phone.tapText('週に2〜3回');
    await phone.tap('surveys.submit');
    await phone.capture('missing');
    await phone.tap('common.back');
    await phone.capture('discard');
    await phone.tap('common.discard.cancel');
    await phone.tapText('休めるベンチ');
    await phone.tapText('朝市');
    await phone.page.locator('textarea').fill('雨の日にも歩きやすいと助かります。');
    await phone.showKeyboard();
    await phone.page.locator('textarea').scrollIntoViewIfNeeded();
    await phone.capture('keyboard');
    await phone.hideKeyboard();
    phone.hang('submitSurvey');
    await phone.tap('surveys.submit');
    await phone.capture('busy');
    await phone.abortHungRequests();
    phone.fail('submitSurvey');
    await phone.tap('surveys.submit');
    await phone.capture('failed');
    // Answers in place of the server, so that the demo member's balance stays as it is.
    phone.respond('submitSurvey', { rewardPoints: 10, wallet: { points: 510, keys: 0 } });
    await phone.tap('surveys.submit');
    await phone.capture('answered');
  },
  async error(phone, town) {
    phone.fail('listSurveys');
    await phone.launch({ member: town.regular });
    await phone.navigate('Surveys');
  },
  async unrewarded(phone, town) {
    phone.rewrite('getSurvey', (response) => ({
      ...response,
      survey: {
        ...response.survey,
        rewardPoints: 0,
        answers: response.survey.questions.map(() => ({ optionIndexes: [], text: '' })),
      },
    }));
    await phone.launch({ member: town.regular });
    await phone.navigate('Surveys');
    await phone.tapText('まちのお買い物について');
  },
};
