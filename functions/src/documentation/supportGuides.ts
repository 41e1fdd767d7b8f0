import { createGuide, createRecordGuides, type RouteGuide, type RouteGuides } from './guideHelpers';

function createMemberGuide(title: string, fields: object = {}): RouteGuide {
  const help =
    '本人確認をしてから実行します。`reason` の理由は記録に残るので、名前や電話番号は書きません。';
  return createGuide(title, help, { ...fields, reason: '' });
}

export const supportGuides: RouteGuides = {
  'POST /v1/members/search': {
    title: '会員をさがす',
    examples: { メールアドレスで: { email: '' }, 'SMS 認証の電話番号で': { phoneNumber: '' } },
  },
  'GET /v1/members/:memberNumber': createGuide('会員の状態と残高を見る'),
  'GET /v1/members/:memberNumber/history': createGuide('会員の履歴を見る'),
  'POST /v1/members/:memberNumber/freeze': createMemberGuide('会員の利用を止める'),
  'POST /v1/members/:memberNumber/unfreeze': createMemberGuide('会員の利用を再開する'),
  'POST /v1/members/:memberNumber/end-session': createMemberGuide('会員をログアウトさせる'),
  'POST /v1/members/:memberNumber/disable-two-step': createMemberGuide('SMS 認証を解除する'),
  'POST /v1/members/:memberNumber/correct-email': createMemberGuide('メールアドレスを直す', {
    email: '',
  }),
  'POST /v1/members/:memberNumber/restore-sign-in':
    createMemberGuide('消えたログイン情報を復元する'),

  'GET /v1/me': createGuide('自分の情報と担当のお店を見る'),
  ...createRecordGuides('/v1/operators', '担当者', {
    help: '`role` は town（町）か shop（加盟店）、`shopIds` は担当するお店の id です。町の担当者は `[]` にします。',
    newRecord: { email: '', password: '', role: 'shop', shopIds: [''] },
    changes: { shopIds: [''] },
  }),
  'POST /v1/operators/:id/password': createGuide(
    '担当者のパスワードを変える',
    '`password` に 8 文字以上の新しいパスワードを書きます。',
    { password: '' },
  ),

  'GET /v1/settings': createGuide('町の設定を見る'),
  'PATCH /v1/settings': {
    title: '町の設定を変更する',
    help: '変える項目だけを書きます。`yenPerPoint` は何円で 1 ポイントか、`maxPointsPerPurchase` は 1 回の上限、`maxPointsPerShopDay` はお店ごとの 1 日の上限です。',
    examples: {
      町の名前と問い合わせ先: {
        name: '',
        contactName: '',
        contactPhone: '',
        contactEmail: '',
        contactHours: '',
      },
      地図の中心: { mapCenter: { lat: 36.3125, lng: 137.8955 } },
      利用規約のアドレス: { termsUrl: '' },
      ポイントの率と上限: {
        yenPerPoint: 100,
        maxPointsPerPurchase: 5000,
        maxPointsPerShopDay: 50000,
      },
    },
  },
};
