import { createRecord } from '../client/admin';
import { callFunction } from '../client/callables';
import { getDemoInstant, getDemoShop, setDemoClock, type DemoTown } from './demoTown';

type DemoNotice = {
  dayOffset: number;
  title: string;
  body: string;
  shopName?: string;
  imageName?: string;
  event?: {
    name: string;
    kind: 'event' | 'volunteer';
    dayOffset: number;
    venue: string;
    rewardPoints: number;
  };
};

/** Oldest first. */
const NOTICES: DemoNotice[] = [
  {
    dayOffset: -42,
    title: 'まちかぎが始まりました',
    body: 'まちのお店でのお買い物や、行事への参加でポイントが貯まります。貯まったポイントは、1ポイント1円として加盟店で使えます。\n\n使い方がわからないときは、町役場のまちづくり課へお気軽にどうぞ。',
  },
  {
    dayOffset: -31,
    shopName: '和菓子 さくら堂',
    title: '贈り物のご予約を承ります',
    body: '詰め合わせのご予約を承っています。のしやお包みも、お気軽にご相談ください。',
  },
  {
    dayOffset: -24,
    title: '還付金をかたる電話にご注意ください',
    body: '役場の職員が、電話でパスワードや確認コードをたずねることはありません。\n\nあやしいと思ったら、いったん電話を切り、ご家族や役場に相談してください。',
  },
  {
    dayOffset: -17,
    shopName: '日帰り温泉 星見の湯',
    title: '露天風呂が新しくなりました',
    body: '手すりを増やし、段差を低くしました。晴れた夜には、湯船から星がよく見えます。',
  },
  {
    dayOffset: -12,
    shopName: '農産物直売所 あおば',
    title: '土曜日は朝市の日です',
    body: '毎週土曜日の朝8時から、とれたての野菜がならびます。マイバッグをお持ちください。',
  },
  {
    dayOffset: -8,
    title: 'スマホ教室のお手伝い募集',
    body: 'はじめてスマートフォンを使う方のとなりで、操作を手伝ってくださる方を募集します。特別な知識はいりません。',
    event: {
      name: 'スマホ教室のお手伝い',
      kind: 'volunteer',
      dayOffset: 16,
      venue: '中央公民館 2階',
      rewardPoints: 500,
    },
  },
  {
    dayOffset: -5,
    shopName: '喫茶 こもれび',
    title: 'モーニングを7時半から始めます',
    body: '厚切りトーストとゆで卵、コーヒーのセットです。朝のお散歩の帰りにどうぞ。',
  },
  {
    dayOffset: -4,
    title: '清掃ボランティアのお礼',
    body: '河川敷の清掃に、86名の方がご参加くださいました。集まったごみは42袋。川辺が見ちがえるほどきれいになりました。\n\nありがとうございました。',
    imageName: 'river-cleanup',
  },
  {
    dayOffset: -2,
    shopName: '和菓子 さくら堂',
    title: 'いちご大福はじめました',
    body: '青葉台の朝づみいちごを、やわらかいお餅で包みました。こしあんと白あんの2種類、1個280円です。\n\n数に限りがあります。お早めにどうぞ。',
    imageName: 'strawberry-daifuku',
  },
  {
    dayOffset: -1,
    title: '朝のウォーキング参加者募集',
    body: '時計台から八幡神社まで、約3kmをゆっくり歩きます。申し込みはいりません。\n\n歩きやすい靴と、飲み物をご用意ください。雨の日は中止します。',
    imageName: 'morning-walk',
    event: {
      name: '朝のウォーキング',
      kind: 'event',
      dayOffset: 7,
      venue: '中央公園 時計台前',
      rewardPoints: 100,
    },
  },
];

/** The demo members have read the notices that are older than this. */
const LAST_READ_DAY_OFFSET = -3;

async function publishNotice(town: DemoTown, notice: DemoNotice): Promise<{ id: string }> {
  const { townOperator, mediaUrl } = town;
  const { title, body, shopName, imageName, event } = notice;
  const fields = { title, body, imageUrl: imageName ? `${mediaUrl}/${imageName}.png` : null };
  if (!event) {
    const shopId = shopName ? getDemoShop(town, shopName).id : null;
    return createRecord(townOperator, '/v1/notices', { ...fields, shopId });
  }
  const { dayOffset, ...eventFields } = event;
  const { id } = await createRecord(townOperator, '/v1/events', {
    ...eventFields,
    startsAt: getDemoInstant(dayOffset, '09:30'),
  });
  return createRecord(townOperator, `/v1/events/${id}/notice`, fields);
}

export async function seedNotices(town: DemoTown): Promise<void> {
  for (const notice of NOTICES) {
    await setDemoClock(notice.dayOffset, '10:00');
    await publishNotice(town, notice);
  }

  await setDemoClock(LAST_READ_DAY_OFFSET, '10:00');
  for (const member of [town.member, town.regular]) {
    await callFunction(member, 'markAllNoticesRead', {});
  }
}
