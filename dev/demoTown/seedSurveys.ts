import { createRecord } from '../client/admin';
import { callFunction } from '../client/callables';
import { getDemoInstant, setDemoClock, type DemoTown } from './demoTown';

const SHOPPING_SURVEY = {
  title: 'まちのお買い物について',
  description: '商店街をもっと使いやすくするため、ふだんのお買い物について教えてください。',
  rewardPoints: 10,
  questions: [
    {
      type: 'single',
      text: 'まちのお店に、どのくらい行きますか？',
      options: ['ほぼ毎日', '週に2〜3回', '週に1回', 'あまり行かない'],
    },
    {
      type: 'multiple',
      text: 'あるとうれしいものは何ですか？',
      options: ['休めるベンチ', '買った物の配達', '広い駐車場', '朝市'],
    },
    { type: 'text', text: 'ご意見があれば、お聞かせください。', isRequired: false },
  ],
};

const BUS_SURVEY = {
  title: '町営バスの時刻表の見直し',
  description: '次の時刻表づくりの参考にします。バスに乗らない方も、ぜひお答えください。',
  rewardPoints: 30,
  questions: [
    {
      type: 'single',
      text: '町営バスに乗りますか？',
      options: ['よく乗る', 'ときどき乗る', '乗らない'],
    },
    {
      type: 'multiple',
      text: '便を増やしてほしい時間はいつですか？',
      options: ['朝（9時まで）', '午前', '午後', '夕方（17時から）'],
      isRequired: false,
    },
    {
      type: 'multiple',
      text: 'バスで行きたい場所はどこですか？',
      options: ['病院', '駅', '商店街', '温泉', '役場'],
    },
    { type: 'text', text: 'バス停がほしい場所があれば教えてください。', isRequired: false },
  ],
};

const APP_SURVEY = {
  title: 'まちかぎの使い心地',
  questions: [
    {
      type: 'single',
      text: '文字の大きさはいかがですか？',
      options: ['ちょうどよい', '小さい', '大きい'],
    },
    { type: 'text', text: '困ったことがあれば教えてください。', isRequired: false },
  ],
};

const DRILL_SURVEY = {
  title: '防災訓練のふりかえり',
  description: '先日の防災訓練について、感じたことを教えてください。',
  rewardPoints: 20,
  questions: [
    {
      type: 'single',
      text: '避難所までの道は、わかりましたか？',
      options: ['わかった', '少し迷った'],
    },
    {
      type: 'multiple',
      text: 'ご家庭で備えているものは何ですか？',
      options: ['飲み水', '非常食', '懐中電灯', '常備薬'],
    },
    { type: 'text', text: '気づいたことをお書きください。', isRequired: false },
  ],
};

const DRILL_ANSWERS = [
  { optionIndexes: [0], text: '' },
  { optionIndexes: [0, 2], text: '' },
  { optionIndexes: [], text: '放送が聞こえにくい場所がありました。' },
];

const LIBRARY_SURVEY = {
  title: '図書館の開館時間について',
  rewardPoints: 10,
  questions: [
    { type: 'single', text: '何時まで開いているとよいですか？', options: ['17時', '19時', '21時'] },
  ],
};

export async function seedSurveys({ townOperator, regular }: DemoTown): Promise<void> {
  const createSurvey = (survey: object, closingDayOffset: number): Promise<{ id: string }> =>
    createRecord(townOperator, '/v1/surveys', {
      ...survey,
      closesAt: getDemoInstant(closingDayOffset, '17:00'),
    });

  await setDemoClock(-25, '09:00');
  await createSurvey(LIBRARY_SURVEY, -7);
  await setDemoClock(-2, '09:00');
  await createSurvey(SHOPPING_SURVEY, 12);
  await createSurvey(BUS_SURVEY, 21);
  await createSurvey(APP_SURVEY, 45);
  const { id: surveyId } = await createSurvey(DRILL_SURVEY, 30);

  await setDemoClock(-1, '16:30');
  const { survey } = await callFunction(regular, 'getSurvey', { surveyId });
  await callFunction(regular, 'submitSurvey', {
    surveyId,
    revision: survey.revision,
    answers: DRILL_ANSWERS,
    idempotencyKey: crypto.randomUUID(),
  });
}
