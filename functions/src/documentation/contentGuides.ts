import { createGuide, createRecordGuides, type RouteGuides } from './guideHelpers';

const IMPORT_HELP =
  '「名称」「緯度」「経度」の列がある CSV か Excel（.xlsx）ファイルを選びます。まず `dryRun` を true にして確認し、よければ false にして登録します。';

const NOTICE_EXAMPLE = { title: '', body: '' };

export const contentGuides: RouteGuides = {
  'POST /v1/shops/import': createGuide('お店をファイルから取り込む', IMPORT_HELP),
  ...createRecordGuides('/v1/shops', 'お店', {
    help: '`name` 店名、`genre` ジャンル、`area` 地区、`address` 住所、`lat` 緯度、`lng` 経度、`hours` 営業時間。',
    newRecord: {
      name: '',
      genre: 'other',
      area: '',
      address: '',
      lat: 36.3125,
      lng: 137.8955,
      hours: '9:00〜18:00',
    },
    changes: { hours: '10:00〜19:00' },
  }),
  'GET /v1/shops/:id/poster': createGuide('お店のポスターを印刷する'),
  'GET /v1/posters': createGuide('すべてのお店のポスターを印刷する'),
  'POST /v1/shops/:id/replace-qr-token': createGuide(
    'QR コードを作り直す',
    'いまのポスターは、すぐに使えなくなります。`reason` に理由を書きます。',
    { reason: '' },
  ),

  ...createRecordGuides('/v1/events', 'イベント', {
    help: '`name` 名前、`kind` 種類（event か volunteer）、`rewardPoints` 参加ポイント、`startsAt` 開始日時、`venue` 会場。',
    newRecord: {
      name: '',
      kind: 'event',
      rewardPoints: 100,
      startsAt: '2027-04-01T09:00:00+09:00',
      venue: '',
    },
    changes: { rewardPoints: 200 },
  }),
  'POST /v1/events/:id/notice': createGuide(
    'イベントをお知らせに載せる',
    '`body` に案内の文を書きます。',
    { body: '' },
  ),

  ...createRecordGuides('/v1/notices', 'お知らせ', {
    help: '`title` 題名、`body` 本文（改行は `\\n`）、`publishedAt` 公開日時、`imageUrl` 画像のアドレス。',
    newRecord: NOTICE_EXAMPLE,
    changes: NOTICE_EXAMPLE,
  }),
  'POST /v1/notices': {
    title: 'お知らせを出す',
    help: '`title` は題名、`body` は本文（改行は `\\n`）です。公開すると、会員のスマートフォンに通知が届きます。',
    examples: {
      町から: NOTICE_EXAMPLE,
      '町から（予約）': { ...NOTICE_EXAMPLE, publishedAt: '2027-04-01T09:00:00+09:00' },
      お店から: { ...NOTICE_EXAMPLE, shopId: '' },
    },
  },
  'POST /v1/notices/:id/deactivate': createGuide(
    'お知らせを取り下げる',
    '取り下げたお知らせは、元に戻せません。',
  ),

  ...createRecordGuides('/v1/surveys', 'アンケート', {
    help: '`title` 題名、`rewardPoints` 回答ポイント（なしは 0）、`closesAt` 締め切り、`questions` 質問（`type` は single ひとつ選ぶ、multiple いくつでも選ぶ、text 自由に書く）。',
    newRecord: {
      title: '',
      rewardPoints: 10,
      closesAt: '2030-03-31T23:59:59+09:00',
      questions: [
        {
          type: 'single',
          text: '商店街をどのくらい利用しますか',
          options: ['毎週', '毎月', 'ほとんどない'],
        },
        { type: 'text', text: 'ご意見をお書きください', isRequired: false },
      ],
    },
    changes: { closesAt: '2030-04-30T23:59:59+09:00' },
  }),

  'POST /v1/spots/import': createGuide('スポットをファイルから取り込む', IMPORT_HELP),
  ...createRecordGuides('/v1/spots', 'スポット', {
    help: '`name` 名前、`lat` 緯度、`lng` 経度、`radiusM` チェックインできる半径（メートル）。',
    newRecord: { name: '', lat: 36.3125, lng: 137.8955, radiusM: 100 },
    changes: { radiusM: 150 },
  }),
  ...createRecordGuides('/v1/adverts', '広告動画', {
    help: '`sponsorName` 広告主、`videoUrl` 動画のアドレス（https）、`durationSeconds` 長さ（秒、切り捨て）。',
    newRecord: { sponsorName: '', videoUrl: '', durationSeconds: 15 },
    changes: { sponsorName: '' },
  }),
  'GET /v1/quests': createGuide('実施中のクエストを見る'),
  'PATCH /v1/quests': createGuide(
    'クエストを始める・止める',
    '`video` 動画、`health` 健康、`town` まち歩き。true で実施、false で休止です。',
    { video: true, health: true, town: true },
  ),
  'GET /v1/prizes': createGuide('宝箱の当たりと期待値を見る'),
  'PUT /v1/prizes': createGuide(
    '宝箱の当たりを入れ替える',
    '`points` は当たるポイント（はずれは 0）、`weight` は出やすさです。表全体を置き換えます。',
    {
      prizes: [
        { points: 0, weight: 60 },
        { points: 1, weight: 35 },
        { points: 10, weight: 5 },
      ],
    },
  ),

  ...createRecordGuides('/v1/exchange-items', '交換品・寄付先', {
    help: '`name` 名前、`pricePoints` 必要なポイント、`instructions` 受け取り方。`kind`（goods 商品、exchange ポイント交換、support 寄付）と `stock`（在庫。上限なしは null）は登録のときに決めます。',
    newRecord: { kind: 'goods', name: '', pricePoints: 500, stock: 20, instructions: '' },
    changes: { pricePoints: 600 },
  }),
  'PUT /v1/exchange-items/:id/stock': createGuide(
    '在庫を変更する',
    '`expectedStock` にいまの在庫、`stock` に新しい在庫を書きます。',
    { expectedStock: 20, stock: 30 },
  ),
  'GET /v1/orders': createGuide('交換と寄付の一覧を見る'),
  'GET /v1/orders/:pickupCode': createGuide('受け取り番号で申し込みをさがす'),
  'POST /v1/orders/:pickupCode/handover': createGuide('品物を渡したことを記録する'),
};
