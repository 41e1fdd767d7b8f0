import type { RefusalDefinitions } from '@contract/definitions';

export const operatorRefusals = {
  operator_email_in_use: {
    code: 'already-exists',
    ja: 'このメールアドレスは、会員か別の担当者が使っています。別のアドレスを指定してください。',
    en: 'A member or another operator already uses this e-mail address. Choose another.',
  },
  operator_shops_mismatch: {
    code: 'invalid-argument',
    ja: 'お店の担当者には shopIds を1つ以上指定し、町の担当者は shopIds を空にしてください。',
    en: 'A shop operator needs at least one shop in shopIds, and a town operator needs none.',
  },
  last_town_operator: {
    code: 'failed-precondition',
    ja: '町の担当者が1人もいなくなります。先に別の町の担当者を登録してください。',
    en: 'This is the last active town operator. Create another one first.',
  },
} satisfies RefusalDefinitions;
