import { createGuide, type RouteGuides } from './guideHelpers';

const PERIOD_HELP = '期間を空欄にすると、これまでの全期間を集計します。';

export const pointGuides: RouteGuides = {
  'POST /v1/credits': {
    title: 'ポイントを付ける',
    help: '`memberNumber` は会員番号、`purchaseYen` はお買い上げ金額（円）です。イベントのポイントは町の担当者が付けます。',
    examples: {
      お買い物: { type: 'purchase_earn', memberNumber: '', shopId: '', purchaseYen: 1000 },
      イベント: { type: 'event_earn', memberNumber: '', eventId: '' },
    },
  },
  'POST /v1/events/:id/credits': createGuide(
    '参加者名簿からまとめて付ける',
    '「会員番号」の列がある CSV か Excel ファイルを選びます。同じ名簿を送り直しても、二重には付きません。',
  ),
  'GET /v1/shops/:id/credits': createGuide('その日に付けたポイントを見る'),
  'POST /v1/credits/:transactionNumber/reversal': createGuide(
    '今日付けたポイントを取り消す',
    '`reason` に理由を書きます。',
    { reason: '' },
  ),
  'POST /v1/credits/:transactionNumber/adjustments': createGuide(
    '付けたポイントを訂正する',
    '`amount` は差し引くポイント、`reason` は理由です。',
    { amount: 100, reason: '' },
  ),
  'GET /v1/shops/:id/payments': createGuide(
    'その日の支払いと合計を見る',
    '「合計」は、その日の支払いから返金を引いた額です。',
  ),
  'GET /v1/payments/:transactionNumber': createGuide('取引番号で支払いをさがす'),
  'POST /v1/payments/:transactionNumber/refunds': createGuide(
    '返金する',
    '`amount` は返すポイント、`reason` は理由です。',
    { amount: 100, reason: '' },
  ),
  'GET /v1/settlements': createGuide('すべてのお店の精算額を見る'),
  'GET /v1/shops/:id/settlement': createGuide(
    'お店の精算額を見る',
    '「精算額」は町からお店に払う金額です。マイナスなら、お店が町に払います。',
  ),
  'GET /v1/reports/points': createGuide('ポイントの発行・利用・残高を見る', PERIOD_HELP),
  'GET /v1/reports/donations': createGuide('寄付の集計を見る', PERIOD_HELP),
  'GET /v1/reports/open-orders': createGuide('受け渡し待ちの品を見る'),
  'GET /v1/reports/surveys/:id': createGuide('アンケートの結果を見る'),
  'GET /v1/reports/reconciliation': createGuide(
    '残高と履歴を照合する',
    '全員の残高を履歴と比べます。数分かかることがあります。',
  ),
  'GET /v1/audit-log': createGuide('操作の記録を見る'),
};
