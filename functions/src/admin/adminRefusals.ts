import type { RefusalDefinitions } from '@contract/definitions';

import { memberRefusals } from '../account/memberRefusals';
import { creditRefusals } from '../credits/creditRefusals';
import { exchangeAdminRefusals } from '../exchange/exchangeAdminRefusals';
import { importRefusals } from '../import/importRefusals';
import { operatorRefusals } from '../operators/operatorRefusals';
import { surveyAdminRefusals } from '../surveys/surveyAdminRefusals';

/** The reasons that only operators see. */
export const adminRefusals = {
  token_invalid: {
    code: 'unauthenticated',
    ja: 'ログインが必要です。もう一度ログインしてください。',
    en: 'Sign in again: the ID token is missing, expired or revoked.',
  },
  role_forbidden: {
    code: 'permission-denied',
    ja: 'このアカウントには、この操作の権限がありません。',
    en: 'This account may not use this route.',
  },
  shop_forbidden: {
    code: 'permission-denied',
    ja: '担当していないお店の操作はできません。',
    en: 'This account may not act for this shop.',
  },
  route_not_found: { code: 'not-found', ja: 'この操作はありません。', en: 'No such route exists.' },
  record_not_found: {
    code: 'not-found',
    ja: '%{field} が「%{id}」のデータは見つかりません。',
    en: 'No record has the %{field} "%{id}".',
  },
  record_inactive: {
    code: 'failed-precondition',
    ja: '%{field} が「%{id}」のデータは停止中です。',
    en: 'The record with the %{field} "%{id}" is deactivated.',
  },
  member_not_found: {
    code: 'not-found',
    ja: '会員が見つかりません。入力内容を確認してください。',
    en: 'No such member exists. Check what was entered.',
  },
  invalid_field: {
    code: 'invalid-argument',
    ja: '%{field} の値が正しくありません（%{problem}）。',
    en: '%{field} is not valid (%{problem}).',
  },
  ...creditRefusals,
  ...importRefusals,
  ...memberRefusals,
  ...operatorRefusals,
  ...exchangeAdminRefusals,
  ...surveyAdminRefusals,
} satisfies RefusalDefinitions;
